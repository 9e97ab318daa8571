import { calculateLatitudeScale, clampMapLatitude, wrapLongitude, type MapBounds } from './map-pin';

/**
 * The events in each cell are loaded as one pin. This limits the pin count by the screen's size
 * instead of the journal's, because the map clusters its pins on the JavaScript thread.
 */
export interface PinGrid {
	/** `west` is in -180..180. */
	readonly bounds: MapBounds;
	readonly cellWidthDegrees: number;
	readonly cellHeightDegrees: number;
}

/** Keeps a cell no wider than the distance within which the map clusters pins. */
const VISIBLE_COLUMN_COUNT = 12;
/** Bounds are aligned to this many cells, so that a short pan reuses the loaded pins. */
const ALIGNMENT_CELL_COUNT = 4;
const MIN_CELL_WIDTH_DEGREES = 0.000_01;

export const WORLD_PIN_GRID: PinGrid = {
	bounds: { south: -90, west: -180, north: 90, east: 180 },
	cellWidthDegrees: 8,
	cellHeightDegrees: 4,
};

function roundToPowerOfTwo(value: number): number {
	return 2 ** Math.round(Math.log2(value));
}

/** Adds half an alignment step or more on each side. */
function expandRange(start: number, end: number, cellSize: number): [number, number] {
	const step = cellSize * ALIGNMENT_CELL_COUNT;
	return [(Math.round(start / step) - 1) * step, (Math.round(end / step) + 1) * step];
}

/** Returns a grid that covers `visibleBounds` and a margin around them. */
export function createPinGrid(visibleBounds: MapBounds): PinGrid {
	const visibleWidthDegrees = visibleBounds.east - visibleBounds.west;
	const cellWidthDegrees = roundToPowerOfTwo(
		Math.max(visibleWidthDegrees / VISIBLE_COLUMN_COUNT, MIN_CELL_WIDTH_DEGREES),
	);
	if (cellWidthDegrees >= WORLD_PIN_GRID.cellWidthDegrees) return WORLD_PIN_GRID;

	const latitudeScale = calculateLatitudeScale((visibleBounds.south + visibleBounds.north) / 2);
	const cellHeightDegrees = roundToPowerOfTwo(cellWidthDegrees / latitudeScale);
	const [south, north] = expandRange(visibleBounds.south, visibleBounds.north, cellHeightDegrees);
	const [start, end] = expandRange(visibleBounds.west, visibleBounds.east, cellWidthDegrees);
	const west = wrapLongitude(start);
	return {
		bounds: {
			// Events beyond the projection's limit are drawn at that limit.
			south: south < clampMapLatitude(south) ? -90 : south,
			north: north > clampMapLatitude(north) ? 90 : north,
			west,
			east: west + (end - start),
		},
		cellWidthDegrees,
		cellHeightDegrees,
	};
}
