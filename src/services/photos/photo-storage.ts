import { getThumbnailPath } from '@/domain/photo';
import { THUMBNAIL_LONG_EDGE_PIXELS } from '@/domain/photo-size';
import type { FileStore } from '@/platform/file-store';
import type { ImageResizer, ResizeTarget } from '@/platform/image-resizer';

interface PhotoStoragePlatform {
	readonly fileStore: FileStore;
	readonly imageResizer: ImageResizer;
}

function createThumbnailTarget(localUri: string): ResizeTarget {
	return { path: getThumbnailPath(localUri), maxLongEdge: THUMBNAIL_LONG_EDGE_PIXELS };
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
