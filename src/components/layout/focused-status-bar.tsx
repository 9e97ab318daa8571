import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { selectTextColour } from '@/domain/theme-palette';

/** Keeps the status bar legible on `backgroundColour` while the screen is focused. */
export function FocusedStatusBar({
	backgroundColour,
}: {
	readonly backgroundColour: string;
}): ReactNode {
	const style = selectTextColour(backgroundColour) === '#000000' ? 'dark' : 'light';
	return useIsFocused() && <StatusBar style={style} />;
}
