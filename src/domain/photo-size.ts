export interface PixelSize {
	readonly width: number;
	readonly height: number;
}

export const MAX_SOURCE_MEGABYTES = 200;
export const MAX_SOURCE_MEGAPIXELS = 250;

export const PHOTO_LONG_EDGE_PIXELS = 2048;
export const THUMBNAIL_LONG_EDGE_PIXELS = 384;
/** In 0..1. */
export const JPEG_QUALITY = 0.85;

/** Scales `size` down so that neither edge exceeds `maxLongEdge`. Never enlarges. */
export function fitLongEdge({ width, height }: PixelSize, maxLongEdge: number): PixelSize {
	const scale = Math.min(1, maxLongEdge / Math.max(width, height));
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}
