import { describe, expect, it } from 'vitest';

import { selectMetadata } from './field-precedence';
import { createXmpLookup } from './xmp-properties';

function selectFrom(exifTags: Record<string, unknown>, xmpContent = '', iptcDateTime = '') {
	return selectMetadata({
		getExifTag: (name) => exifTags[name],
		getXmpProperty: createXmpLookup([
			Buffer.from(`<rdf:RDF><rdf:Description>${xmpContent}</rdf:Description></rdf:RDF>`),
		]),
		getPickerTag: () => undefined,
		iptcDateTime,
	});
}

function createElement(name: string, content: string) {
	return `<${name}>${content}</${name}>`;
}

describe('takenAt', () => {
	it.each([
		['2020:03:04 05:06:07', '2020-03-04T05:06:07', null],
		['2020/3/4 5:06:07', '2020-03-04T05:06:07', null],
		['2020.03.04  05.06.07', '2020-03-04T05:06:07', null],
		['2020: 3: 4  5: 6: 7', '2020-03-04T05:06:07', null],
		['2020:03:04:05:06:07', '2020-03-04T05:06:07', null],
		['2020-03-04_05-06-07', '2020-03-04T05:06:07', null],
		['2020-03-04T05:06:07.999Z', '2020-03-04T05:06:07', 0],
		['2020-03-04T05:06:07-00:00', '2020-03-04T05:06:07', 0],
		['2020-03-04T05:06-08:00', '2020-03-04T05:06:00', -480],
		['2020-03-04 05:06:07 +0545', '2020-03-04T05:06:07', 345],
		['2020-03-04T05:06:07+25:00', '2020-03-04T05:06:07', null],
		['20200304 050607-0330', '2020-03-04T05:06:07', -210],
		['2020-03-04', '2020-03-04T00:00:00', null],
		['2020-03-04-05:00', '2020-03-04T00:00:00', -300],
		['2020:02:29   :  :  ', '2020-02-29T00:00:00', null],
		['1970:01:01 09:30:00', '1970-01-01T09:30:00', null],
	])('parses %j', (text, takenAt, takenAtOffsetMinutes) => {
		expect(selectFrom({ DateTimeOriginal: [text] })).toMatchObject({
			takenAt,
			takenAtOffsetMinutes,
		});
	});

	it.each([
		'0000:00:00 00:00:00',
		'    :  :     :  :  ',
		'0001-01-01T00:00:00',
		'1970:01:01 00:00:00',
		'2021:02:29 10:00:00',
		'2020:03:04 25:00:00',
		'04/03/2020 05:06:07',
		'2020-03',
	])('rejects %j together with its offset', (text) => {
		expect(
			selectFrom({ DateTimeOriginal: [text], OffsetTimeOriginal: ['+01:00'] }),
		).toMatchObject({
			takenAt: null,
			takenAtOffsetMinutes: null,
		});
	});

	it.each([1, 2, 3, 4, 5, 6])(
		'takes date and offset from source %i when earlier ones are invalid',
		(firstValidRank) => {
			const createDate = (rank: number) =>
				`200${rank}-${rank < firstValidRank ? '00' : '01'}-01T12:00:00`;
			const metadata = selectFrom(
				{
					DateTimeOriginal: [createDate(1)],
					OffsetTimeOriginal: ['+01:00'],
					DateTimeDigitized: [createDate(5)],
					OffsetTimeDigitized: ['+05:00'],
				},
				createElement('xap:CreateDate', `${createDate(6)}+06:00`) +
					createElement('photoshop:DateCreated', `${createDate(3)}+03:00`) +
					createElement('exif:DateTimeOriginal', `${createDate(2)}+02:00`),
				`${createDate(4)}+04:00`,
			);
			expect(metadata.takenAt).toBe(`200${firstValidRank}-01-01T12:00:00`);
			expect(metadata.takenAtOffsetMinutes).toBe(firstValidRank * 60);
		},
	);
});

describe('GPS', () => {
	const parseRationals = (text: string) =>
		text.split(' ').map((part) => part.split('/').map(Number));

	it.each([
		['10/1 30/1 36/1', '20/1 0/1 0/1', -10.51, -20],
		['10/1 0/0 0/0', '20/1 305/10', -10, -20.5083333],
		['0/1 0/1 0/1', '180/1 0/1 0/1', 0, -180],
		['0/1 0/1 0/1', '0/1 0/1 0/1', null, null],
		['0/0 0/0 0/0', '20/1 0/1 0/1', null, null],
		['10/1 0/1 5/0', '20/1 0/1 0/1', null, null],
		['90/1 0/1 1/1', '20/1 0/1 0/1', null, null],
	])('converts %s S, %s W', (latitude, longitude, gpsLat, gpsLng) => {
		expect(
			selectFrom({
				GPSLatitude: parseRationals(latitude),
				GPSLatitudeRef: ['S'],
				GPSLongitude: parseRationals(longitude),
				GPSLongitudeRef: ['W'],
			}),
		).toMatchObject({ gpsLat, gpsLng });
	});

	it.each(['10,30.6S', '10,30,36s', '-10.51', '10/1 30/1 36/1 S'])(
		'takes the whole XMP pair with %j when the EXIF pair is incomplete',
		(text) => {
			const xmpContent =
				createElement('exif:GPSLatitude', text) +
				createElement('exif:GPSLongitude', '2,15E');
			expect(
				selectFrom(
					{
						GPSLatitude: [
							[5, 1],
							[0, 1],
						],
					},
					xmpContent,
				),
			).toMatchObject({ gpsLat: -10.51, gpsLng: 2.25 });
		},
	);
});

describe('text', () => {
	it.each([
		[['  Canon  ', 'bytes after NUL'], 'Canon'],
		['Canon\0\0', 'Canon'],
		[[undefined, 'bytes after NUL'], null],
		[['<faulty value>'], null],
		[['   '], null],
		[[67, 97], null],
	])('parses %j', (value, expected) => {
		expect(selectFrom({ Make: value }).cameraMake).toBe(expected);
	});

	it.each(['----', '0.0 mm f/0.0', '0mm F0', 'Unknown (254)', 'n/a', 'NONE'])(
		'skips the lens placeholder %j',
		(placeholder) => {
			expect(
				selectFrom({ LensModel: [placeholder] }, createElement('aux:Lens', '50mm'))
					.lensModel,
			).toBe('50mm');
		},
	);
});

it('rejects each invalid exposure value separately', () => {
	expect(
		selectFrom({
			FocalLength: [0, 1],
			FNumber: [28, 0],
			ExposureTime: [1, 8],
			ISOSpeedRatings: [0, 200],
		}),
	).toMatchObject({ focalLengthMm: null, fNumber: null, exposureSeconds: 0.125, iso: 200 });
});
