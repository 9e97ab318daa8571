import sharp from 'sharp';
import { expect, it, vi } from 'vitest';

import { getThumbnailPath } from '@/domain/photo';
import type { PickedPhoto } from '@/platform/photo-picker';
import { createNodeImageResizer } from '@dev/photos/node-image-resizer';
import {
	createMemorySource,
	createOversizedPng,
	createQuadrantImage,
	FORMAT_FIXTURE_METADATA,
	readFixture,
} from '@dev/photos/photo-fixtures';
import { openTestJournal } from '@dev/testing/test-journal';

import { createPhotoImporter } from './photo-importer';
import { rebuildThumbnail } from './photo-storage';
import { createNewEventDraft } from '../drafts/draft-service';
import { createDraftSession } from '../drafts/draft-session';
import { findEvent } from '../events/event-detail-query';

const PICKER_DIRECTORY = 'picker';
const validJpeg = readFixture('formats/exif.jpg');
const undecodableJpeg = validJpeg.subarray(0, 500);

async function openEditor() {
	const journal = await openTestJournal();
	const { fileStore } = journal.platform;
	const session = createDraftSession(journal, createNewEventDraft(journal));
	session.dispatch({ type: 'updateValues', values: { title: 'Trip' } });
	const pickPhotos = vi.fn();
	const resizeImage = vi.fn(createNodeImageResizer(fileStore).resizeImage);
	const platform = {
		...journal.platform,
		photoPicker: { pickPhotos },
		imageResizer: { resizeImage },
	};
	const importer = createPhotoImporter(session, platform);

	async function createPickedPhoto({
		bytes = validJpeg,
		...fields
	}: Partial<PickedPhoto> & { bytes?: Buffer }) {
		const path = `${PICKER_DIRECTORY}/${crypto.randomUUID()}`;
		await fileStore.writeFile(path, bytes);
		return {
			...createMemorySource(bytes),
			fileName: 'photo.jpg',
			uri: await fileStore.resolveUri(path),
			release: () => fileStore.deleteFile(path),
			...fields,
		};
	}

	return {
		platform,
		fileStore,
		session,
		importer,
		pickPhotos,
		resizeImage,
		async pickFiles(files: Parameters<typeof createPickedPhoto>[0][]) {
			const photos = await Promise.all(files.map(createPickedPhoto));
			pickPhotos.mockResolvedValueOnce({ photos, isLocationRedacted: false });
			await importer.pickPhotos();
		},
		async savePhotos() {
			await session.save();
			return (await findEvent(journal, session.store.getState().draft.eventId))?.photos ?? [];
		},
	};
}

it('stores a downscaled JPEG and a thumbnail, and deletes the original', async () => {
	const { platform, fileStore, pickFiles, savePhotos } = await openEditor();
	await pickFiles([{ bytes: await createQuadrantImage(3000, 4000).jpeg().toBuffer() }, {}]);
	const [largePhoto, smallPhoto] = await savePhotos();
	expect(largePhoto).toMatchObject({ width: 1536, height: 2048, takenAt: null });
	expect(smallPhoto).toMatchObject({ width: 64, height: 48, ...FORMAT_FIXTURE_METADATA });
	expect(await fileStore.listDirectory(PICKER_DIRECTORY)).toEqual([]);

	const thumbnailPath = getThumbnailPath(largePhoto.localUri);
	const readThumbnailHeader = async () =>
		sharp(await fileStore.readFile(thumbnailPath)).metadata();
	expect(await readThumbnailHeader()).toMatchObject({ width: 288, height: 384 });
	await fileStore.deleteFile(thumbnailPath);
	await rebuildThumbnail(platform, largePhoto.localUri);
	expect(await readThumbnailHeader()).toMatchObject({ width: 288, height: 384 });
});

it('has the metadata of the whole selection before the first resize, and resizes sequentially', async () => {
	const { importer, resizeImage, pickFiles, savePhotos } = await openEditor();
	let finishResize = () => {};
	resizeImage.mockReturnValueOnce(
		new Promise((resolve) => (finishResize = () => resolve({ width: 1, height: 1 }))),
	);
	await pickFiles([{}, {}]);
	await pickFiles([{ bytes: readFixture('cases/spec-example.jpg') }]);
	await vi.waitFor(() => expect(importer.store.getState().offeredPhotoIds).toHaveLength(3));
	expect(resizeImage).toHaveBeenCalledOnce();

	const savedPhotos = savePhotos();
	finishResize();
	expect((await savedPhotos).map(({ cameraModel }) => cameraModel)).toEqual([
		'NIKON D850',
		'NIKON D850',
		'Pixel 8',
	]);
});

it('rejects each invalid file with its cause and attaches the rest', async () => {
	const { fileStore, importer, resizeImage, pickFiles, savePhotos } = await openEditor();
	await pickFiles([
		{ fileName: 'empty.jpg', bytes: Buffer.alloc(0) },
		{
			fileName: 'text.jpg',
			bytes: Buffer.from('not an image'),
			pickerSize: { width: -1, height: -1 },
		},
		{ fileName: 'large.jpg', byteLength: 200_000_001 },
		{ fileName: 'wide.png', bytes: createOversizedPng(25_001, 10_000) },
		{ fileName: 'missing.jpg', readPrefix: () => Promise.reject(new Error('ENOENT')) },
		{ fileName: 'truncated.jpg', bytes: undecodableJpeg },
		{ fileName: 'valid.txt' },
	]);
	expect(await savePhotos()).toHaveLength(1);
	expect(importer.store.getState().rejections).toEqual([
		{ fileName: 'empty.jpg', code: 'emptyFile' },
		{ fileName: 'text.jpg', code: 'notAnImage' },
		{ fileName: 'large.jpg', code: 'fileTooLarge' },
		{ fileName: 'wide.png', code: 'tooManyPixels' },
		{ fileName: 'missing.jpg', code: 'unreadable' },
		{ fileName: 'truncated.jpg', code: 'undecodable' },
	]);
	expect(resizeImage).toHaveBeenCalledTimes(2);
	expect(await fileStore.listDirectory(PICKER_DIRECTORY)).toEqual([]);
});

it('attaches a format that only the system recognizes', async () => {
	const { resizeImage, pickFiles, savePhotos } = await openEditor();
	const pickerSize = { width: 6000, height: 4000 };
	resizeImage.mockResolvedValueOnce(pickerSize);
	await pickFiles([
		{ bytes: Buffer.from('FUJIFILMCCD-RAW'), pickerSize, pickerExif: { Model: 'X-T5' } },
	]);
	expect(await savePhotos()).toMatchObject([{ cameraModel: 'X-T5', width: 2048, height: 1365 }]);
});

it('fills all 30 slots when earlier files are rejected, and counts the overflow', async () => {
	const { fileStore, importer, pickPhotos, pickFiles, savePhotos } = await openEditor();
	await pickFiles([
		{ bytes: undecodableJpeg },
		{ bytes: Buffer.alloc(0) },
		...Array(32).fill({}),
	]);
	expect(await savePhotos()).toHaveLength(30);
	expect(importer.store.getState().overflowCount).toBe(2);
	expect(await fileStore.listDirectory(PICKER_DIRECTORY)).toEqual([]);
	await importer.pickPhotos();
	expect(pickPhotos.mock.calls).toEqual([[30]]);
});

it('leaves no partial file when storage is full', async () => {
	const { fileStore, importer, resizeImage, pickFiles, savePhotos } = await openEditor();
	resizeImage.mockImplementationOnce(async (_, [{ path }]) => {
		await fileStore.writeFile(path, validJpeg);
		throw new Error('ENOSPC: no space left on device');
	});
	await pickFiles([{}]);
	expect(await savePhotos()).toEqual([]);
	expect(importer.store.getState().rejections).toMatchObject([{ code: 'storageFull' }]);
	expect(await fileStore.listDirectory('photos')).toEqual([]);
});

it('stops resizing and leaves no file when the draft is discarded', async () => {
	const { fileStore, session, resizeImage, pickFiles } = await openEditor();
	resizeImage.mockImplementationOnce(async (sourceUri, targets) => {
		await session.discard();
		return createNodeImageResizer(fileStore).resizeImage(sourceUri, targets);
	});
	await pickFiles([{}, {}, {}]);
	await vi.waitFor(async () => {
		for (const directory of [PICKER_DIRECTORY, 'photos', 'thumbnails'])
			expect(await fileStore.listDirectory(directory)).toEqual([]);
	}, 30_000);
	expect(resizeImage).toHaveBeenCalledOnce();
});

it('stays usable after the picker fails or is cancelled', async () => {
	const { importer, pickPhotos, pickFiles, savePhotos } = await openEditor();
	pickPhotos.mockRejectedValueOnce(new Error('No activity'));
	await expect(importer.pickPhotos()).rejects.toThrow('No activity');
	await pickFiles([]);
	await pickFiles([{}]);
	expect(await savePhotos()).toHaveLength(1);
});
