import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
	findEnclosingBounds,
	isSingleLocation,
	mergeMapPins,
	mergePinsAcrossAntimeridian,
} from '@/domain/map-pin';
import { createPinGrid, WORLD_PIN_GRID } from '@/domain/pin-grid';
import { generateJournal } from '@dev/sample-data/journal-generator';
import { addTestEvent, collectPages, openTestJournal } from '@dev/testing/test-journal';

import { countEventsWithoutCoordinates, listMapPins, listPinnedEventPage } from './map-pin-service';
import { softDeleteEvent, updateEvent } from '../events/event-service';

const BILBAO = { latitude: 43.26301234567891, longitude: -2.935 };

async function listWorldPins(positions: [latitude: number, longitude: number][]) {
	const journal = await openTestJournal();
	for (const [latitude, longitude] of positions)
		await addTestEvent(journal, { coordinates: { latitude, longitude } });
	return listMapPins(journal, WORLD_PIN_GRID);
}

it('omits soft-deleted events from the pins, their lists and the count', async () => {
	const journal = await openTestJournal();
	await addTestEvent(journal, { title: 'River walk', placeName: 'Bilbao', coordinates: BILBAO });
	await addTestEvent(journal, { placeName: 'Name only' });
	await softDeleteEvent(journal, await addTestEvent(journal, { coordinates: BILBAO }));
	await softDeleteEvent(journal, await addTestEvent(journal));

	const pins = await listMapPins(journal, WORLD_PIN_GRID);

	expect(pins).toMatchObject([{ coordinates: BILBAO, eventCount: 1, title: 'River walk' }]);
	expect((await listPinnedEventPage(journal, pins[0].bounds, null)).items).toMatchObject([
		{ title: 'River walk', placeName: 'Bilbao' },
	]);
	expect(await countEventsWithoutCoordinates(journal)).toBe(1);
});

it('pages through the events at identical coordinates, newest first', async () => {
	const journal = await openTestJournal();
	const expectedIds = [];
	for (let year = 1980; year < 2025; year++) {
		const occurredAt = `${year}-01-01T00:00:00`;
		expectedIds.unshift(await addTestEvent(journal, { occurredAt, coordinates: BILBAO }));
	}
	const [pin] = await listMapPins(journal, WORLD_PIN_GRID);

	const actualEvents = await collectPages((cursor) =>
		listPinnedEventPage(journal, pin.bounds, cursor),
	);

	expect(pin).toMatchObject({ eventCount: 45, title: null });
	expect(actualEvents.map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
	['the prime meridian', [-9, 19, 135], -9, 135],
	['the antimeridian', [178, -172], 178, 188],
	['the Pacific', [-122, 139, -158, 151], 139, 238],
	['one position', [-3], -3, -3],
])('fits the narrowest bounds across %s', async (_caseName, longitudes, west, east) => {
	const pins = await listWorldPins(longitudes.map((longitude) => [10, longitude]));

	expect(findEnclosingBounds(pins)).toEqual({ south: 10, north: 10, west, east });
});

it('weights the position of a cluster by event count', async () => {
	const pins = await listWorldPins([
		[0, 0],
		[0, 0],
		[0, 0],
		[40, 80],
	]);

	expect(mergeMapPins(pins)).toEqual({
		coordinates: { latitude: 10, longitude: 20 },
		bounds: { south: 0, west: 0, north: 40, east: 80 },
		eventCount: 4,
		title: null,
	});
});

it('merges only close pins across the antimeridian', async () => {
	const pins = await listWorldPins([
		[-19, 178],
		[-15, 178],
		[-14, -173],
		[60, -175],
	]);

	expect(mergePinsAcrossAntimeridian(pins, 5)).toBe(pins);
	expect(mergePinsAcrossAntimeridian(pins, 20)).toMatchObject([
		{
			eventCount: 3,
			coordinates: { latitude: -16, longitude: -179 },
			bounds: { west: 178, east: 187 },
		},
		{ eventCount: 1 },
	]);
});

it('lists the events of a pin that crosses the antimeridian', async () => {
	const journal = await openTestJournal();
	for (const longitude of [-179.99987, 179.99993])
		await addTestEvent(journal, { coordinates: { latitude: -16.8, longitude } });
	const pin = mergeMapPins(await listMapPins(journal, WORLD_PIN_GRID));

	expect(isSingleLocation(pin.bounds)).toBe(true);
	expect((await listPinnedEventPage(journal, pin.bounds, null)).items).toHaveLength(2);
});

it.each([
	[43, 43.0005, true],
	[43, 43.002, false],
	[86, 90, true],
])('classifies latitudes %d and %d as a single location: %s', (south, north, expected) => {
	expect(isSingleLocation({ south, north, west: 0, east: 0 })).toBe(expected);
});

it('loads a visible event at any zoom level and in any copy of the world', async () => {
	const journal = await openTestJournal();
	const eventId = await addTestEvent(journal);
	const generateDegrees = (limit: number) =>
		fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
	const viewports = fc.record({
		latitude: generateDegrees(90),
		longitude: generateDegrees(180),
		zoom: fc.integer({ min: 0, max: 21 }),
		offsetPercent: fc.integer({ min: 0, max: 100 }),
		worldIndex: fc.integer({ min: -2, max: 2 }),
	});

	await fc.assert(
		fc.asyncProperty(viewports, async ({ zoom, offsetPercent, worldIndex, ...coordinates }) => {
			await updateEvent(journal, eventId, { coordinates });
			const span = 500 / 2 ** zoom;
			const offset = (span * offsetPercent) / 100;
			const west = coordinates.longitude + 360 * worldIndex - offset;
			const south = Math.max(-85, Math.min(85, coordinates.latitude) - offset);
			const north = Math.min(85, south + span);

			const grid = createPinGrid({ south, west, north, east: west + span });

			expect(await listMapPins(journal, grid)).toMatchObject([
				{ coordinates, eventCount: 1 },
			]);
		}),
		{ seed: 1, numRuns: 150 },
	);
});

it('limits the pin count of a dense area without omitting an event', async () => {
	const journal = await openTestJournal();
	await generateJournal(journal, { eventCount: 2000, seed: 1 });

	const pins = await listMapPins(journal, WORLD_PIN_GRID);

	expect(pins.length).toBeLessThan(20);
	expect(mergeMapPins(pins).eventCount + (await countEventsWithoutCoordinates(journal))).toBe(
		2000,
	);
});
