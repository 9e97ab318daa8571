import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PhotoMetadata } from '@/domain/photo';

const SCORED_FIELDS = [
	'takenAt',
	'takenAtOffsetMinutes',
	'gpsLat',
	'gpsLng',
	'cameraMake',
	'cameraModel',
	'lensModel',
] as const;
const NUMERIC_TOLERANCE = 1e-5;

type ScoredField = (typeof SCORED_FIELDS)[number];
export type ScoredMetadata = Pick<PhotoMetadata, ScoredField>;

export interface CorpusPhoto {
	readonly filePath: string;
	readonly expected: ScoredMetadata;
}

/** A corpus is a directory of photos with an `expected.json` that is keyed by file name. */
export function listCorpusPhotos(corpusDirectory: string): CorpusPhoto[] {
	const expectedByFileName: Record<string, ScoredMetadata> = JSON.parse(
		readFileSync(join(corpusDirectory, 'expected.json'), 'utf8'),
	);
	return Object.entries(expectedByFileName).map(([fileName, expected]) => ({
		filePath: join(corpusDirectory, fileName),
		expected,
	}));
}

export function findMismatchedFields(
	actual: ScoredMetadata,
	expected: ScoredMetadata,
): ScoredField[] {
	return SCORED_FIELDS.filter((field) => {
		const [actualValue, expectedValue] = [actual[field], expected[field]];
		return typeof actualValue === 'number' && typeof expectedValue === 'number'
			? !(Math.abs(actualValue - expectedValue) <= NUMERIC_TOLERANCE)
			: actualValue !== expectedValue;
	});
}
