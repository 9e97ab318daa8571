import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8 } from 'fflate';

import { parseTags, type TagSet } from './exif-reader';

const START_OF_IMAGE = Uint8Array.of(0xff, 0xd8);
const SEGMENT_SIGNATURE_PATTERN = /\xFF(?:\xE1..(?:Exif|http:\/\/ns\.adobe)|\xED..Photoshop)/s;
const MAX_GAP_COUNT = 4;
const MAX_GAP_BYTES = 256 * 1024;

/**
 * ExifReader stops at the first non-marker byte between segments. This restarts it at the next
 * metadata segment, and returns the tags of each further run of segments.
 */
export async function recoverJpegTags(
	bytes: Uint8Array,
	{ metadataRange }: TagSet,
	remainingGapCount = MAX_GAP_COUNT,
): Promise<TagSet[]> {
	if (metadataRange?.complete === true || remainingGapCount === 0) return [];
	const unreadBytes = bytes.subarray(metadataRange?.end);
	const segmentOffset = strFromU8(unreadBytes.subarray(0, MAX_GAP_BYTES), true).search(
		SEGMENT_SIGNATURE_PATTERN,
	);
	if (segmentOffset === -1) return [];
	const resumedBytes = concatBytes(START_OF_IMAGE, unreadBytes.subarray(segmentOffset));
	const tags = (await parseTags(resumedBytes)) ?? {};
	return [tags, ...(await recoverJpegTags(resumedBytes, tags, remainingGapCount - 1))];
}
