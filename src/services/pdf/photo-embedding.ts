import { fromByteArray } from 'base64-js';

import { isStorageFullError } from '@/domain/errors';
import type { EventPhoto } from '@/domain/photo';
import type { CorePlatform } from '@/platform/core-platform';
import type { PhotoPlatform } from '@/platform/photo-platform';

import type { EmbeddedPhotoFrame } from './pdf-html';
import { MAX_PRINTED_PHOTO_COUNT } from './pdf-selection';
import { arrangePhotos, type PhotoFrame } from './photo-layout';

type EmbeddingPlatform = Pick<CorePlatform & PhotoPlatform, 'fileStore' | 'imageResizer'>;

/** About 180 pixels per inch on both paper sizes. */
const COLUMN_WIDTH_PIXELS = 1240;

async function createPhotoDataUri(
	{ fileStore, imageResizer }: EmbeddingPlatform,
	{ photo, width, height }: PhotoFrame<EventPhoto>,
	workingDirectory: string,
): Promise<string | null> {
	const path = `${workingDirectory}/photo.jpg`;
	const maxLongEdge = Math.ceil(Math.max(width, height) * COLUMN_WIDTH_PIXELS);
	try {
		await imageResizer.resizeImage(await fileStore.resolveUri(photo.localUri), [
			{ path, maxLongEdge },
		]);
	} catch (error) {
		if (isStorageFullError(error)) throw error;
		// One damaged photo must not make the whole journal impossible to export.
		return null;
	}
	return `data:image/jpeg;base64,${fromByteArray(await fileStore.readFile(path))}`;
}

/** Reduces each printed photo to its size on the page, one at a time to bound memory use. */
export async function embedPhotos(
	platform: EmbeddingPlatform,
	photos: readonly EventPhoto[],
	workingDirectory: string,
): Promise<EmbeddedPhotoFrame[][]> {
	const embeddedRows: EmbeddedPhotoFrame[][] = [];
	for (const row of arrangePhotos(photos.slice(0, MAX_PRINTED_PHOTO_COUNT))) {
		const embeddedRow: EmbeddedPhotoFrame[] = [];
		for (const frame of row) {
			embeddedRow.push({
				...frame,
				photo: await createPhotoDataUri(platform, frame, workingDirectory),
			});
		}
		embeddedRows.push(embeddedRow);
	}
	return embeddedRows;
}
