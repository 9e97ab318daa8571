import ExifReader from 'exifreader';

import { applyOrientation } from './image-orientation';

/** Chromium ignores the orientation of a WebP file, and of a PNG file with EXIF after its pixels. */
const UNORIENTED_FILE_TYPES: unknown[] = ['png', 'webp'];
const CHUNK_HEADER_BYTES = 8;

function decodeInWorker(blob: Blob): Promise<ImageBitmap> {
	const worker = new Worker(new URL('./image-decoder-worker', window.location.href));
	return new Promise<ImageBitmap>((resolve, reject) => {
		worker.onmessage = ({ data }: MessageEvent<ImageBitmap | string>) =>
			typeof data === 'string' ? reject(new Error(data)) : resolve(data);
		worker.onerror = ({ message }) => reject(new Error(message));
		worker.postMessage(blob);
	}).finally(() => worker.terminate());
}

/** Returns the upright image. Chromium decodes neither HEIC nor TIFF, so a worker does. */
export async function decodeImage(blob: Blob): Promise<ImageBitmap> {
	const bytes = new Uint8Array(await blob.arrayBuffer());
	const tags = await ExifReader.load(bytes, {
		async: true,
		expanded: true,
		includeOffsets: true,
		includeTags: { file: true, exif: ['Orientation'] },
	});
	const orientation = tags.exif?.Orientation?.value;
	if (!orientation || !UNORIENTED_FILE_TYPES.includes(tags.file?.FileType?.value))
		return createImageBitmap(blob).catch(() => decodeInWorker(blob));
	// Erasing the EXIF data keeps a browser that does apply it from rotating the image again.
	for (const { type, start, end } of tags.metadataRange?.blocks ?? []) {
		if (type === 'exif') bytes.fill(0, start + CHUNK_HEADER_BYTES, end);
	}
	return applyOrientation(await createImageBitmap(new Blob([bytes])), Number(orientation));
}
