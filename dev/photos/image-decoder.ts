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
export function decodeImage(blob: Blob): Promise<ImageBitmap> {
	return createImageBitmap(blob).catch(() => decodeInWorker(blob));
}
