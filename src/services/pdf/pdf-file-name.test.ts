import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createPdfFileName } from './pdf-file-name';

it.each([
	['Trips', 'Trips.pdf'],
	['Mom’s 70th (Łódź)', 'Mom’s 70th (Łódź).pdf'],
	['京都の桜', '京都の桜.pdf'],
	['दिल्ली', 'दिल्ली.pdf'],
	['../../photos/a', 'photos a.pdf'],
	['a\\b:c*d?"e"<f>|g#h%20[i]', 'a b c d e f g h 20 i.pdf'],
	['invoice\u202Efdp.exe', 'invoice fdp.exe.pdf'],
	['We ❤️ Rome...', 'We Rome.pdf'],
	['🎉', 'Daymark.pdf'],
	['..', 'Daymark.pdf'],
	['Con', 'Con_.pdf'],
	['𠮷'.repeat(120), `${'𠮷'.repeat(60)}.pdf`],
])('maps the title %s to %s', (title, expectedName) => {
	expect(createPdfFileName(title)).toBe(expectedName);
});

it('returns one visible path segment of at most 255 bytes for any title', () => {
	fc.assert(
		fc.property(fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }), (title) => {
			const fileName = createPdfFileName(title);
			expect(fileName).toMatch(/^[^./\\ ][^/\\]*\.pdf$/);
			expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
		}),
		{ seed: 1 },
	);
});
