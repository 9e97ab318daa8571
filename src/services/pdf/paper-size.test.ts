import { expect, it } from 'vitest';

import { selectPaperSize } from './paper-size';

it.each([
	['US', 'US Letter'],
	['MX', 'US Letter'],
	['GB', 'A4'],
	['JP', 'A4'],
	[null, 'A4'],
])('selects for the region %s the paper %s', (regionCode, expectedName) => {
	expect(selectPaperSize(regionCode).name).toBe(expectedName);
});
