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

type TagLookup = (name: string) => unknown;

/** Each lookup returns a raw value, which has not been validated. */
interface TagSources {
	readonly getExifTag: TagLookup;
	readonly getXmpProperty: TagLookup;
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
		parseCaptureTime(getXmpProperty('DateTimeOriginal')) ??
		parseCaptureTime(getXmpProperty('DateCreated')) ??
		parseCaptureTime(iptcDateTime) ??
		parseCaptureTime(getExifTag('DateTimeDigitized'), getExifTag('OffsetTimeDigitized')) ??
		parseCaptureTime(getXmpProperty('CreateDate')) ??
		parseCaptureTime(getPickerTag('DateTimeOriginal'), getPickerTag('OffsetTimeOriginal')) ??
		parseCaptureTime(getPickerTag('DateTimeDigitized'), getPickerTag('OffsetTimeDigitized'))
	);
}

/** Each field takes its first valid source, independently of the other fields. */
export function selectMetadata(sources: TagSources): PhotoMetadata {
	const lookups = [sources.getExifTag, sources.getXmpProperty, sources.getPickerTag];
	const captureTime = selectCaptureTime(sources);
	const position = findFirstValid(lookups, parseGpsPosition);
	return {
		takenAt: captureTime?.takenAt ?? null,
		takenAtOffsetMinutes: captureTime?.takenAtOffsetMinutes ?? null,
		gpsLat: position?.gpsLat ?? null,
		gpsLng: position?.gpsLng ?? null,
		cameraMake: findFirstValid(lookups, (getTag) => parseText(getTag('Make'))),
		cameraModel: findFirstValid(lookups, (getTag) => parseText(getTag('Model'))),
		lensModel: findFirstValid(
			lookups,
			(getTag) => parseLensModel(getTag('LensModel')) ?? parseLensModel(getTag('Lens')),
		),
		focalLengthMm: findFirstValid(lookups, (getTag) =>
			parsePositiveNumber(getTag('FocalLength'), MAX_FOCAL_LENGTH_MM),
		),
		fNumber: findFirstValid(lookups, (getTag) =>
			parsePositiveNumber(getTag('FNumber'), MAX_F_NUMBER),
		),
		exposureSeconds: findFirstValid(lookups, (getTag) =>
			parsePositiveNumber(getTag('ExposureTime'), MAX_EXPOSURE_SECONDS),
		),
		iso: findFirstValid(
			lookups,
			(getTag) =>
				parseIsoSpeed(getTag('ISOSpeedRatings')) ??
				parseIsoSpeed(getTag('PhotographicSensitivity')),
		),
	};
}
