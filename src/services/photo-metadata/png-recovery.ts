import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';

import { inflateBlock, MAX_INFLATED_BYTES } from './bounded-inflate';
import { parseTags, type TagSet } from './exif-reader';

/** A chunk starts with a length field and ends with a checksum, both of this size. */
const CHUNK_FIELD_BYTES = 4;
const MAX_HEADER_BYTES = 256;
const MAX_CHUNK_COUNT = 8;
const METADATA_CHUNK_PATTERN =
	/^....(?:XML:com\.adobe\.xmp|Raw profile type (?:exif|APP1|xmp|iptc|8bim))\0/i;
const TEXT_HEADER_PATTERN = /^(?:tEXt[^\0]+\0|zTXt[^\0]+\0\0|iTXt[^\0]+\0(.)\0[^\0]*\0[^\0]*\0)/;
const RAW_PROFILE_HEADER_PATTERN = /^\n.*\n *\d+\n/;

const EXIF_SIGNATURE = 'Exif\0\0';
const IPTC_DATASET_MARKER = '\x1C';
const RESOURCE_SIGNATURE = '8BIM';
/** Both headers declare the maximum length; ExifReader stops at the end of the input. */
const IPTC_RESOURCE_HEADER = `${RESOURCE_SIGNATURE}\x04\x04\0\0\0\0\xFF\xFF`;
const JPEG_RESOURCE_HEADER = '\xFF\xD8\xFF\xED\xFF\xFFPhotoshop 3.0\0';

function decodeHeader(bytes: Uint8Array): string {
	return strFromU8(bytes.subarray(0, MAX_HEADER_BYTES), true);
}

/** Passes EXIF to ExifReader as a TIFF file and IPTC as a JPEG file. Other data is XMP. */
async function parsePayload(data: Uint8Array): Promise<TagSet | null> {
	const header = decodeHeader(data);
	const prependText = (text: string): Uint8Array => concatBytes(strToU8(text, true), data);
	if (header.startsWith(EXIF_SIGNATURE)) return parseTags(data.subarray(EXIF_SIGNATURE.length));
	if (header.startsWith(RESOURCE_SIGNATURE)) return parseTags(prependText(JPEG_RESOURCE_HEADER));
	if (header.startsWith(IPTC_DATASET_MARKER))
		return parsePayload(prependText(IPTC_RESOURCE_HEADER));
	return (await parseTags(data)) ?? { xmpChunks: [data] };
}

async function parseTextChunk(chunk: Uint8Array): Promise<TagSet | null> {
	const [header, compressionFlag] = TEXT_HEADER_PATTERN.exec(decodeHeader(chunk)) ?? [];
	if (!header) return null;
	const data = chunk.subarray(header.length);
	const isCompressed = header.startsWith('zTXt') || compressionFlag === '\x01';
	const text = isCompressed ? inflateBlock(data, MAX_INFLATED_BYTES) : data;
	const [profileHeader] = RAW_PROFILE_HEADER_PATTERN.exec(decodeHeader(text)) ?? [];
	if (!profileHeader) return parsePayload(text);
	return parsePayload(hexToBytes(strFromU8(text).slice(profileHeader.length).replace(/\s/g, '')));
}

/**
 * Decodes the metadata in the text chunks that ExifReader located, and skips damaged ones. ExifReader
 * ignores compressed XMP, and its zTXt support needs a Latin-1 `TextDecoder`, which phones lack.
 */
export async function recoverPngTags(
	bytes: Uint8Array,
	{ metadataRange }: TagSet,
): Promise<TagSet[]> {
	const results = await Promise.allSettled(
		(metadataRange?.blocks ?? [])
			.map(({ start, end }) =>
				bytes.subarray(start + CHUNK_FIELD_BYTES, end - CHUNK_FIELD_BYTES),
			)
			.filter((chunk) => METADATA_CHUNK_PATTERN.test(decodeHeader(chunk)))
			.slice(0, MAX_CHUNK_COUNT)
			.map(parseTextChunk),
	);
	return results.flatMap((result) => (result.status === 'fulfilled' && result.value) || []);
}
