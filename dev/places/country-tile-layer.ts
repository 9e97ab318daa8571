import {
	bounds as createBounds,
	GridLayer,
	point as createPoint,
	type Coords,
	type Point,
} from 'leaflet';

import type { ColourScheme } from '@/domain/theme-palette';

import { getCountryOutlines } from './country-outlines';

const TILE_SIZE = 256;
const LABEL_FONT = '11px GoogleSansFlex_500Medium, sans-serif';

/** Like the tiles of Apple Maps and Google Maps, these do not follow the app's theme colour. */
export const MAP_COLOURS = {
	light: { water: '#D3E1EB', land: '#FAF9F5', border: '#C3C6C9', label: '#6B6B74' },
	dark: { water: '#0D151D', land: '#25272B', border: '#45484F', label: '#A1A1AA' },
};

/** Draws the tile whose upper left corner is `origin`, in pixels at zoom level 0. */
function drawOutlines(
	context: CanvasRenderingContext2D,
	origin: Point,
	zoomScale: number,
	colourScheme: ColourScheme,
): void {
	const colours = MAP_COLOURS[colourScheme];
	const tileSpan = TILE_SIZE / zoomScale;
	const tileBounds = createBounds(origin, origin.add([tileSpan, tileSpan]));
	const outlines = getCountryOutlines().filter(({ bounds }) => bounds.intersects(tileBounds));

	context.save();
	context.scale(zoomScale, zoomScale);
	context.translate(-origin.x, -origin.y);
	context.fillStyle = colours.land;
	context.strokeStyle = colours.border;
	context.lineWidth = 0.5 / zoomScale;
	for (const { path } of outlines) {
		context.fill(path, 'evenodd');
		context.stroke(path);
	}
	context.restore();

	context.font = LABEL_FONT;
	context.fillStyle = colours.label;
	context.textAlign = 'center';
	for (const { label } of outlines) {
		if (
			!label ||
			context.measureText(label.text).width * 1.3 > Math.sqrt(label.area) * zoomScale
		)
			continue;
		const { x, y } = label.centre.subtract(origin).multiplyBy(zoomScale);
		context.fillText(label.text, x, y);
	}
}

/** Draws map tiles from bundled outlines, without a tile server. */
export class CountryTileLayer extends GridLayer {
	private readonly colourScheme: ColourScheme;

	constructor(colourScheme: ColourScheme) {
		super({ tileSize: TILE_SIZE });
		this.colourScheme = colourScheme;
	}

	protected override createTile({ x, y, z }: Coords): HTMLElement {
		const canvas = document.createElement('canvas');
		canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
		const context = canvas.getContext('2d');
		if (!context) return canvas;
		context.scale(devicePixelRatio, devicePixelRatio);
		const origin = createPoint(x, y).multiplyBy(TILE_SIZE / 2 ** z);
		// Outlines that cross the antimeridian extend into the adjacent copies of the world.
		for (const worldOffset of [-TILE_SIZE, 0, TILE_SIZE])
			drawOutlines(context, origin.add([worldOffset, 0]), 2 ** z, this.colourScheme);
		return canvas;
	}
}
