import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { fitLongEdge, JPEG_QUALITY, type PixelSize } from '@/domain/photo-size';
import type { ImageResizer, ResizeTarget } from '@/platform/image-resizer';

import { prepareDestinationFile } from '../native-file-store';

async function renderImage(source: string | ImageRef, size?: PixelSize): Promise<ImageRef> {
	const context = ImageManipulator.manipulate(source);
	try {
		return await (size ? context.resize(size) : context).renderAsync();
	} finally {
		context.release();
	}
}

async function writeTarget(source: ImageRef, { path, maxLongEdge }: ResizeTarget): Promise<void> {
	const image = await renderImage(source, fitLongEdge(source, maxLongEdge));
	try {
		const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
		await new File(uri).move(prepareDestinationFile(path), { overwrite: true });
	} finally {
		image.release();
	}
}

export const nativeImageResizer: ImageResizer = {
	async resizeImage(sourceUri, targets) {
		const source = await renderImage(sourceUri);
		try {
			for (const target of targets) await writeTarget(source, target);
			return { width: source.width, height: source.height };
		} finally {
			source.release();
		}
	},
};
