import { dequal } from 'dequal';

import type { WallClockDateTime } from './calendar-date';
import { isSupportedDate } from './calendar-month';
import type { Coordinates, EventValues } from './event';
import type { PhotoMetadata } from './photo';

export interface PhotoOffer {
	readonly occurredAt: WallClockDateTime | null;
	readonly coordinates: Coordinates | null;
}

type EventPlace = Pick<EventValues, 'placeName' | 'coordinates'>;

export function getPhotoCoordinates({ gpsLat, gpsLng }: PhotoMetadata): Coordinates | null {
	return gpsLat === null || gpsLng === null ? null : { latitude: gpsLat, longitude: gpsLng };
}

/**
 * Takes the date from the first photo that has one, and likewise the place. Omits a value that the
 * event already has, and returns `null` when none remains.
 */
export function createPhotoOffer(
	photos: readonly PhotoMetadata[],
	current: Partial<Pick<EventValues, 'occurredAt' | 'coordinates'>> = {},
): PhotoOffer | null {
	const occurredAt = photos.find(({ takenAt }) => takenAt && isSupportedDate(takenAt))?.takenAt;
	const coordinates = photos.map(getPhotoCoordinates).find(Boolean);
	const offer = {
		occurredAt: occurredAt && occurredAt !== current.occurredAt ? occurredAt : null,
		coordinates: coordinates && !dequal(coordinates, current.coordinates) ? coordinates : null,
	};
	return offer.occurredAt || offer.coordinates ? offer : null;
}

/** A name that belongs to other coordinates is dropped; a name without coordinates is kept. */
export function selectOfferedPlaceName(current: EventPlace, nearbyName: string | null): string {
	return nearbyName ?? (current.coordinates ? '' : current.placeName);
}
