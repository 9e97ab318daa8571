import type { PhotoSource } from '@/platform/photo-picker';

import { parseTags, type TagSet } from './exif-reader';
import { recoverJpegTags } from './jpeg-recovery';
import { recoverPngTags } from './png-recovery';

/** Holds all metadata of most photos. */
const PREFIX_BYTES = 64 * 1024;
const PREFIX_GROWTH_FACTOR = 4;

/**
 * Reads a growing prefix until it holds all metadata. Returns the file's main tag set followed by
 * any recovered ones, or an empty array for an unrecognized format.
 */
export async function loadTagSets(source: PhotoSource): Promise<TagSet[]> {
	let prefixLength = Math.min(PREFIX_BYTES, source.byteLength);
	let bytes = await source.readPrefix(prefixLength);
	let tags = await parseTags(bytes);
	while (tags && tags.metadataRange?.complete !== true && prefixLength < source.byteLength) {
		// Without a range, as in every TIFF, metadata can be anywhere in the file.
		const metadataEnd = tags.metadataRange?.end ?? Infinity;
		prefixLength = Math.min(
			Math.max(metadataEnd, prefixLength * PREFIX_GROWTH_FACTOR),
			source.byteLength,
		);
		// Reading the prefix again avoids holding two copies of a large file during concatenation.
		bytes = await source.readPrefix(prefixLength);
		tags = await parseTags(bytes);
	}
	if (!tags) return [];
	switch (tags.file?.FileType?.value) {
		case 'jpeg':
			return [tags, ...(await recoverJpegTags(bytes, tags))];
		case 'png':
			return [tags, ...(await recoverPngTags(bytes, tags))];
		default:
			return [tags];
	}
}
