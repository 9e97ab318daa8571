import type { WallClockDateTime } from './calendar-date';

/** Read from the original file. A field that is absent or invalid is `null`. */
export interface PhotoMetadata {
	readonly takenAt: WallClockDateTime | null;
	/** Minutes east of UTC. */
	readonly takenAtOffsetMinutes: number | null;
	readonly gpsLat: number | null;
	readonly gpsLng: number | null;
	readonly cameraMake: string | null;
	readonly cameraModel: string | null;
	readonly lensModel: string | null;
	readonly focalLengthMm: number | null;
	readonly fNumber: number | null;
	readonly exposureSeconds: number | null;
	readonly iso: number | null;
}

export const EMPTY_PHOTO_METADATA: PhotoMetadata = {
	takenAt: null,
	takenAtOffsetMinutes: null,
	gpsLat: null,
	gpsLng: null,
	cameraMake: null,
	cameraModel: null,
	lensModel: null,
	focalLengthMm: null,
	fNumber: null,
	exposureSeconds: null,
	iso: null,
};

/** A photo and its file are immutable once imported. */
export interface EventPhoto extends PhotoMetadata {
	readonly id: string;
	/** Relative to the `FileStore` root, because iOS moves the app container on update. */
	readonly localUri: string;
	readonly width: number;
	readonly height: number;
}

export const PHOTO_DIRECTORY = 'photos';
export const THUMBNAIL_DIRECTORY = 'thumbnails';

export function getPhotoPath(photoId: string): string {
	return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getThumbnailPath(localUri: string): string {
	return THUMBNAIL_DIRECTORY + localUri.slice(PHOTO_DIRECTORY.length);
}
