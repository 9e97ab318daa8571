import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { formatCount } from '@/domain/number-format';

import { PasscodeKeypad, type KeypadOptions } from './passcode-keypad';
import { AppText } from '../ui/app-text';

interface PasscodeInputProps extends KeypadOptions {
	readonly message: string;
	/** Spoken when it changes. Defaults to `message`. */
	readonly announcement?: string;
	readonly isError: boolean;
	readonly value: string;
	readonly minLength: number;
	readonly maxLength: number;
	readonly onChange: (value: string) => void;
}

/** A message, one dot per digit, and the keypad. */
export function PasscodeInput({
	message,
	announcement = message,
	isError,
	value,
	minLength,
	maxLength,
	onChange,
	...keypadOptions
}: PasscodeInputProps): ReactNode {
	useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

	return (
		<View className="items-center">
			<AppText
				className={twMerge(
					'text-center tabular-nums',
					isError ? 'text-danger' : 'text-muted',
				)}
			>
				{message}
			</AppText>
			<View
				accessible
				role="img"
				aria-label={`${formatCount(value.length, 'digit')} entered`}
				className={twMerge(
					'flex-row gap-4',
					keypadOptions.variant === 'screen' ? 'py-8' : 'py-5',
				)}
			>
				{Array.from({ length: Math.max(minLength, value.length) }, (_, index) => (
					<View
						key={index}
						className={twMerge(
							'size-3.5 rounded-full border border-foreground',
							index < value.length && 'bg-foreground',
						)}
					/>
				))}
			</View>
			<PasscodeKeypad
				{...keypadOptions}
				onDigit={(digit) => {
					if (value.length < maxLength) onChange(value + digit);
				}}
				onDelete={() => onChange(value.slice(0, -1))}
			/>
		</View>
	);
}
