import type { ComponentType, ReactNode } from 'react';

import type { ThemePalette } from '@/domain/theme-palette';
import { usePalette } from '@/providers/theme-provider';

export type IconComponent = ComponentType<{
	readonly size?: number;
	readonly color?: string;
	readonly fill?: string;
	readonly 'aria-hidden'?: boolean;
	readonly style?: { readonly flexShrink: number };
}>;

interface ThemedIconProps {
	readonly icon: IconComponent;
	readonly size?: number;
	readonly colour?: keyof ThemePalette;
	readonly isFilled?: boolean;
}

const ICON_STYLE = { flexShrink: 0 };

/** Decorative: the surrounding control or text supplies the accessible name. */
export function ThemedIcon({
	icon: Icon,
	size = 20,
	colour = 'foreground',
	isFilled,
}: ThemedIconProps): ReactNode {
	const color = usePalette()[colour];
	return (
		<Icon
			aria-hidden
			size={size}
			color={color}
			fill={isFilled ? color : 'none'}
			style={ICON_STYLE}
		/>
	);
}
