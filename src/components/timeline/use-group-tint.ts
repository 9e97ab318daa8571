import { useMemo } from 'react';

import { mixColours } from '@/domain/theme-palette';
import { usePalette } from '@/providers/theme-provider';

const TINT_RATIO = 0.18;

/** Returns a fill in the group's colour on which the foreground colour stays legible. */
export function useGroupTint(groupColour: string | null): string {
	const { surface, border } = usePalette();
	return useMemo(
		() =>
			groupColour
				? mixColours(surface, groupColour, TINT_RATIO)
				: mixColours(surface, border, 0.8),
		[surface, border, groupColour],
	);
}
