import { basename } from 'node:path';

import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { z } from 'zod';

import { listCorpusPhotos } from '@dev/photos/photo-corpus';
import {
	createMemorySource,
	FORMAT_FIXTURES,
	getFixturePath,
	readFixture,
} from '@dev/photos/photo-fixtures';

import { readPhotoMetadata } from './photo-metadata-reader';

const FIXTURES = [
	...FORMAT_FIXTURES,
	...listCorpusPhotos(getFixturePath('cases')).map(
		({ filePath }) => `cases/${basename(filePath)}`,
	),
];
const PARAMETERS = { seed: 20_240_602, numRuns: 150 };

const textSchema = z
	.string()
	.regex(/^[^\0]{1,256}$/)
	.nullable();
const positiveSchema = z.number().positive().nullable();
const metadataSchema = z
	.strictObject({
		takenAt: z.iso
			.datetime({ local: true, precision: 0 })
			.regex(/^(18|19|2[012])/)
			.nullable(),
		takenAtOffsetMinutes: z.int().min(-840).max(840).nullable(),
		gpsLat: z.number().min(-90).max(90).nullable(),
		gpsLng: z.number().min(-180).max(180).nullable(),
		cameraMake: textSchema,
		cameraModel: textSchema,
		lensModel: textSchema,
		focalLengthMm: positiveSchema,
		fNumber: positiveSchema,
		exposureSeconds: positiveSchema,
		iso: z.int().positive().nullable(),
	})
	.refine(({ gpsLat, gpsLng }) => (gpsLat === null) === (gpsLng === null))
	.refine(({ gpsLat, gpsLng }) => gpsLat !== 0 || gpsLng !== 0)
	.refine(
		({ takenAt, takenAtOffsetMinutes }) => takenAt !== null || takenAtOffsetMinutes === null,
	);

// ExifReader warns about each unsupported box field that a corrupted byte produces.
vi.spyOn(console, 'warn').mockReturnValue();

it.each(FIXTURES)('gives the true value or null for each field of a truncated %s', async (name) => {
	const bytes = readFixture(name);
	const { metadata: intactMetadata } = await readPhotoMetadata(createMemorySource(bytes));
	await fc.assert(
		fc.asyncProperty(fc.nat(bytes.length), async (length) => {
			const { metadata } = await readPhotoMetadata(
				createMemorySource(bytes.subarray(0, length)),
			);
			const presentEntries = Object.entries(metadata).filter(([, value]) => value !== null);
			expect(intactMetadata).toMatchObject({
				...Object.fromEntries(presentEntries),
				// IPTC stores the time after the date, so a truncated file can keep only the date.
				takenAt:
					intactMetadata.takenAt &&
					expect.stringContaining(metadata.takenAt?.replace('00:00:00', '') ?? ''),
			});
		}),
		PARAMETERS,
	);
});

it.each(FIXTURES)('gives only valid values for a corrupted %s', async (name) => {
	const bytes = readFixture(name);
	const mutation = fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255));
	await fc.assert(
		fc.asyncProperty(
			fc.array(mutation, { minLength: 1, maxLength: 30, size: 'max' }),
			async (mutations) => {
				const corruptedBytes = Uint8Array.from(bytes);
				for (const [index, value] of mutations) corruptedBytes[index] = value;
				const { metadata } = await readPhotoMetadata(createMemorySource(corruptedBytes));
				expect(metadataSchema.safeParse(metadata).error).toBeUndefined();
			},
		),
		PARAMETERS,
	);
});
