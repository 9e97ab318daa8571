import { concatBytes } from '@noble/hashes/utils.js';
import { Unzlib } from 'fflate';

export const MAX_INFLATED_BYTES = 16 * 1024 * 1024;
const INPUT_CHUNK_BYTES = 4096;

/** Stops within one input chunk of reaching `maxOutputLength`. Throws on invalid zlib data. */
export function inflateBlock(compressedBytes: Uint8Array, maxOutputLength: number): Uint8Array {
	const chunks: Uint8Array[] = [];
	let outputLength = 0;
	const inflater = new Unzlib((chunk) => {
		chunks.push(chunk);
		outputLength += chunk.length;
	});
	for (let offset = 0; offset < compressedBytes.length; offset += INPUT_CHUNK_BYTES) {
		if (outputLength >= maxOutputLength) break;
		const end = offset + INPUT_CHUNK_BYTES;
		inflater.push(compressedBytes.subarray(offset, end), end >= compressedBytes.length);
	}
	return concatBytes(...chunks);
}
