import { createReader, errors, type ExpandedTags } from 'exifreader/core';
import { avif, gif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { xmp } from 'exifreader/groups';
import * as exifTags from 'exifreader/tags/exif';
import { DateCreated, TimeCreated } from 'exifreader/tags/iptc';

import { inflateBlock, MAX_INFLATED_BYTES } from './bounded-inflate';
import { deferringDomParser } from './xmp-properties';

const reader = createReader({
	formats: [jpeg, heic, avif, png, webp, tiff, gif],
	groups: [xmp],
	tags: [
		exifTags.DateTimeOriginal,
		exifTags.OffsetTimeOriginal,
		exifTags.DateTimeDigitized,
		exifTags.OffsetTimeDigitized,
		exifTags.GPSLatitude,
		exifTags.GPSLatitudeRef,
		exifTags.GPSLongitude,
		exifTags.GPSLongitudeRef,
		exifTags.Make,
		exifTags.Model,
		exifTags.LensModel,
		exifTags.FocalLength,
		exifTags.FNumber,
		exifTags.ExposureTime,
		exifTags.ISOSpeedRatings,
		exifTags.ImageWidth,
		exifTags.ImageLength,
		DateCreated,
		TimeCreated,
	],
	domParser: deferringDomParser,
	decompress: {
		deflate: (bytes, { maxOutputLength }) => inflateBlock(bytes, maxOutputLength),
		maxDecompressedSize: MAX_INFLATED_BYTES,
	},
});

/** Returns `null` when the content of `bytes` is in no supported format. */
export async function parseTags(bytes: Uint8Array): Promise<ExpandedTags | null> {
	try {
		return await reader.load(bytes, { includeOffsets: true });
	} catch (error) {
		// Any other error means damaged or truncated metadata in a recognized format.
		return error instanceof errors.UnsupportedFormatError ? null : {};
	}
}

export function getTagValue(group: object | undefined, name: string): unknown {
	return (group as Record<string, { value?: unknown } | undefined> | undefined)?.[name]?.value;
}
