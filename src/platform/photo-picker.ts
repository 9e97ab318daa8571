import type { PixelSize } from '@/domain/photo-size';

/** The unmodified bytes of a file. */
export interface PhotoSource {
	readonly byteLength: number;
	/** Returns the first `length` bytes; `length` is at most `byteLength`. */
	readonly readPrefix: (length: number) => Promise<Uint8Array>;
	/** The system picker's tags, in that platform's shape and not validated. */
	readonly pickerExif?: Readonly<Record<string, unknown>> | null;
}

export interface PickedPhoto extends PhotoSource {
	readonly fileName: string;
	/** A source URI for `ImageResizer`, valid until `release`. */
	readonly uri: string;
	/** The size according to the system picker. An edge is not positive when it is unknown. */
	readonly pickerSize?: PixelSize;
	/** Deletes the picker's copy of the original, which still contains its location. */
	readonly release: () => Promise<void>;
}

export interface PhotoSelection {
	/** In selection order. Empty when the user cancelled. */
	readonly photos: readonly PickedPhoto[];
	/** True when the system removed GPS tags because a permission was denied. */
	readonly isLocationRedacted: boolean;
}

export interface PhotoPicker {
	/** `maxCount` must be positive. Some pickers cannot enforce it and return more photos. */
	readonly pickPhotos: (maxCount: number) => Promise<PhotoSelection>;
}
