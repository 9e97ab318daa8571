import { deflateSync } from 'node:zlib';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { EMPTY_PHOTO_METADATA } from '@/domain/photo';
import { readFileMetadata } from '@dev/photos/file-metadata';
import { listCorpusPhotos } from '@dev/photos/photo-corpus';
import {
	appendPngChunk,
	createMemorySource,
	createQuadrantImage,
	FORMAT_FIXTURE_METADATA,
	FORMAT_FIXTURES,
	getFixturePath,
	readFixture,
} from '@dev/photos/photo-fixtures';

import { readPhotoMetadata } from './photo-metadata-reader';

const IPTC_METADATA = {
	...EMPTY_PHOTO_METADATA,
	takenAt: '2022-08-14T18:42:10',
	takenAtOffsetMinutes: 570,
};

async function readMetadata(bytes: Uint8Array) {
	return (await readPhotoMetadata(createMemorySource(bytes))).metadata;
}

/** Returns the data of the JPEG segment that starts with `signature`, without the signature. */
function extractSegment(fixture: string, signature: string) {
	const jpeg = readFixture(fixture);
	const offset = jpeg.indexOf(signature);
	return jpeg.subarray(offset + signature.length, offset + jpeg.readUInt16BE(offset - 2) - 2);
}

function insertIntoJpeg(jpeg: Buffer, ...parts: Buffer[]) {
	return Buffer.concat([jpeg.subarray(0, 2), ...parts, jpeg.subarray(2)]);
}

function encodeRawProfile(name: string, data: Buffer) {
	return Buffer.from(`\n${name}\n${String(data.length).padStart(8)}\n${data.toString('hex')}\n`);
}

const plainPng = await createQuadrantImage().png().toBuffer();
const xmpPacket = extractSegment('formats/xmp.jpg', 'http://ns.adobe.com/xap/1.0/\0');
const exifBlock = Buffer.concat([Buffer.from('Exif'), extractSegment('formats/exif.jpg', 'Exif')]);
const PNG_TEXT_CHUNKS: [string, Buffer][] = [
	['tEXtXML:com.adobe.xmp\0', xmpPacket],
	['zTXtXML:com.adobe.xmp\0\0', deflateSync(xmpPacket)],
	['iTXtXML:com.adobe.xmp\0\x01\0\0\0', deflateSync(xmpPacket)],
	['tEXtRaw profile type xmp\0', encodeRawProfile('xmp', xmpPacket)],
	['zTXtRaw profile type xmp\0\0', deflateSync(encodeRawProfile('xmp', xmpPacket))],
	['zTXtRaw profile type exif\0\0', deflateSync(encodeRawProfile('exif', exifBlock))],
	['zTXtRaw profile type APP1\0\0', deflateSync(encodeRawProfile('generic profile', exifBlock))],
];
const FORMAT_CASES = [
	...FORMAT_FIXTURES.map((name) => ({
		name,
		bytes: readFixture(name),
		expected: name.includes('iptc') ? IPTC_METADATA : FORMAT_FIXTURE_METADATA,
	})),
	...PNG_TEXT_CHUNKS.map(([header, data]) => ({
		name: `PNG ${header.split('\0')[0]}`,
		bytes: appendPngChunk(plainPng, header, data),
		expected: FORMAT_FIXTURE_METADATA,
	})),
];

/** Like the `TextDecoder` that Expo installs on Hermes. */
class Utf8OnlyTextDecoder extends TextDecoder {
	constructor(encoding = 'utf-8', options?: TextDecoderOptions) {
		if (!/^utf-?8$/i.test(encoding)) throw new RangeError(`Unknown encoding: ${encoding}`);
		super(encoding, options);
	}
}

afterEach(() => vi.unstubAllGlobals());

it.each(listCorpusPhotos(getFixturePath('cases')))(
	'reads $filePath',
	async ({ filePath, expected }) => {
		expect(await readFileMetadata(filePath)).toMatchObject(expected);
	},
);

describe.each(FORMAT_CASES)('$name', ({ bytes, expected }) => {
	it('gives every field and the pixel count', async () => {
		expect(await readPhotoMetadata(createMemorySource(bytes))).toEqual({
			metadata: expected,
			isFormatRecognized: true,
			pixelCount: 64 * 48,
		});
	});

	it('gives the same fields with only the globals of Hermes', async () => {
		for (const name of ['DOMParser', 'DecompressionStream', 'Buffer'])
			vi.stubGlobal(name, undefined);
		vi.stubGlobal('TextDecoder', Utf8OnlyTextDecoder);
		const actual = await readMetadata(bytes);
		vi.unstubAllGlobals();
		expect(actual).toEqual(expected);
	});
});

it('joins an XMP packet that is split over extended JPEG segments', async () => {
	const splitOffset = xmpPacket.indexOf('D850');
	const segments = [xmpPacket.subarray(0, splitOffset), xmpPacket.subarray(splitOffset)].map(
		(part) => {
			const header = Buffer.from(
				'\xFF\xE1..http://ns.adobe.com/xmp/extension/'.padEnd(79, '\0'),
				'latin1',
			);
			header.writeUInt16BE(header.length + part.length - 2, 2);
			return Buffer.concat([header, part]);
		},
	);
	const jpeg = insertIntoJpeg(await createQuadrantImage().jpeg().toBuffer(), ...segments);
	expect(await readMetadata(jpeg)).toEqual(FORMAT_FIXTURE_METADATA);
});

describe('prefix reading', () => {
	const padding = Buffer.alloc(2_000_000);

	it('reads one prefix when the metadata is complete in it', async () => {
		const source = createMemorySource(
			Buffer.concat([readFixture('formats/exif.jpg'), padding]),
		);
		const readPrefix = vi.fn(source.readPrefix);
		await readPhotoMetadata({ ...source, readPrefix });
		expect(readPrefix.mock.calls).toEqual([[65_536]]);
	});

	it('reads on to EXIF behind many JPEG segments', async () => {
		const segment = Buffer.concat([Buffer.from('ffe5ffff', 'hex'), Buffer.alloc(0xfffd)]);
		const jpeg = insertIntoJpeg(readFixture('formats/exif.jpg'), ...Array(12).fill(segment));
		expect(await readMetadata(jpeg)).toEqual(FORMAT_FIXTURE_METADATA);
	});

	it('reads on to an EXIF item at the end of a HEIC file', async () => {
		const heic = readFixture('formats/exif.heic');
		const itemOffset = heic.indexOf('Exif\0\0MM') - 4;
		const offsetField = Buffer.alloc(4);
		offsetField.writeUInt32BE(itemOffset);
		const paddedHeic = Buffer.concat([
			heic.subarray(0, itemOffset),
			padding,
			heic.subarray(itemOffset),
		]);
		paddedHeic.writeUInt32BE(itemOffset + padding.length, heic.indexOf(offsetField));
		expect(await readMetadata(paddedHeic)).toEqual(FORMAT_FIXTURE_METADATA);
	});

	it('reads on to a chunk at the end of a PNG file', async () => {
		const png = appendPngChunk(
			appendPngChunk(plainPng, 'IDAT', padding),
			'eXIf',
			exifBlock.subarray(6),
		);
		expect(await readMetadata(png)).toEqual(FORMAT_FIXTURE_METADATA);
	});
});

describe('damaged input', () => {
	it.each(FORMAT_CASES.filter(({ name }) => name.endsWith('.jpg')))(
		'skips non-marker bytes before the segments of $name',
		async ({ bytes, expected }) => {
			expect(await readMetadata(insertIntoJpeg(bytes, Buffer.from('\0\0junk')))).toEqual(
				expected,
			);
		},
	);

	it('skips a chunk that does not inflate', async () => {
		const png = appendPngChunk(
			readFixture('formats/exif.png'),
			'zTXtXML:com.adobe.xmp\0\0',
			xmpPacket,
		);
		expect(await readMetadata(png)).toEqual(FORMAT_FIXTURE_METADATA);
	});

	it('stops inflating a chunk at the size limit', async () => {
		const data = deflateSync(Buffer.concat([Buffer.alloc(40_000_000, ' '), xmpPacket]));
		const png = appendPngChunk(plainPng, 'iTXtXML:com.adobe.xmp\0\x01\0\0\0', data);
		expect(await readMetadata(png)).toEqual(EMPTY_PHOTO_METADATA);
	});

	it.each(['', 'plain text', xmpPacket.toString()])(
		'recognizes no format in text %#',
		async (text) => {
			expect(await readPhotoMetadata(createMemorySource(Buffer.from(text)))).toEqual({
				metadata: EMPTY_PHOTO_METADATA,
				isFormatRecognized: false,
				pixelCount: 0,
			});
		},
	);
});

describe("the picker's tags", () => {
	const commonTags = {
		DateTime: '2026:01:01 00:00:00',
		DateTimeOriginal: '2022:08:14 18:42:10',
		GPSLatitudeRef: 'S',
		GPSLongitude: 138.6007,
		GPSLongitudeRef: 'E',
		Make: 'NIKON CORPORATION',
		Model: 'NIKON D850',
		FocalLength: 58,
		FNumber: 2.8,
		ExposureTime: 0.004,
	};
	const androidTags = { ...commonTags, GPSLatitude: -34.9285, ISOSpeedRatings: 400 };
	const iosTags = {
		...commonTags,
		GPSLatitude: 34.9285,
		ISOSpeedRatings: [400],
		OffsetTimeOriginal: '+09:30',
		LensModel: 'Voigtländer 58mm f/1.4',
	};

	async function readWithPickerTags(bytes: Buffer, pickerExif: Record<string, unknown>) {
		return (await readPhotoMetadata({ ...createMemorySource(bytes), pickerExif })).metadata;
	}

	it('reads the iOS shape', async () => {
		expect(await readWithPickerTags(plainPng, iosTags)).toEqual(FORMAT_FIXTURE_METADATA);
	});

	it('reads the Android shape', async () => {
		expect(await readWithPickerTags(plainPng, androidTags)).toEqual({
			...FORMAT_FIXTURE_METADATA,
			takenAtOffsetMinutes: null,
			lensModel: null,
		});
	});

	it('rejects redacted and zero values', async () => {
		const zeroTags = {
			GPSLatitude: 0,
			GPSLongitude: 0,
			FNumber: NaN,
			ISOSpeedRatings: 0,
			DateTimeOriginal: '0000:00:00 00:00:00',
		};
		expect(await readWithPickerTags(plainPng, zeroTags)).toEqual(EMPTY_PHOTO_METADATA);
	});

	it('fills only the fields that the bytes did not give', async () => {
		expect(
			await readWithPickerTags(readFixture('cases/spec-example.jpg'), iosTags),
		).toMatchObject({
			takenAt: '2024-06-02T10:14:05',
			takenAtOffsetMinutes: null,
			gpsLat: 43.263,
			cameraModel: 'Pixel 8',
			lensModel: 'Voigtländer 58mm f/1.4',
			iso: 400,
		});
	});
});
