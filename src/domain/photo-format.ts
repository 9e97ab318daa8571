import { padTwoDigits } from './calendar-date';
import type { PhotoMetadata } from './photo';

const COMPANY_SUFFIX_PATTERN =
	/[\s,]+(?:ab|ag|camera|co|company|computer|corp|corporation|digital|elec|electric|electronics|global|gmbh|imaging|inc|ltd|mobility|optical|systems|techwin)\b.*$/i;
const WORD_PATTERN = /[A-Za-z]+/g;
/** Words up to this length are taken to be acronyms, such as DJI and LG. */
const MAX_ACRONYM_LENGTH = 3;
/** Cameras display longer exposures as decimals and shorter ones as fractions. */
const MAX_FRACTIONAL_EXPOSURE_SECONDS = 0.25;

function normalizeWordCase(word: string): string {
	if (word !== word.toUpperCase() && word !== word.toLowerCase()) return word;
	return word.length <= MAX_ACRONYM_LENGTH
		? word.toUpperCase()
		: word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

/** Names the brand once: "NIKON CORPORATION" and "NIKON D850" give "Nikon D850". */
export function formatCameraName({
	cameraMake,
	cameraModel,
}: Pick<PhotoMetadata, 'cameraMake' | 'cameraModel'>): string | null {
	if (cameraMake === null) return cameraModel;
	const brand = cameraMake
		.replace(COMPANY_SUFFIX_PATTERN, '')
		.replace(WORD_PATTERN, normalizeWordCase);
	if (cameraModel === null) return brand;
	const brandWords = new Map(
		brand.match(WORD_PATTERN)?.map((word) => [word.toLowerCase(), word]),
	);
	const findBrandWord = (word: string): string | undefined => brandWords.get(word.toLowerCase());
	return cameraModel.match(WORD_PATTERN)?.some(findBrandWord)
		? cameraModel.replace(WORD_PATTERN, (word) => findBrandWord(word) ?? word)
		: `${brand} ${cameraModel}`;
}

export function formatUtcOffset(offsetMinutes: number): string {
	const magnitude = Math.abs(offsetMinutes);
	const digits = [Math.floor(magnitude / 60), magnitude % 60].map(padTwoDigits).join(':');
	return `UTC${offsetMinutes < 0 ? '-' : '+'}${digits}`;
}

function roundToTenth(value: number): number {
	return Math.round(value * 10) / 10;
}

function formatExposureTime(seconds: number): string {
	return seconds <= MAX_FRACTIONAL_EXPOSURE_SECONDS
		? `1/${Math.round(1 / seconds)} s`
		: `${roundToTenth(seconds)} s`;
}

/** For example "6.9 mm · ƒ/1.7 · 1/850 s · ISO 42". Absent values are omitted. */
export function formatExposure(metadata: PhotoMetadata): string | null {
	const { focalLengthMm, fNumber, exposureSeconds, iso } = metadata;
	const parts = [
		focalLengthMm && `${roundToTenth(focalLengthMm)} mm`,
		fNumber && `ƒ/${roundToTenth(fNumber)}`,
		exposureSeconds && formatExposureTime(exposureSeconds),
		iso && `ISO ${iso}`,
	];
	return parts.filter(Boolean).join(' · ') || null;
}

export function formatPhotoPosition(photoIndex: number, photoCount: number): string {
	return `Photo ${photoIndex + 1} of ${photoCount}`;
}
