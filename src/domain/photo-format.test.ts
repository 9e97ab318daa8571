import { expect, it } from 'vitest';

import { EMPTY_PHOTO_METADATA } from './photo';
import { formatCameraName, formatExposure, formatUtcOffset } from './photo-format';

it.each([
	['Canon', 'Canon EOS R5', 'Canon EOS R5'],
	['NIKON CORPORATION', 'NIKON D850', 'Nikon D850'],
	['Google', 'Pixel 8', 'Google Pixel 8'],
	['samsung', 'SM-G991U1', 'Samsung SM-G991U1'],
	['OnePlus', 'ONEPLUS A6003', 'OnePlus A6003'],
	['DJI', 'FC7203', 'DJI FC7203'],
	['LG Electronics', 'LG-D855', 'LG-D855'],
	['OLYMPUS OPTICAL CO.,LTD', 'C750UZ', 'Olympus C750UZ'],
	['EASTMAN KODAK COMPANY', 'KODAK C663', 'Kodak C663'],
	['LEICA CAMERA AG', 'LEICA Q2', 'Leica Q2'],
	['Jolla', 'Jolla', 'Jolla'],
	['SONY', null, 'Sony'],
	[null, 'E775', 'E775'],
	[null, null, null],
])('names the camera %j, %j as %j', (cameraMake, cameraModel, expected) => {
	expect(formatCameraName({ cameraMake, cameraModel })).toBe(expected);
});

it.each([
	[0, 'UTC+00:00'],
	[120, 'UTC+02:00'],
	[-210, 'UTC-03:30'],
])('formats the offset %i as %s', (offsetMinutes, expected) => {
	expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});

it.each([
	[
		{ focalLengthMm: 6.9, fNumber: 1.68, exposureSeconds: 0.001176, iso: 42 },
		'6.9 mm · ƒ/1.7 · 1/850 s · ISO 42',
	],
	[{ fNumber: 8, exposureSeconds: 0.4 }, 'ƒ/8 · 0.4 s'],
	[{ exposureSeconds: 30 }, '30 s'],
	[{}, null],
])('formats the exposure %j', (fields, expected) => {
	expect(formatExposure({ ...EMPTY_PHOTO_METADATA, ...fields })).toBe(expected);
});
