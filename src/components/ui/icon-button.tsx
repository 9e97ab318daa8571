import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { ThemePalette } from '@/domain/theme-palette';

import { ThemedIcon, type IconComponent } from './themed-icon';

interface IconButtonProps {
	readonly label: string;
	readonly icon: IconComponent;
	readonly onPress: () => void;
	/** `raised` suits a header or a photo; `plain` suits a card. */
	readonly variant?: 'raised' | 'plain';
	readonly colour?: keyof ThemePalette;
	/** Makes this a toggle button, whose icon is filled while it is on. */
	readonly isToggledOn?: boolean;
	readonly isDisabled?: boolean;
}

export function IconButton({
	label,
	icon,
	onPress,
	variant = 'raised',
	colour,
	isToggledOn,
	isDisabled,
}: IconButtonProps): ReactNode {
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-pressed={isToggledOn}
			accessibilityState={{ selected: isToggledOn }}
			disabled={isDisabled}
			onPress={onPress}
			className={twMerge(
				'size-11 items-center justify-center rounded-full active:opacity-60',
				variant === 'raised' && 'bg-surface shadow-surface',
				isDisabled && 'opacity-40',
			)}
		>
			<ThemedIcon icon={icon} colour={colour} isFilled={isToggledOn} />
		</Pressable>
	);
}
