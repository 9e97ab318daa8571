import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import type { PhotoMetadata } from '@/domain/photo';
import { readPhotoMetadata } from '@/services/photo-metadata/photo-metadata-reader';

/** Runs the app's reader on a file, with synchronous reads as on a phone. */
export async function readFileMetadata(filePath: string): Promise<PhotoMetadata> {
	const descriptor = openSync(filePath, 'r');
	try {
		const { metadata } = await readPhotoMetadata({
			byteLength: fstatSync(descriptor).size,
			async readPrefix(length) {
				const bytes = Buffer.allocUnsafeSlow(length);
				return bytes.subarray(0, readSync(descriptor, bytes, 0, length, 0));
			},
		});
		return metadata;
	} finally {
		closeSync(descriptor);
	}
}
