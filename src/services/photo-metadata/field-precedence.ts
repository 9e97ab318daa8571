import type { PhotoMetadata } from '@/domain/photo';

import { parseCaptureTime, type CaptureTime } from './date-parser';
import { parseGpsPosition } from './gps-parser';
import {
	findFirstValid,
	parseIsoSpeed,
	parseLensModel,
	parsePositiveNumber,
	parseText,
} from './value-parsers';
import type { XmpLookup } from './xmp-properties';

type TagLookup = (name: string) => unknown;

/** Each lookup returns a raw value, which has not been validated. */
export interface TagSources {
	readonly getExifTag: TagLookup;
	readonly getXmpProperty: XmpLookup;
	readonly getPickerTag: TagLookup;
	readonly iptcDateTime: string;
}

const MAX_FOCAL_LENGTH_MM = 100_000;
const MAX_F_NUMBER = 1000;
const MAX_EXPOSURE_SECONDS = 86_400;

function selectCaptureTime(sources: TagSources): CaptureTime | null {
	const { getExifTag, getXmpProperty, getPickerTag, iptcDateTime } = sources;
	return (
		parseCaptureTime(getExifTag('DateTimeOriginal'), getExifTag('OffsetTimeOriginal')) ??
		parseCaptureTime(getXmpProperty('exif', 'DateTimeOriginal')) ??
		parseCaptureTime(getXmpProperty('photoshop', 'DateCreated')) ??
		parseCaptureTime(iptcDateTime) ??
		parseCaptureTime(getExifTag('DateTimeDigitized'), getExifTag('OffsetTimeDigitized')) ??
		parseCaptureTime(getXmpProperty('xmp', 'CreateDate')) ??
		parseCaptureTime(getPickerTag('DateTimeOriginal'), getPickerTag('OffsetTimeOriginal')) ??
		parseCaptureTime(getPickerTag('DateTimeDigitized'), getPickerTag('OffsetTimeDigitized'))
	);
}

/** Each field takes its first valid source, independently of the other fields. */
export function selectMetadata(sources: TagSources): PhotoMetadata {
	const { getExifTag, getXmpProperty, getPickerTag } = sources;
	const listLookups = (xmpPrefix: 'exif' | 'tiff'): TagLookup[] => [
		getExifTag,
		(name) => getXmpProperty(xmpPrefix, name),
		getPickerTag,
	];
	const selectText = (name: string): string | null =>
		findFirstValid(listLookups('tiff'), (getTag) => parseText(getTag(name)));
	const selectNumber = (name: string, maxValue: number): number | null =>
		findFirstValid(listLookups('exif'), (getTag) =>
			parsePositiveNumber(getTag(name), maxValue),
		);
	return {
		takenAt: null,
		takenAtOffsetMinutes: null,
		...selectCaptureTime(sources),
		gpsLat: null,
		gpsLng: null,
		...findFirstValid(listLookups('exif'), parseGpsPosition),
		cameraMake: selectText('Make'),
		cameraModel: selectText('Model'),
		lensModel:
			parseLensModel(getExifTag('LensModel')) ??
			parseLensModel(getXmpProperty('exifEX', 'LensModel')) ??
			parseLensModel(getXmpProperty('aux', 'Lens')) ??
			parseLensModel(getPickerTag('LensModel')),
		focalLengthMm: selectNumber('FocalLength', MAX_FOCAL_LENGTH_MM),
		fNumber: selectNumber('FNumber', MAX_F_NUMBER),
		exposureSeconds: selectNumber('ExposureTime', MAX_EXPOSURE_SECONDS),
		iso:
			parseIsoSpeed(getExifTag('ISOSpeedRatings')) ??
			parseIsoSpeed(getXmpProperty('exif', 'ISOSpeedRatings')) ??
			parseIsoSpeed(getXmpProperty('exifEX', 'PhotographicSensitivity')) ??
			parseIsoSpeed(getPickerTag('ISOSpeedRatings')),
	};
}
