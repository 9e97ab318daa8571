import { strFromU8 } from 'fflate';

import type { PhotoMetadata } from '@/domain/photo';
import type { PhotoSource } from '@/platform/photo-picker';

import { getTagValue, type TagSet } from './exif-reader';
import { selectMetadata } from './field-precedence';
import { loadTagSets } from './tag-loader';
import { findFirstValid, parseText } from './value-parsers';
import { createXmpLookup } from './xmp-properties';

interface PhotoMetadataResult {
	readonly metadata: PhotoMetadata;
	readonly isFormatRecognized: boolean;
	/** From the image header; 0 when it gives no size. */
	readonly pixelCount: number;
}

function decodeIptcText(value: unknown): string {
	return Array.isArray(value) ? strFromU8(Uint8Array.from(value), true) : '';
}

function countPixels({ file, png, gif, riff, exif }: TagSet): number {
	const multiplyTags = (group: object | undefined, ...names: [string, string]): number =>
		Number(getTagValue(group, names[0])) * Number(getTagValue(group, names[1])) || 0;
	// In other formats, the EXIF size often describes the image before it was edited.
	if (file?.FileType?.value === 'tiff') return multiplyTags(exif, 'ImageWidth', 'ImageLength');
	if (riff) return multiplyTags(riff, 'ImageWidth', 'ImageHeight');
	return multiplyTags(png ?? gif ?? file, 'Image Width', 'Image Height');
}

/** Reads an original file. Rejects only when `source.readPrefix` does: damaged data gives nulls. */
export async function readPhotoMetadata(source: PhotoSource): Promise<PhotoMetadataResult> {
	const tagSets = await loadTagSets(source);
	const findTag = (group: 'exif' | 'iptc', name: string): unknown =>
		findFirstValid(tagSets, (tags) => getTagValue(tags[group], name) ?? null);
	return {
		isFormatRecognized: tagSets.length > 0,
		pixelCount: tagSets.map(countPixels).find(Boolean) ?? 0,
		metadata: selectMetadata({
			getExifTag: (name) => findTag('exif', name),
			getXmpProperty: createXmpLookup(tagSets.flatMap(({ xmpChunks }) => xmpChunks ?? [])),
			getPickerTag: (name) => source.pickerExif?.[name],
			iptcDateTime: ['Date Created', 'Time Created']
				.map((name) => parseText(decodeIptcText(findTag('iptc', name))))
				.join(' '),
		}),
	};
}
