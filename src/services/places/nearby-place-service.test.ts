import { expect, it } from 'vitest';

import { addTestEvent, openTestJournal } from '@dev/testing/test-journal';

import { findNearbyPlaceName } from './nearby-place-service';
import { softDeleteEvent } from '../events/event-service';

const BILBAO = { latitude: 43.263, longitude: -2.935 };

it.each([
	['195 m north', BILBAO, { latitude: 43.264754, longitude: -2.935 }, 'Saved'],
	['205 m north', BILBAO, { latitude: 43.264844, longitude: -2.935 }, null],
	['195 m east', BILBAO, { latitude: 43.263, longitude: -2.932592 }, 'Saved'],
	['205 m east', BILBAO, { latitude: 43.263, longitude: -2.932468 }, null],
	['150 m north and 150 m east', BILBAO, { latitude: 43.264349, longitude: -2.933148 }, null],
	[
		'106 m across the antimeridian',
		{ latitude: -16.8, longitude: 179.9995 },
		{ latitude: -16.8, longitude: -179.9995 },
		'Saved',
	],
	['at the pole', { latitude: -90, longitude: 0 }, { latitude: -90, longitude: 139 }, 'Saved'],
])('applies the 200 m radius to a position %s', async (_name, coordinates, position, expected) => {
	const journal = await openTestJournal();
	await addTestEvent(journal, { placeName: 'Saved', coordinates });

	expect(await findNearbyPlaceName(journal, position)).toBe(expected);
});

it('returns the nearest name, ignoring unnamed and soft-deleted events', async () => {
	const journal = await openTestJournal();
	await addTestEvent(journal, { coordinates: BILBAO });
	await addTestEvent(journal, { placeName: 'Far', coordinates: { ...BILBAO, latitude: 43.262 } });
	await addTestEvent(journal, {
		placeName: 'Near',
		coordinates: { ...BILBAO, latitude: 43.2635 },
	});
	const deletedId = await addTestEvent(journal, { placeName: 'Deleted', coordinates: BILBAO });
	await softDeleteEvent(journal, deletedId);

	expect(await findNearbyPlaceName(journal, BILBAO)).toBe('Near');
});
