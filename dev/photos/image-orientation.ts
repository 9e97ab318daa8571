/** The linear part of the canvas transform for each EXIF orientation except the identity. */
const MATRICES_BY_ORIENTATION: Record<number, [number, number, number, number]> = {
	2: [-1, 0, 0, 1],
	3: [-1, 0, 0, -1],
	4: [1, 0, 0, -1],
	5: [0, 1, 1, 0],
	6: [0, 1, -1, 0],
	7: [0, -1, -1, 0],
	8: [0, -1, 1, 0],
};

export function createCanvasContext(
	width: number,
	height: number,
): OffscreenCanvasRenderingContext2D {
	const context = new OffscreenCanvas(width, height).getContext('2d');
	if (!context) throw new Error(`Cannot create a 2d context of ${width}x${height} pixels`);
	return context;
}

/** Takes ownership of `bitmap`. */
export function applyOrientation(bitmap: ImageBitmap, orientation: number): ImageBitmap {
	const matrix = MATRICES_BY_ORIENTATION[orientation];
	if (!matrix) return bitmap;
	const { width, height } = bitmap;
	const isTransposed = matrix[0] === 0;
	const context = isTransposed
		? createCanvasContext(height, width)
		: createCanvasContext(width, height);
	context.setTransform(...matrix, context.canvas.width / 2, context.canvas.height / 2);
	context.drawImage(bitmap, -width / 2, -height / 2);
	bitmap.close();
	return context.canvas.transferToImageBitmap();
}
