import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { AppText, MAX_DISPLAY_FONT_SCALE } from '../ui/app-text';
import type { ButtonAction } from '../ui/text-button';
import { ThemedIcon, type IconComponent } from '../ui/themed-icon';

const DIGIT_ROWS = ['123', '456', '789'];

const CLASS_NAMES_BY_VARIANT = {
	screen: { size: 'size-20', fill: 'bg-surface shadow-surface', gap: 'gap-4' },
	compactScreen: { size: 'size-16', fill: 'bg-surface shadow-surface', gap: 'gap-3' },
	sheet: { size: 'size-16', fill: 'bg-default', gap: 'gap-2' },
};

export interface KeypadOptions {
	readonly variant: keyof typeof CLASS_NAMES_BY_VARIANT;
	/** The key to the left of 0. */
	readonly auxiliaryKey?: ButtonAction & { readonly icon: IconComponent };
	readonly isDisabled?: boolean;
}

interface PasscodeKeypadProps extends KeypadOptions {
	readonly onDigit: (digit: string) => void;
	readonly onDelete: () => void;
}

export function PasscodeKeypad({
	variant,
	auxiliaryKey,
	isDisabled,
	onDigit,
	onDelete,
}: PasscodeKeypadProps): ReactNode {
	const { size, fill, gap } = CLASS_NAMES_BY_VARIANT[variant];

	function renderKey({ label, onPress }: ButtonAction, icon?: IconComponent): ReactNode {
		return (
			<Pressable
				key={label}
				role="button"
				aria-label={label}
				disabled={isDisabled}
				onPress={onPress}
				className={twMerge(
					'items-center justify-center rounded-full',
					size,
					!icon && fill,
					isDisabled ? 'opacity-40' : 'active:opacity-60',
				)}
			>
				{icon ? (
					<ThemedIcon icon={icon} size={28} />
				) : (
					<AppText
						maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
						className="text-[30px] leading-[38px] select-none"
					>
						{label}
					</AppText>
				)}
			</Pressable>
		);
	}

	function renderDigit(digit: string): ReactNode {
		return renderKey({ label: digit, onPress: () => onDigit(digit) });
	}

	return (
		<View className={gap}>
			{DIGIT_ROWS.map((digits) => (
				<View key={digits} className="flex-row gap-6">
					{[...digits].map(renderDigit)}
				</View>
			))}
			<View className="flex-row justify-end gap-6">
				{auxiliaryKey && renderKey(auxiliaryKey, auxiliaryKey.icon)}
				{renderDigit('0')}
				{renderKey({ label: 'Delete digit', onPress: onDelete }, Delete)}
			</View>
		</View>
	);
}
