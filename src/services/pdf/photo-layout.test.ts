import fc from 'fast-check';
import { expect, it } from 'vitest';

import { arrangePhotos, PHOTO_GAP } from './photo-layout';

const LANDSCAPE = { width: 2048, height: 1536 };
const PORTRAIT = { width: 1536, height: 2048 };
const PANORAMA = { width: 2048, height: 400 };

it.each([
	['no photo', [], []],
	['two landscapes', [LANDSCAPE, LANDSCAPE], [2]],
	['two panoramas', [PANORAMA, PANORAMA], [1, 1]],
	['three landscapes', [LANDSCAPE, LANDSCAPE, LANDSCAPE], [1, 2]],
	['three portraits', [PORTRAIT, PORTRAIT, PORTRAIT], [3]],
	['four mixed photos', [PORTRAIT, LANDSCAPE, LANDSCAPE, PORTRAIT], [2, 2]],
])('arranges %s without cropping', (_, photos, expectedRowLengths) => {
	const rows = arrangePhotos(photos);
	expect(rows.map((row) => row.length)).toEqual(expectedRowLengths);
	for (const { photo, width, height } of rows.flat()) {
		expect(width / height).toBeCloseTo(photo.width / photo.height);
	}
});

it('keeps photos of any size in order, inside the column and on one page', () => {
	const edge = fc.integer({ min: 1, max: 2048 });
	const photoLists = fc.array(fc.record({ width: edge, height: edge }), {
		minLength: 1,
		maxLength: 4,
	});
	fc.assert(
		fc.property(photoLists, (photos) => {
			const rows = arrangePhotos(photos);
			expect(rows.flat().map(({ photo }) => photo)).toEqual(photos);
			expect(rows.flat().every(({ width }) => width > 0)).toBe(true);
			expect(rows.reduce((sum, [frame]) => sum + frame.height, 0)).toBeLessThan(0.851);
			for (const row of rows) {
				expect(
					row.reduce((sum, { width }) => sum + width + PHOTO_GAP, -PHOTO_GAP),
				).toBeLessThan(1.001);
			}
		}),
		{ seed: 1, examples: [[Array(4).fill({ width: 1, height: 2048 })]] },
	);
});
