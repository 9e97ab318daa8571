import sharp from 'sharp';

import {
	fillNewEvent,
	getButton,
	getVisibleText,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { operatePanel } from './support/device-actions';
import { expect, test } from './support/fixtures';
import { addPhotos, createPickerFile, pickPhotos, readStoredFiles } from './support/photo-actions';
import {
	createOversizedPng,
	createQuadrantImage,
	FORMAT_FIXTURES,
	readFixture,
} from '../dev/photos/photo-fixtures';

const VALID_PHOTO = 'formats/exif.jpg';
const TRUNCATED_FILE = createPickerFile('truncated.jpg', readFixture(VALID_PHOTO).subarray(0, 500));
const UPRIGHT_IMAGE = {
	format: 'jpeg',
	width: 64,
	height: 48,
	redQuadrants: [true, false, false, false],
};

async function describeImage(bytes: Buffer) {
	const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
	const redValues = await sharp(bytes)
		.resize(2, 2, { fit: 'fill' })
		.extractChannel(0)
		.raw()
		.toBuffer();
	const redQuadrants = [...redValues].map((value) => value > 128);
	return { format, width, height, exif, xmp, iptc, redQuadrants };
}

/** Stores the quadrant image so that it is upright only after `orientation` is applied. */
async function createOrientedFile(
	format: 'jpeg' | 'png' | 'webp' | 'tiff' | 'avif',
	orientation: number,
) {
	const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
	const tagged = await createQuadrantImage()
		.withMetadata({ orientation: inverseOrientation })
		.png()
		.toBuffer();
	const pixels = await sharp(tagged).autoOrient().png().toBuffer();
	const options = format === 'tiff' ? { compression: 'lzw' } : {};
	const bytes = await sharp(pixels)
		.withMetadata({ orientation })
		.toFormat(format, options)
		.toBuffer();
	return createPickerFile(`${orientation}.${format}`, bytes);
}

test('stores every format as a JPEG without metadata', async ({ app, page }) => {
	await fillNewEvent(app, { title: 'Formats' });
	await addPhotos(app, FORMAT_FIXTURES);
	const images = await Promise.all((await readStoredFiles(page, 'photos')).map(describeImage));
	expect(images).toEqual(Array(16).fill(UPRIGHT_IMAGE));
});

test('stores all eight orientations upright', async ({ app, page }) => {
	let expectedCount = 0;
	for (const format of ['jpeg', 'png', 'tiff', 'avif', 'webp'] as const) {
		await fillNewEvent(app, { title: format });
		const files = [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) =>
			createOrientedFile(format, orientation),
		);
		await addPhotos(app, await Promise.all(files));
		const images = await Promise.all(
			(await readStoredFiles(page, 'photos')).map(describeImage),
		);
		expect(images, format).toEqual(Array((expectedCount += 8)).fill(UPRIGHT_IMAGE));
		await saveEditor(app);
		await pressButton(app, 'Back');
	}
});

test('downscales to 2,048 pixels with a thumbnail, and renders transparency white', async ({
	app,
	page,
}) => {
	const image = sharp({
		create: { width: 3000, height: 4000, channels: 4, background: 'transparent' },
	});
	await fillNewEvent(app, { title: 'Large' });
	await addPhotos(app, [createPickerFile('large.png', await image.png().toBuffer())]);
	const [photo] = await readStoredFiles(page, 'photos');
	const [thumbnail] = await readStoredFiles(page, 'thumbnails');
	expect(await describeImage(photo)).toMatchObject({ width: 1536, height: 2048 });
	expect(await describeImage(thumbnail)).toMatchObject({ width: 288, height: 384 });
	expect((await sharp(photo).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('names each refused file with its cause, and attaches the rest', async ({ app }) => {
	const damagedJpeg = readFixture(VALID_PHOTO);
	damagedJpeg.fill(0xee, damagedJpeg.indexOf('Exif') + 14, 200);
	await fillNewEvent(app, { title: 'Mixed' });
	await pickPhotos(app, [
		createPickerFile('empty.jpg', Buffer.alloc(0)),
		createPickerFile('notes.jpg', Buffer.from('plain text')),
		createPickerFile('panorama.png', createOversizedPng(30_000, 10_000)),
		TRUNCATED_FILE,
		createPickerFile('damaged-exif.jpg', damagedJpeg),
	]);
	await expect(getButton(app, 'Photo 1 of 1')).toBeVisible();
	await expect(app.getByRole('alert')).toHaveText(
		[
			"“empty.jpg” wasn't added: the file is empty.",
			"“notes.jpg” wasn't added: it isn't a supported image.",
			"“panorama.png” wasn't added: it has more than 250 megapixels.",
			"“truncated.jpg” wasn't added: it's damaged, or this phone can't open its format.",
		].join('\n'),
	);
});

test('keeps the first 30 photos and says how many did not fit', async ({ app }) => {
	await fillNewEvent(app, { title: 'Album' });
	await pickPhotos(app, Array(32).fill(VALID_PHOTO));
	await expect(app.getByRole('alert')).toHaveText(
		"A memory holds up to 30 photos, so 2 photos weren't added.",
	);
	await expect(getButton(app, 'Add photos')).toBeDisabled();
	await saveEditor(app);
	await expect(getVisibleText(app, '1 / 30')).toBeVisible();
});

test('shows the offer and progress before downscaling ends, and Save waits for it', async ({
	app,
	page,
}) => {
	let releaseDecoder = () => {};
	const decoderRelease = new Promise<void>((resolve) => (releaseDecoder = resolve));
	await page.route('**/image-decoder-worker*', (route) =>
		decoderRelease.then(() => route.continue()),
	);
	await fillNewEvent(app, { title: 'Slow' });
	await pickPhotos(app, ['formats/exif.heic', TRUNCATED_FILE, VALID_PHOTO]);
	await expect(app.getByRole('progressbar', { name: 'Adding photo 1 of 3' })).toBeVisible();
	await pressButton(app, 'Use details');
	await pressButton(app, 'Save');
	await expect(getButton(app, 'Save')).toHaveText('Saving…');
	releaseDecoder();
	await expect(getVisibleText(app, '1 / 2')).toBeVisible();
	await expect(getVisibleText(app, /“truncated.jpg” wasn't added/)).toBeVisible();
});

test('keeps the photos of a draft when the app is killed', async ({ app, page }) => {
	await fillNewEvent(app, { title: 'Unfinished' });
	await addPhotos(app, [VALID_PHOTO]);
	await pressButton(app, 'No thanks');
	await page.goto('/');
	await pressButton(app, 'Continue');
	await saveEditor(app);
	await expect(getButton(app, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
		'naturalWidth',
		64,
	);
	await expect(getVisibleText(app, 'Nikon D850')).toBeVisible();
});

test('deletes the files of a removed photo only after Save', async ({ app, page }) => {
	async function removePhoto() {
		await pressButton(app, 'Edit');
		await expect(getButton(app, 'Add photos')).toBeVisible();
		await pressButton(app, 'Photo 1 of 1');
		await pressButton(app, 'Remove photo');
	}
	await fillNewEvent(app, { title: 'Trip' });
	await addPhotos(app, [VALID_PHOTO]);
	await saveEditor(app);
	await removePhoto();
	await pressButton(app, 'Cancel');
	await pressButton(app, 'Discard');
	await expect(getVisibleText(app, 'Nikon D850')).toBeVisible();

	await removePhoto();
	expect(await readStoredFiles(page, 'photos')).toHaveLength(1);
	await saveEditor(app);
	await expect(async () => {
		expect(await readStoredFiles(page, 'photos')).toEqual([]);
		expect(await readStoredFiles(page, 'thumbnails')).toEqual([]);
	}).toPass();
});

test('explains a location that the system removed', async ({ app, page }) => {
	await operatePanel(page, (panel) =>
		panel.getByLabel('Report photo locations as hidden').check(),
	);
	await fillNewEvent(app, { title: 'Trip' });
	await addPhotos(app, ['formats/iptc.jpg']);
	await expect(getVisibleText(app, /^Android hides where photos were taken/)).toBeVisible();
});
