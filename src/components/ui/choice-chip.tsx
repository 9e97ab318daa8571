import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { AppText } from './app-text';

interface ChoiceChipProps {
	readonly label: string;
	readonly isSelected: boolean;
	readonly onPress: () => void;
	/** The colour behind the chip, which an unselected chip must differ from. */
	readonly backdrop?: 'page' | 'surface';
	readonly className?: string;
}

/** A 36-point chip inside a 44-point touch target. */
export function ChoiceChip({
	label,
	isSelected,
	onPress,
	backdrop = 'surface',
	className,
}: ChoiceChipProps): ReactNode {
	return (
		<Pressable
			role="button"
			aria-pressed={isSelected}
			accessibilityState={{ selected: isSelected }}
			onPress={onPress}
			className={twMerge('max-w-full py-1 active:opacity-60', className)}
		>
			<View
				className={twMerge(
					'min-h-9 min-w-11 items-center justify-center rounded-full px-4',
					backdrop === 'page' ? 'bg-surface shadow-surface' : 'bg-default',
					isSelected && 'bg-accent',
				)}
			>
				<AppText
					variant="label"
					numberOfLines={1}
					className={twMerge('text-sm', isSelected && 'text-accent-foreground')}
				>
					{label}
				</AppText>
			</View>
		</Pressable>
	);
}
