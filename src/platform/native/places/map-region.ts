import type { Region } from 'react-native-maps';

import {
	clampMapLatitude,
	isSingleLocation,
	wrapLongitude,
	type MapBounds,
} from '@/domain/map-pin';

/** Leaves room for the pins at the edges. */
const PADDING_FACTOR = 1.4;
/** About 1 km. */
const SINGLE_LOCATION_SPAN_DEGREES = 0.01;
/** On Android, the two edges of a 360-degree region are the same meridian. */
const MAX_LONGITUDE_DELTA = 359;

export function convertBoundsToRegion(bounds: MapBounds): Region {
	const { south, west, north, east } = bounds;
	const minSpan = isSingleLocation(bounds) ? SINGLE_LOCATION_SPAN_DEGREES : 0;
	const padSpan = (span: number): number => Math.max(span * PADDING_FACTOR, minSpan);
	const centreLatitude = clampMapLatitude((south + north) / 2);
	const paddedSouth = clampMapLatitude(centreLatitude - padSpan(north - south) / 2);
	const paddedNorth = clampMapLatitude(centreLatitude + padSpan(north - south) / 2);
	return {
		latitude: (paddedSouth + paddedNorth) / 2,
		// MapKit throws on a centre outside -180..180.
		longitude: wrapLongitude((west + east) / 2),
		latitudeDelta: paddedNorth - paddedSouth,
		longitudeDelta: Math.min(padSpan(east - west), MAX_LONGITUDE_DELTA),
	};
}

export function convertRegionToBounds(region: Region): MapBounds {
	const { latitude, longitude, latitudeDelta } = region;
	// Google Maps reports a negative delta for a region that crosses the antimeridian.
	const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
	return {
		south: latitude - latitudeDelta / 2,
		west: longitude - longitudeDelta / 2,
		north: latitude + latitudeDelta / 2,
		east: longitude + longitudeDelta / 2,
	};
}
