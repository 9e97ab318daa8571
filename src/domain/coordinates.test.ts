import { expect, it } from 'vitest';

import { formatCoordinates } from './coordinates';

it.each([
	[43.263, -2.935, '43.2630° N, 2.9350° W'],
	[-33.85678, 151.21528, '33.8568° S, 151.2153° E'],
	[90, -180, '90.0000° N, 180.0000° W'],
	[-0.00001, -0.00004, '0.0000° N, 0.0000° E'],
])('formats %d, %d as %s', (latitude, longitude, expectedText) => {
	expect(formatCoordinates({ latitude, longitude })).toBe(expectedText);
});
