import { CodedError } from '@/domain/errors';
import type { PhotoMetadata } from '@/domain/photo';
import { MAX_SOURCE_MEGABYTES, MAX_SOURCE_MEGAPIXELS } from '@/domain/photo-size';
import type { PickedPhoto } from '@/platform/photo-picker';

import { readPhotoMetadata } from '../photo-metadata/photo-metadata-reader';

export type PhotoImportErrorCode =
	| 'emptyFile'
	| 'fileTooLarge'
	| 'notAnImage'
	| 'tooManyPixels'
	| 'undecodable'
	| 'unreadable'
	| 'storageFull';

export class PhotoImportError extends CodedError<PhotoImportErrorCode> {}

const MAX_BYTE_LENGTH = MAX_SOURCE_MEGABYTES * 1e6;
const MAX_PIXEL_COUNT = MAX_SOURCE_MEGAPIXELS * 1e6;

/** Returns the metadata of `photo` after every check that is possible without decoding it. */
export async function inspectPhoto(photo: PickedPhoto): Promise<PhotoMetadata> {
	const { byteLength, pickerSize = { width: 0, height: 0 } } = photo;
	if (byteLength === 0) throw new PhotoImportError('emptyFile', 'byteLength is 0');
	if (byteLength > MAX_BYTE_LENGTH) {
		throw new PhotoImportError(
			'fileTooLarge',
			`byteLength must be at most ${MAX_BYTE_LENGTH}, received ${byteLength}`,
		);
	}
	const result = await readPhotoMetadata(photo);
	// A size from the picker shows that the system decodes the format, such as a camera's RAW.
	const pickerPixelCount = Math.max(0, pickerSize.width) * Math.max(0, pickerSize.height);
	if (!result.isFormatRecognized && pickerPixelCount === 0) {
		throw new PhotoImportError('notAnImage', 'The content matches no supported image format');
	}
	const pixelCount = Math.max(result.pixelCount, pickerPixelCount);
	if (pixelCount > MAX_PIXEL_COUNT) {
		throw new PhotoImportError(
			'tooManyPixels',
			`pixelCount must be at most ${MAX_PIXEL_COUNT}, received ${pixelCount}`,
		);
	}
	return result.metadata;
}
