import {
	fillNewEvent,
	getButton,
	getVisibleText,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/photo-actions';

const NIKON_DETAILS = [
	'14 August 2022, 18:42:10',
	'UTC+09:30',
	'Nikon D850',
	'58 mm · ƒ/2.8 · 1/250 s · ISO 400',
	'Voigtländer 58mm f/1.4',
	'34.9285° S, 138.6007° E',
];

test.beforeEach(async ({ app }) => {
	await fillNewEvent(app, { title: 'Three photos' });
	await addPhotos(app, [
		'cases/spec-example.jpg',
		'formats/exif.jpg',
		'cases/lens-placeholder.jpg',
	]);
	await saveEditor(app);
});

test('Photo details follows the carousel, by button and by swipe', async ({ app, page }) => {
	await expect(getVisibleText(app, 'Google Pixel 8')).toBeVisible();
	await expect(getVisibleText(app, /^UTC/)).toBeHidden();
	await pressButton(app, 'Next photo');
	await expect(getButton(app, 'Photo 2 of 3')).toBeInViewport({ ratio: 0.99 });
	await expect(getVisibleText(app, 'Nikon D850')).toBeVisible();
	await getButton(app, 'Photo 2 of 3').hover();
	await page.mouse.wheel(390, 0);
	await expect(getVisibleText(app, '3 / 3')).toBeVisible();
	await expect(getVisibleText(app, 'No details in this photo')).toBeVisible();
});

test('metadata survives reordering and a restart', async ({ app, page }) => {
	await pressButton(app, 'Edit');
	await pressButton(app, 'Photo 2 of 3');
	await pressButton(app, 'Move later');
	await expect(app.getByRole('dialog', { name: 'Photo 3 of 3' })).toBeVisible();
	await pressButton(app, 'Make cover photo');
	await expect(getButton(app, 'Move earlier')).toBeDisabled();
	await pressButton(app, 'Done');
	await saveEditor(app);
	await page.reload();
	for (const text of NIKON_DETAILS) await expect(getVisibleText(app, text)).toBeVisible();
	await pressButton(app, 'Next photo');
	await expect(getVisibleText(app, 'Google Pixel 8')).toBeVisible();
});

test('the carousel keeps its photo while the editor is open', async ({ app }) => {
	await pressButton(app, 'Next photo');
	await pressButton(app, 'Edit');
	await pressButton(app, 'Cancel');
	await expect(getVisibleText(app, '2 / 3')).toBeVisible();
	await expect(getButton(app, 'Photo 2 of 3')).toBeInViewport({ ratio: 0.99 });
});

test('the viewer opens on the tapped photo, zooms, pages and closes', async ({ app }) => {
	await pressButton(app, 'Next photo');
	await pressButton(app, 'Photo 2 of 3');
	const viewer = app.getByRole('dialog', { name: 'Photo viewer' });
	const photo = viewer.getByRole('img', { name: 'Photo 2 of 3' });
	await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 390 });
	await photo.dblclick();
	await expect.poll(() => photo.locator('img').boundingBox()).toMatchObject({ width: 975 });
	await pressButton(viewer, 'Next photo');
	await expect(viewer.getByRole('img', { name: 'Photo 3 of 3' })).toBeInViewport({ ratio: 0.99 });
	await pressButton(viewer, 'Close');
	await expect(getButton(app, 'Photo 3 of 3')).toBeInViewport({ ratio: 0.99 });
});
