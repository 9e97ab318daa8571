import libheif from 'libheif-js/wasm-bundle';
import * as UTIF from 'utif2';

import { applyOrientation } from './image-orientation';

const TIFF_BYTE_ORDER_MARKS = ['II', 'MM'];
const TIFF_ORIENTATION_KEY = 't274';

/** Decodes the first directory, which in a DNG is the preview. */
async function decodeTiff(buffer: ArrayBuffer): Promise<ImageBitmap> {
	const [directory] = UTIF.decode(buffer);
	if (!directory) throw new Error('The TIFF file has no image file directory');
	UTIF.decodeImage(buffer, directory);
	const pixels = new Uint8ClampedArray(UTIF.toRGBA8(directory));
	const bitmap = await createImageBitmap(
		new ImageData(pixels, directory.width, directory.height),
	);
	return applyOrientation(bitmap, Number(directory[TIFF_ORIENTATION_KEY]));
}

/** libheif applies the rotation and mirroring of the primary item. */
async function decodeHeic(buffer: ArrayBuffer): Promise<ImageBitmap> {
	const images = new libheif.HeifDecoder().decode(new Uint8Array(buffer));
	const image = images.find((candidate) => candidate.is_primary());
	if (!image) throw new Error('The file has no primary HEIF image');
	const imageData = await new Promise<ImageData | null>((resolve) =>
		image.display(new ImageData(image.get_width(), image.get_height()), resolve),
	);
	if (!imageData) throw new Error('libheif failed to decode the primary image');
	return createImageBitmap(imageData);
}

self.onmessage = async ({ data: blob }: MessageEvent<Blob>) => {
	try {
		const isTiff = TIFF_BYTE_ORDER_MARKS.includes(await blob.slice(0, 2).text());
		const bitmap = await (isTiff ? decodeTiff : decodeHeic)(await blob.arrayBuffer());
		self.postMessage(bitmap, { transfer: [bitmap] });
	} catch (error) {
		self.postMessage(String(error));
	}
};
