import { expect, it } from 'vitest';

import { convertBoundsToRegion, convertRegionToBounds } from './map-region';

it.each([
	['across the antimeridian', [-20, 178, -10, 188], [-15, -177, 14, 14]],
	['of a single location', [43, -3, 43, -3], [43, -3, 0.01, 0.01]],
	['of the whole world', [-90, -170, 90, 170], [0, 0, 170, 359]],
	['at a pole', [90, 0, 90, 0], [84.9975, 0, 0.005, 0.01]],
])(
	'converts bounds %s to a valid region',
	(_caseName, [south, west, north, east], expectedValues) => {
		const { latitude, longitude, latitudeDelta, longitudeDelta } = convertBoundsToRegion({
			south,
			west,
			north,
			east,
		});

		expect([latitude, longitude, latitudeDelta, longitudeDelta]).toEqual(
			expectedValues.map((value) => expect.closeTo(value, 6)),
		);
	},
);

it.each([20, -340])('reads a longitudeDelta of %d across the antimeridian', (longitudeDelta) => {
	const region = { latitude: 0, longitude: 175, latitudeDelta: 10, longitudeDelta };

	expect(convertRegionToBounds(region)).toEqual({ south: -5, west: 165, north: 5, east: 185 });
});
