import type { PixelSize } from '@/domain/photo-size';

/** Lengths in this module are fractions of the text column's width. */
export const PHOTO_GAP = 0.016;
/** Leaves room on the first page for the heading and the start of the notes. */
const MAX_BLOCK_HEIGHT = 0.85;
/** A narrower photo is centred in its frame, so that a row is always wider than its gaps. */
const MIN_FRAME_ASPECT_RATIO = 0.125;

export interface PhotoFrame<Photo> {
	readonly photo: Photo;
	readonly width: number;
	readonly height: number;
}

interface Arrangement<Photo> {
	readonly rows: PhotoFrame<Photo>[][];
	readonly score: number;
}

function getAspectRatio({ width, height }: PixelSize): number {
	return Math.max(MIN_FRAME_ASPECT_RATIO, width / height);
}

function calculateSum(values: readonly number[]): number {
	return values.reduce((sum, value) => sum + value, 0);
}

function calculateRowHeight(row: readonly PixelSize[], rowWidth: number): number {
	return (rowWidth - PHOTO_GAP * (row.length - 1)) / calculateSum(row.map(getAspectRatio));
}

function createArrangement<Photo extends PixelSize>(
	photoRows: readonly Photo[][],
): Arrangement<Photo> {
	const heightAtFullWidth = calculateSum(photoRows.map((row) => calculateRowHeight(row, 1)));
	const rowWidth = Math.min(1, MAX_BLOCK_HEIGHT / heightAtFullWidth);
	const rows = photoRows.map((row) => {
		const height = calculateRowHeight(row, rowWidth);
		return row.map((photo) => ({ photo, width: height * getAspectRatio(photo), height }));
	});
	const smallestArea = Math.min(...rows.flat().map(({ width, height }) => width * height));
	return { rows, score: smallestArea * rowWidth };
}

/**
 * Arranges `photos`, in order and uncropped, in one or two rows of equal width. Prefers an
 * arrangement that fills the column and makes no photo small.
 */
export function arrangePhotos<Photo extends PixelSize>(
	photos: readonly Photo[],
): PhotoFrame<Photo>[][] {
	const arrangements = photos.map((_, splitIndex) =>
		createArrangement(
			[photos.slice(0, splitIndex), photos.slice(splitIndex)].filter((row) => row.length > 0),
		),
	);
	return arrangements.sort((left, right) => right.score - left.score)[0]?.rows ?? [];
}
