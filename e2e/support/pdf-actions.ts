import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { openTab, pressButton } from './app-actions';
import { readPdfContent } from '../../dev/pdf/pdf-reader';

export const PRINT_ENDPOINT = /\/__dev\/pdf/;

export async function openExportScreen(app: Locator) {
	await openTab(app, 'Settings');
	await pressButton(app, /^Export as PDF/);
}

export async function downloadPdf(app: Locator, buttonName: string) {
	const [download] = await Promise.all([
		app.page().waitForEvent('download', { timeout: 60_000 }),
		pressButton(app, buttonName),
	]);
	await expect(app.getByRole('dialog')).toHaveCount(0);
	const content = await readPdfContent(await readFile(await download.path()));
	return {
		...content,
		fileName: download.suggestedFilename(),
		// The first line of an event is its date.
		eventTitles: content.pageTexts.map((text) => text.split('\n')[1]),
	};
}

export function listTemporaryEntries(page: Page) {
	return page.evaluate(async () => {
		const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
		return Array.fromAsync(
			(await files.getDirectoryHandle('temporary', { create: true })).keys(),
		);
	});
}
