import { isStorageFullError } from '@/domain/errors';
import { getThumbnailPath } from '@/domain/photo';
import {
	fitLongEdge,
	PHOTO_LONG_EDGE_PIXELS,
	THUMBNAIL_LONG_EDGE_PIXELS,
	type PixelSize,
} from '@/domain/photo-size';
import type { FileStore } from '@/platform/file-store';
import type { ImageResizer, ResizeTarget } from '@/platform/image-resizer';

import { PhotoImportError } from './photo-inspection';

interface PhotoStoragePlatform {
	readonly fileStore: FileStore;
	readonly imageResizer: ImageResizer;
}

function createThumbnailTarget(localUri: string): ResizeTarget {
	return { path: getThumbnailPath(localUri), maxLongEdge: THUMBNAIL_LONG_EDGE_PIXELS };
}

/**
 * Writes the downscaled photo at `localUri` and its thumbnail, and returns the photo's size. On
 * failure, rejects with a `PhotoImportError` and leaves neither file.
 */
export async function storePhotoFiles(
	{ fileStore, imageResizer }: PhotoStoragePlatform,
	sourceUri: string,
	localUri: string,
): Promise<PixelSize> {
	const targets = [
		{ path: localUri, maxLongEdge: PHOTO_LONG_EDGE_PIXELS },
		createThumbnailTarget(localUri),
	];
	try {
		const sourceSize = await imageResizer.resizeImage(sourceUri, targets);
		return fitLongEdge(sourceSize, PHOTO_LONG_EDGE_PIXELS);
	} catch (cause) {
		await Promise.allSettled(targets.map(({ path }) => fileStore.deleteFile(path)));
		const code = isStorageFullError(cause) ? 'storageFull' : 'undecodable';
		throw new PhotoImportError(code, `resizeImage failed for ${localUri}`, { cause });
	}
}

/** Writes the thumbnail of the stored photo at `localUri`. Rejects if it is missing or undecodable. */
export async function rebuildThumbnail(
	{ fileStore, imageResizer }: PhotoStoragePlatform,
	localUri: string,
): Promise<void> {
	await imageResizer.resizeImage(await fileStore.resolveUri(localUri), [
		createThumbnailTarget(localUri),
	]);
}
