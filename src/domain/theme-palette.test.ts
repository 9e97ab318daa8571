import { describe, expect, it } from 'vitest';

import { createThemePalette, THEME_SWATCHES } from './theme-palette';

const BACKGROUNDS_BY_TEXT_COLOUR = {
	foreground: ['background', 'surface', 'control'],
	muted: ['background', 'surface', 'control'],
	danger: ['background', 'surface'],
	dangerForeground: ['danger'],
	accentForeground: ['accent'],
	headerForeground: ['header', 'tabBar'],
	tabBarMuted: ['tabBar'],
};

function calculateLuminance(colour: string) {
	const [red, green, blue] = [1, 3, 5]
		.map((offset) => parseInt(colour.slice(offset, offset + 2), 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colours: string[]) {
	const luminances = colours.map(calculateLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('has 12 distinct swatches', () => {
	expect(new Set(THEME_SWATCHES.map(({ colour }) => colour)).size).toBe(12);
});

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
	it.each(THEME_SWATCHES)('reaches 4.5:1 for every text pair with $name', ({ colour }) => {
		const palette = createThemePalette(scheme, colour);
		for (const [text, backgrounds] of Object.entries(BACKGROUNDS_BY_TEXT_COLOUR)) {
			for (const background of backgrounds) {
				expect(
					calculateContrast(palette[text], palette[background]),
					`${text} on ${background}`,
				).toBeGreaterThanOrEqual(4.5);
			}
		}
	});
});
