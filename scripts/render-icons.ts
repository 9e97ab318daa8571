/** Renders the app icons and splash images in assets/ from one vector mark. */
import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

interface IconVariant {
	readonly name: string;
	readonly lineColour: string;
	readonly sunColour?: string;
	readonly backgroundColour?: string;
	readonly scale: number;
	readonly sizePixels?: number;
}

const VARIANTS: readonly IconVariant[] = [
	{ name: 'icon', lineColour: '#FCFCFC', backgroundColour: '#18181B', scale: 1 },
	{ name: 'adaptive-icon', lineColour: '#FCFCFC', scale: 0.7 },
	{ name: 'monochrome-icon', lineColour: '#FFFFFF', sunColour: '#FFFFFF', scale: 0.7 },
	{
		name: 'notification-icon',
		lineColour: '#FFFFFF',
		sunColour: '#FFFFFF',
		scale: 1.4,
		sizePixels: 96,
	},
	{ name: 'splash-light', lineColour: '#18181B', scale: 0.7 },
];

/** The mark is a rising sun above five tally strokes. */
function createIconSvg({
	lineColour,
	sunColour = '#F29E61',
	backgroundColour = 'none',
	scale,
}: IconVariant): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
		<rect x="-512" y="-512" width="1024" height="1024" fill="${backgroundColour}"/>
		<g transform="scale(${scale})">
			<path d="M-240 -50a240 240 0 0 1 480 0z" fill="${sunColour}"/>
			<path d="M-165 50v220M-55 50v220M55 50v220M165 50v220M-255 225L255 95"
				stroke="${lineColour}" stroke-width="42" stroke-linecap="round"/>
		</g>
	</svg>`;
}

mkdirSync('assets', { recursive: true });
for (const variant of VARIANTS) {
	void sharp(Buffer.from(createIconSvg(variant)))
		.resize(variant.sizePixels ?? 1024)
		.toFile(`assets/${variant.name}.png`);
}
