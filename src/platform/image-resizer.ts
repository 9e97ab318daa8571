import type { PixelSize } from '@/domain/photo-size';

export interface ResizeTarget {
	/** A `FileStore` path. An existing file is replaced. */
	readonly path: string;
	/** In pixels. A smaller image is not enlarged. */
	readonly maxLongEdge: number;
}

export interface ImageResizer {
	/**
	 * Decodes `sourceUri` once and writes one JPEG per target: upright, without metadata, with
	 * transparency rendered on white. `sourceUri` comes from the picker or `FileStore.resolveUri`.
	 * Resolves to the upright size of the source; `fitLongEdge` gives the size of each target.
	 */
	readonly resizeImage: (
		sourceUri: string,
		targets: readonly ResizeTarget[],
	) => Promise<PixelSize>;
}
