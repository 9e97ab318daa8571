import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { fitLongEdge, JPEG_QUALITY } from '@/domain/photo-size';
import type { FileStore } from '@/platform/file-store';
import type { ImageResizer } from '@/platform/image-resizer';

/** An `ImageResizer` for `file:` URIs. sharp's prebuilt binary has no HEIC decoder. */
export function createNodeImageResizer(fileStore: FileStore): ImageResizer {
	return {
		async resizeImage(sourceUri, targets) {
			const image = sharp(await readFile(new URL(sourceUri)), { autoOrient: true });
			const sourceSize = (await image.metadata()).autoOrient;
			for (const { path, maxLongEdge } of targets) {
				const jpegBytes = await image
					.clone()
					.resize({ ...fitLongEdge(sourceSize, maxLongEdge), fit: 'fill' })
					.flatten({ background: 'white' })
					.jpeg({ quality: JPEG_QUALITY * 100 })
					.toBuffer();
				await fileStore.writeFile(path, jpegBytes);
			}
			return sourceSize;
		},
	};
}
