import { expect, it } from 'vitest';

import { EMPTY_PHOTO_METADATA } from './photo';
import { createPhotoOffer, selectOfferedPlaceName } from './photo-offer';

const occurredAt = '2024-06-02T10:14:05';
const coordinates = { latitude: 0, longitude: -78.45 };
const photos = [
	{},
	{ takenAt: '1890-01-01T00:00:00' },
	{ takenAt: occurredAt },
	{ takenAt: '2025-01-01T00:00:00', gpsLat: 0, gpsLng: -78.45 },
	{ gpsLat: 1, gpsLng: 2 },
].map((fields) => ({ ...EMPTY_PHOTO_METADATA, ...fields }));

it('takes the first supported date and the first position from different photos', () => {
	expect(createPhotoOffer(photos)).toEqual({ occurredAt, coordinates });
});

it('omits the values that the event already has', () => {
	expect(createPhotoOffer(photos, { occurredAt })).toEqual({ occurredAt: null, coordinates });
	expect(createPhotoOffer(photos, { occurredAt, coordinates })).toBeNull();
});

it('returns null when no photo has a usable value', () => {
	expect(createPhotoOffer(photos.slice(0, 2))).toBeNull();
});

it.each([
	[{ placeName: 'Paris', coordinates }, 'Bilbao', 'Bilbao'],
	[{ placeName: 'Paris', coordinates }, null, ''],
	[{ placeName: 'The museum', coordinates: null }, null, 'The museum'],
])('names the offered place for %j near %j', (current, nearbyName, expected) => {
	expect(selectOfferedPlaceName(current, nearbyName)).toBe(expected);
});
