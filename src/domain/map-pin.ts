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
	/** The smallest bounds that contain the events. `west` is in -180..180. */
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

/** Returns the projected length of a degree of latitude, relative to a degree of longitude. */
export function calculateLatitudeScale(latitude: number): number {
	return 1 / Math.cos((clampMapLatitude(latitude) * Math.PI) / 180);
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

function shiftBounds(bounds: MapBounds, worldCount: number): MapBounds {
	return {
		...bounds,
		west: bounds.west + 360 * worldCount,
		east: bounds.east + 360 * worldCount,
	};
}

/** Joins two pins the short way around the world. */
function mergePinPair(left: MapPin, right: MapPin): MapPin {
	const eventCount = left.eventCount + right.eventCount;
	const calculateMean = (leftValue: number, rightValue: number): number =>
		(leftValue * left.eventCount + rightValue * right.eventCount) / eventCount;
	const { latitude, longitude } = left.coordinates;
	const rightLongitude = wrapLongitude(right.coordinates.longitude, longitude);
	const rightBounds = shiftBounds(
		right.bounds,
		Math.round((left.bounds.west - right.bounds.west) / 360),
	);
	const bounds = {
		south: Math.min(left.bounds.south, rightBounds.south),
		west: Math.min(left.bounds.west, rightBounds.west),
		north: Math.max(left.bounds.north, rightBounds.north),
		east: Math.max(left.bounds.east, rightBounds.east),
	};
	return {
		coordinates: {
			latitude: calculateMean(latitude, right.coordinates.latitude),
			longitude: wrapLongitude(calculateMean(longitude, rightLongitude)),
		},
		bounds: shiftBounds(bounds, bounds.west < -180 ? 1 : 0),
		eventCount,
		title: null,
	};
}

/** `pins` must not be empty. */
export function mergeMapPins(pins: readonly MapPin[]): MapPin {
	return pins.reduce(mergePinPair);
}

/** Measures on the projected map, in degrees of longitude. */
function calculateMapDistance(start: Coordinates, end: Coordinates): number {
	const latitudeDelta = clampMapLatitude(end.latitude) - clampMapLatitude(start.latitude);
	return Math.hypot(
		wrapLongitude(end.longitude - start.longitude),
		latitudeDelta * calculateLatitudeScale(start.latitude),
	);
}

/**
 * Merges pins that are within `maxDistanceDegrees` across the antimeridian, where supercluster forms
 * no cluster. Returns the same array when there are none.
 */
export function mergePinsAcrossAntimeridian(
	pins: readonly MapPin[],
	maxDistanceDegrees: number,
): readonly MapPin[] {
	const easternPins = new Set(pins.filter(({ coordinates }) => coordinates.longitude >= 0));
	const westernPins = new Set(pins.filter((pin) => !easternPins.has(pin)));
	for (const pin of westernPins) {
		if (pin.coordinates.longitude + 180 > maxDistanceDegrees) continue;
		const neighbours = [...easternPins].filter(
			({ coordinates }) =>
				calculateMapDistance(coordinates, pin.coordinates) < maxDistanceDegrees,
		);
		if (neighbours.length === 0) continue;
		westernPins.delete(pin);
		for (const neighbour of neighbours) easternPins.delete(neighbour);
		easternPins.add(mergeMapPins([...neighbours, pin]));
	}
	const mergedPins = [...easternPins, ...westernPins];
	return mergedPins.length === pins.length ? pins : mergedPins;
}

/**
 * Returns the narrowest bounds around `pins`: all longitudes except the widest gap between them.
 * No pin's bounds may cross the antimeridian.
 */
export function findEnclosingBounds(pins: readonly MapPin[]): MapBounds | null {
	const sortedBounds = pins
		.map((pin) => pin.bounds)
		.sort((left, right) => left.west - right.west);
	const south = Math.min(...sortedBounds.map((bounds) => bounds.south));
	const north = Math.max(...sortedBounds.map((bounds) => bounds.north));
	let east = Math.max(...sortedBounds.map((bounds) => bounds.east));
	let narrowest: MapBounds | null = null;
	// Each candidate starts at one pin, and reaches the pins west of it by going around the world.
	for (const { west, east: pinEast } of sortedBounds) {
		if (!narrowest || east - west < narrowest.east - narrowest.west)
			narrowest = { south, west, north, east };
		east = Math.max(east, pinEast + 360);
	}
	return narrowest;
}
