import { fitLongEdge, JPEG_QUALITY, type PixelSize } from '@/domain/photo-size';
import type { ImageResizer } from '@/platform/image-resizer';

import { decodeImage } from './image-decoder';
import { createCanvasContext } from './image-orientation';
import { originFileStore } from '../browser/origin-file-store';

async function encodeJpeg(bitmap: ImageBitmap, { width, height }: PixelSize): Promise<Uint8Array> {
	const context = createCanvasContext(width, height);
	context.fillStyle = 'white';
	context.fillRect(0, 0, width, height);
	context.imageSmoothingQuality = 'high';
	context.drawImage(bitmap, 0, 0, width, height);
	const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
	return new Uint8Array(await blob.arrayBuffer());
}

export const canvasImageResizer: ImageResizer = {
	async resizeImage(sourceUri, targets) {
		const bitmap = await decodeImage(await (await fetch(sourceUri)).blob());
		try {
			for (const { path, maxLongEdge } of targets) {
				const jpegBytes = await encodeJpeg(bitmap, fitLongEdge(bitmap, maxLongEdge));
				await originFileStore.writeFile(path, jpegBytes);
			}
			return { width: bitmap.width, height: bitmap.height };
		} finally {
			bitmap.close();
		}
	},
};
