/** Writes the README's pictures to docs/screenshots/, from the sample journal. */
import { mkdirSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { getChromiumLaunchOptions } from '@dev/server/chromium';
import { startExportServer } from '@dev/server/export-server';

import { exportWebApp } from './expo-process';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const SETTLE_DELAY_MS = 1000;

async function captureScreen(page: Page, name: string): Promise<void> {
	await page.waitForTimeout(SETTLE_DELAY_MS);
	await sharp(await page.screenshot())
		.png({ palette: true, dither: 0 })
		.toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
	return page.getByRole('button', { name, exact: true }).click();
}

/** Crops the picture of the open detail and gives it a camera's date and position. */
async function createPhotoWithMetadata(page: Page): Promise<Buffer> {
	return sharp(await page.screenshot({ clip: { x: 80, y: 64, width: 170, height: 170 } }))
		.withExif({
			IFD2: { DateTimeOriginal: '2024:06:02 10:14:05' },
			IFD3: {
				GPSLatitudeRef: 'N',
				GPSLatitude: '43/1 15/1 468/10',
				GPSLongitudeRef: 'W',
				GPSLongitude: '2/1 56/1 6/1',
			},
		})
		.jpeg()
		.toBuffer();
}

async function captureScreens(page: Page): Promise<void> {
	await pressButton(page, 'Device panel');
	await page.getByLabel('Device date and time').fill('2027-01-07T18:30');
	await pressButton(page, 'Load sample journal');
	await page.getByText('Finished.').waitFor();
	await page.addStyleTag({ content: '#device-panel { display: none }' });
	await pressButton(page, /^Dismiss/);
	await captureScreen(page, 'timeline');

	await page.mouse.move(200, 500);
	await page.mouse.wheel(0, 600);
	await pressButton(page, /^Bilbao by the river/);
	await captureScreen(page, 'detail');
	const buffer = await createPhotoWithMetadata(page);
	await pressButton(page, 'Back');

	await page.emulateMedia({ colorScheme: 'dark' });
	await pressButton(page, "Today's counters");
	await captureScreen(page, 'counters');
	await pressButton(page, 'Back');
	await page.emulateMedia({ colorScheme: 'light' });

	await pressButton(page, 'New memory');
	await page.getByRole('textbox', { name: 'Title' }).fill('Bilbao by the river');
	const [fileChooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		pressButton(page, 'Add photos'),
	]);
	await fileChooser.setFiles({ name: 'river.jpg', mimeType: 'image/jpeg', buffer });
	await page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
	await captureScreen(page, 'editor');
}

async function main(): Promise<void> {
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	await exportWebApp();
	const server = await startExportServer();
	const browser = await chromium.launch(getChromiumLaunchOptions());
	try {
		const page = await browser.newPage({
			viewport: { width: 390, height: 844 },
			deviceScaleFactor: 2,
			locale: 'en-GB',
		});
		await page.goto(server.url);
		await captureScreens(page);
	} finally {
		await browser.close();
		server.close();
	}
}

void main();
