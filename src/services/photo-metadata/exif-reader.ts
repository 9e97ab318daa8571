import ExifReader, { type ExpandedTags } from 'exifreader';
import { strFromU8 } from 'fflate';

import { inflateBlock, MAX_INFLATED_BYTES } from './bounded-inflate';

export interface TagSet extends ExpandedTags {
	/** Unparsed XMP, possibly with container bytes around each packet. */
	readonly xmpChunks?: readonly Uint8Array[];
}

const EXIF_TAG_NAMES = [
	'DateTimeOriginal',
	'OffsetTimeOriginal',
	'DateTimeDigitized',
	'OffsetTimeDigitized',
	'GPSLatitude',
	'GPSLatitudeRef',
	'GPSLongitude',
	'GPSLongitudeRef',
	'Make',
	'Model',
	'LensModel',
	'FocalLength',
	'FNumber',
	'ExposureTime',
	'ISOSpeedRatings',
	'ImageWidth',
	'ImageLength',
	'ApplicationNotes',
];

const LOAD_OPTIONS = {
	expanded: true as const,
	async: true as const,
	includeOffsets: true,
	// XMP is only located here. `createXmpLookup` parses it when EXIF leaves a field empty.
	includeTags: {
		exif: EXIF_TAG_NAMES,
		iptc: ['Date Created', 'Time Created'],
		png: ['Image Width', 'Image Height'],
		file: true,
		riff: true,
		gif: true,
	},
	decompress: {
		deflate: (bytes: Uint8Array, limits: { maxOutputLength: number }) =>
			inflateBlock(bytes, limits.maxOutputLength),
		maxDecompressedSize: MAX_INFLATED_BYTES,
	},
};

/** JPEG splits a large packet over segments, whose headers would interrupt its text. */
const EXTENDED_XMP_SIGNATURE = 'http://ns.adobe.com/xmp/extension/\0';
const EXTENDED_XMP_HEADER_BYTES = 79;

export function getTagValue(group: object | undefined, name: string): unknown {
	return (group as Record<string, { value?: unknown } | undefined> | undefined)?.[name]?.value;
}

function listXmpChunks(bytes: Uint8Array, { metadataRange, exif }: ExpandedTags): Uint8Array[] {
	const chunks = (metadataRange?.blocks ?? [])
		.filter(({ type }) => type === 'xmp')
		.map(({ start, end }) => {
			const headerEnd = start + EXTENDED_XMP_HEADER_BYTES;
			const header = strFromU8(bytes.subarray(start, headerEnd), true);
			return bytes.subarray(header.includes(EXTENDED_XMP_SIGNATURE) ? headerEnd : start, end);
		});
	const tiffPacket = getTagValue(exif, 'ApplicationNotes');
	return Array.isArray(tiffPacket) ? [...chunks, Uint8Array.from(tiffPacket)] : chunks;
}

/** Returns `null` when the content of `bytes` is in no supported image format. */
export async function parseTags(bytes: Uint8Array): Promise<TagSet | null> {
	try {
		const tags = await ExifReader.load(bytes, LOAD_OPTIONS);
		if (getTagValue(tags.file, 'FileType') === 'xml') return null;
		return { ...tags, xmpChunks: listXmpChunks(bytes, tags) };
	} catch (error) {
		// Any other error means damaged or truncated metadata in a recognized format.
		return error instanceof ExifReader.errors.UnsupportedFormatError ? null : {};
	}
}
