import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, pressButton } from './app-actions';
import { readFixture } from '../../dev/photos/photo-fixtures';

export function createPickerFile(name: string, buffer: Buffer) {
	return { name, buffer, mimeType: 'application/octet-stream' };
}

/** A string is the relative path of a photo fixture. Returns without waiting for the import. */
export async function pickPhotos(
	app: Locator,
	files: (string | ReturnType<typeof createPickerFile>)[],
) {
	const chooser = app.page().waitForEvent('filechooser');
	await pressButton(app, 'Add photos');
	await (
		await chooser
	).setFiles(
		files.map((file) =>
			typeof file === 'string' ? createPickerFile('photo', readFixture(file)) : file,
		),
	);
}

/** Picks valid photos and waits until all of them are attached. */
export async function addPhotos(app: Locator, files: Parameters<typeof pickPhotos>[1]) {
	await expect(getButton(app, 'Add photos')).toBeVisible();
	const tiles = getButton(app, /^Photo \d+ of \d+$/);
	const expectedCount = (await tiles.count()) + files.length;
	await pickPhotos(app, files);
	await expect(tiles).toHaveCount(expectedCount, { timeout: 60_000 });
}

/** Returns the content of each file in a `FileStore` directory, in no particular order. */
export async function readStoredFiles(page: Page, directoryName: string) {
	const files = await page.evaluate(async (name) => {
		const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
		const directory = await root.getDirectoryHandle(name);
		return Array.fromAsync(directory.values(), async (handle) => [
			...new Uint8Array(
				await (await (handle as FileSystemFileHandle).getFile()).arrayBuffer(),
			),
		]);
	}, directoryName);
	return files.map((bytes) => Buffer.from(bytes));
}
