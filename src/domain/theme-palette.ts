import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

export type ColourScheme = 'light' | 'dark';
export type ThemeMode = ColourScheme | 'system';

export const NEUTRAL_COLOUR = '#F5F5F5';

export const THEME_SWATCHES = [
	{ name: 'Neutral', colour: NEUTRAL_COLOUR },
	{ name: 'Sand', colour: '#E8D3AE' },
	{ name: 'Sunflower', colour: '#F2C230' },
	{ name: 'Apricot', colour: '#F29E61' },
	{ name: 'Brick', colour: '#B3402E' },
	{ name: 'Rose', colour: '#EFA9BC' },
	{ name: 'Plum', colour: '#8E4585' },
	{ name: 'Lavender', colour: '#B9ADEB' },
	{ name: 'Cobalt', colour: '#2F5BC7' },
	{ name: 'Sky', colour: '#9CCBEC' },
	{ name: 'Teal', colour: '#12717A' },
	{ name: 'Moss', colour: '#4A7339' },
] as const;

const BASE_COLOURS = {
	light: {
		background: NEUTRAL_COLOUR,
		surface: '#FFFFFF',
		control: '#EFEFF0',
		border: '#E2E2E5',
		foreground: '#18181B',
		muted: '#6B6B74',
		danger: '#C22626',
		star: '#C98A0B',
	},
	dark: {
		background: '#060607',
		surface: '#18181B',
		control: '#27272A',
		border: '#303034',
		foreground: '#FCFCFC',
		muted: '#A1A1AA',
		danger: '#FF8078',
		star: '#F2B63C',
	},
};

const MIN_TEXT_CONTRAST = 4.5;
const BACKGROUND_TINT_RATIOS = { light: 0.1, dark: 0.04 };

type DerivedColourName =
	| 'accent'
	| 'accentForeground'
	| 'dangerForeground'
	| 'header'
	| 'headerForeground'
	| 'tabBar'
	| 'tabBarMuted';

export type ThemePalette = Readonly<
	Record<keyof typeof BASE_COLOURS.light | DerivedColourName, string>
>;

/** Returns black or white, whichever has the higher WCAG contrast on `background`. */
export function selectTextColour(background: string): string {
	const colour = colord(background);
	return colour.contrast('#000000') >= colour.contrast('#FFFFFF') ? '#000000' : '#FFFFFF';
}

/** `ratio` is the share of `tint`, in 0..1. */
export function mixColours(base: string, tint: string, ratio: number): string {
	return colord(base).mix(tint, ratio).toHex();
}

function ensureTextContrast(textColour: string, background: string): string {
	return colord(textColour).contrast(background) > MIN_TEXT_CONTRAST
		? textColour
		: ensureTextContrast(
				mixColours(textColour, selectTextColour(background), 0.05),
				background,
			);
}

export function createThemePalette(scheme: ColourScheme, themeColour: string): ThemePalette {
	const base = {
		...BASE_COLOURS[scheme],
		dangerForeground: selectTextColour(BASE_COLOURS[scheme].danger),
	};
	if (themeColour === NEUTRAL_COLOUR) {
		return {
			...base,
			accent: base.foreground,
			accentForeground: selectTextColour(base.foreground),
			header: base.background,
			headerForeground: base.foreground,
			tabBar: base.surface,
			tabBarMuted: base.muted,
		};
	}
	const background = mixColours(base.background, themeColour, BACKGROUND_TINT_RATIOS[scheme]);
	const textColour = selectTextColour(themeColour);
	return {
		...base,
		background,
		muted: ensureTextContrast(base.muted, background),
		danger: ensureTextContrast(base.danger, background),
		accent: themeColour,
		accentForeground: textColour,
		header: themeColour,
		headerForeground: textColour,
		tabBar: themeColour,
		tabBarMuted: textColour,
	};
}
