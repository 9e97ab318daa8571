import type { Coordinates } from './event';

/**
 * Decimal degrees, with `west <= east`. Bounds that cross the antimeridian have one longitude
 * outside -180..180.
 */
export interface MapBounds {
	readonly south: number;
	readonly west: number;
	readonly north: number;
	readonly east: number;
}

/** One event, or a cluster of events. */
export interface MapPin {
	/** The mean position of the events. */
	readonly coordinates: Coordinates;
	/** The smallest bounds that contain the events. They never cross the antimeridian. */
	readonly bounds: MapBounds;
	readonly eventCount: number;
	/** `null` for a cluster. */
	readonly title: string | null;
}

/** The Web Mercator projection draws every higher latitude at this one. */
const MAX_MAP_LATITUDE = 85;
/** About 100 m. A smaller span needs a zoom level that not every map offers. */
const MIN_SEPARABLE_DEGREES = 0.001;

export function clampMapLatitude(latitude: number): number {
	return Math.max(-MAX_MAP_LATITUDE, Math.min(MAX_MAP_LATITUDE, latitude));
}

/** Adds the multiple of 360 that brings `longitude` nearest to `referenceLongitude`. */
export function wrapLongitude(longitude: number, referenceLongitude = 0): number {
	return longitude - 360 * Math.round((longitude - referenceLongitude) / 360);
}

/** True when zooming in cannot separate the positions within `bounds`. */
export function isSingleLocation({ south, west, north, east }: MapBounds): boolean {
	const latitudeSpan = clampMapLatitude(north) - clampMapLatitude(south);
	return Math.max(latitudeSpan, east - west) < MIN_SEPARABLE_DEGREES;
}

/** Equal for pins that contain the same events. */
export function getMapPinKey({ bounds, eventCount }: MapPin): string {
	return [bounds.south, bounds.west, bounds.north, bounds.east, eventCount].join();
}

/** `pins` must not be empty. */
export function mergeMapPins(pins: readonly MapPin[]): MapPin {
	return pins.reduce((left, right) => {
		const eventCount = left.eventCount + right.eventCount;
		const calculateMean = (axis: keyof Coordinates): number =>
			(left.coordinates[axis] * left.eventCount +
				right.coordinates[axis] * right.eventCount) /
			eventCount;
		return {
			coordinates: {
				latitude: calculateMean('latitude'),
				longitude: calculateMean('longitude'),
			},
			bounds: {
				south: Math.min(left.bounds.south, right.bounds.south),
				west: Math.min(left.bounds.west, right.bounds.west),
				north: Math.max(left.bounds.north, right.bounds.north),
				east: Math.max(left.bounds.east, right.bounds.east),
			},
			eventCount,
			title: null,
		};
	});
}

/** Returns the narrowest bounds around `pins`: all longitudes except the widest gap between them. */
export function findEnclosingBounds(pins: readonly MapPin[]): MapBounds | null {
	if (pins.length === 0) return null;
	let { bounds } = mergeMapPins(pins);
	let gapWest = bounds.west;
	for (const pin of [...pins].sort((left, right) => left.bounds.west - right.bounds.west)) {
		const gapEast = pin.bounds.west;
		if (360 - (gapEast - gapWest) < bounds.east - bounds.west)
			bounds = { ...bounds, west: gapEast, east: gapWest + 360 };
		gapWest = Math.max(gapWest, pin.bounds.east);
	}
	return bounds;
}
