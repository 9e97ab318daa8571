import { setBackgroundColorAsync } from 'expo-system-ui';
import {
	createContext,
	use,
	useEffect,
	useMemo,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from 'react';
import { Uniwind, useUniwind } from 'uniwind';

import {
	createThemePalette,
	NEUTRAL_COLOUR,
	type ThemeMode,
	type ThemePalette,
} from '@/domain/theme-palette';
import { readSettings } from '@/services/settings-service';

import { useJournalSessionState } from './journal-provider';
import { usePlatform } from './platform-provider';

const PaletteContext = createContext(createThemePalette('light', NEUTRAL_COLOUR));

/** Maps the palette to the variables behind heroui-native's components and Tailwind classes. */
function createCssVariables(palette: ThemePalette): Record<string, string> {
	return {
		'--background': palette.background,
		'--foreground': palette.foreground,
		'--muted': palette.muted,
		'--surface': palette.surface,
		'--overlay': palette.surface,
		'--default': palette.control,
		'--border': palette.border,
		// A ghost button parses this variable, and its parser does not support `color-mix()`.
		'--color-default-hover': palette.border,
		'--accent': palette.accent,
		'--accent-foreground': palette.accentForeground,
		'--danger': palette.danger,
		'--danger-foreground': palette.dangerForeground,
	};
}

function applyTheme(themeMode: ThemeMode, themeColour: string): void {
	for (const scheme of ['light', 'dark'] as const) {
		Uniwind.updateCSSVariables(
			scheme,
			createCssVariables(createThemePalette(scheme, themeColour)),
		);
	}
	Uniwind.setTheme(themeMode);
}

/** Renders nothing until the stored theme is applied, so that no other theme is ever visible. */
export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
	const { reportError } = usePlatform();
	const sessionState = useJournalSessionState();
	const scheme = useUniwind().theme === 'dark' ? 'dark' : 'light';
	const [themeColour, setThemeColour] = useState<string | null>(null);

	useEffect(() => {
		if (sessionState.status === 'opening') return undefined;
		const journal = sessionState.status === 'open' ? sessionState.journal : null;
		async function loadTheme(): Promise<void> {
			const settings = journal && (await readSettings(journal).catch(reportError));
			const colour = settings?.backgroundColour ?? NEUTRAL_COLOUR;
			applyTheme(settings?.themeMode ?? 'system', colour);
			setThemeColour(colour);
		}
		void loadTheme();
		return journal?.changes.subscribe((change) => {
			if (change.type === 'settings') void loadTheme();
		});
	}, [sessionState, reportError]);

	const palette = useMemo(
		() => (themeColour ? createThemePalette(scheme, themeColour) : null),
		[scheme, themeColour],
	);

	useEffect(() => {
		if (palette) setBackgroundColorAsync(palette.background).catch(reportError);
	}, [palette, reportError]);

	return palette && <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): ThemePalette {
	return use(PaletteContext);
}
