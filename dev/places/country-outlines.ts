import {
	bounds as createBounds,
	CRS,
	latLng,
	point as createPoint,
	type Bounds,
	type Point,
} from 'leaflet';
import { feature } from 'topojson-client';

import { wrapLongitude } from '@/domain/map-pin';

/** One polygon of a country, in pixels at zoom level 0. */
interface CountryOutline {
	readonly path: Path2D;
	readonly bounds: Bounds;
	/** Set on the country's largest polygon only. */
	readonly label: { readonly text: string; readonly centre: Point; readonly area: number } | null;
}

type CountryCollection = GeoJSON.FeatureCollection<
	GeoJSON.Polygon | GeoJSON.MultiPolygon,
	{ name: string }
>;

/** A ring that crosses the antimeridian continues past the edge of the world. */
function projectRing(ring: readonly GeoJSON.Position[]): Point[] {
	const projectPosition = (latitude: number, longitude: number): Point =>
		CRS.EPSG3857.latLngToPoint(latLng(latitude, longitude), 0);
	const firstLongitude = ring[0]?.[0] ?? 0;
	let lastLongitude = firstLongitude;
	const points = ring.map(([longitude = 0, latitude = 0]) => {
		lastLongitude = wrapLongitude(longitude, lastLongitude);
		return projectPosition(latitude, lastLongitude);
	});
	// The coast of Antarctica circles the pole, so it is closed along the lower edge of the map.
	if (Math.abs(lastLongitude - firstLongitude) > 180)
		points.push(projectPosition(-90, lastLongitude), projectPosition(-90, firstLongitude));
	return points;
}

/** Applies the shoelace formula. */
function measureRing(points: readonly Point[]): { centre: Point; area: number } {
	const sums = { area: 0, x: 0, y: 0 };
	points.forEach((point, index) => {
		const previous = points.at(index - 1) ?? point;
		const triangleArea = (previous.x * point.y - point.x * previous.y) / 2;
		sums.area += triangleArea;
		sums.x += (triangleArea * (previous.x + point.x)) / 3;
		sums.y += (triangleArea * (previous.y + point.y)) / 3;
	});
	return {
		centre: createPoint(sums.x / sums.area, sums.y / sums.area),
		area: Math.abs(sums.area),
	};
}

function createPath(rings: readonly Point[][]): Path2D {
	const path = new Path2D();
	for (const ring of rings)
		ring.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
	return path;
}

function createOutlines(): CountryOutline[] {
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate it at launch.
	const topology = require('world-atlas/countries-50m.json');
	const countries = feature(topology, 'countries') as unknown as CountryCollection;
	return countries.features.flatMap(({ geometry, properties }) => {
		const polygons = (
			geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates
		)
			.map((polygon) => polygon.map(projectRing))
			.map((rings) => ({ rings, ...measureRing(rings[0] ?? []) }))
			.sort((left, right) => right.area - left.area);
		return polygons.map(({ rings, centre, area }, polygonIndex) => ({
			path: createPath(rings),
			bounds: createBounds(rings.flat()),
			label: polygonIndex === 0 ? { text: properties.name, centre, area } : null,
		}));
	});
}

let cachedOutlines: CountryOutline[] | undefined;

/** Returns the Natural Earth 1:50m countries. */
export function getCountryOutlines(): readonly CountryOutline[] {
	return (cachedOutlines ??= createOutlines());
}
