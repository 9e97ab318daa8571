import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { formatCount, formatInteger } from '@/domain/number-format';
import { normalizeSingleLine } from '@/domain/text-schema';

import { AppText } from './app-text';
import { AppTextInput, type AppTextInputProps } from './app-text-input';

interface LimitedTextFieldProps extends AppTextInputProps {
	readonly value: string;
	readonly characterLimit: number;
	/** The normalization that the field's schema applies before it counts. */
	readonly normalizeText?: (text: string) => string;
	readonly errorMessage?: string | null;
}

/** Shows the length against its limit. Text past the limit is reported, never truncated. */
export function LimitedTextField({
	characterLimit,
	normalizeText = normalizeSingleLine,
	errorMessage,
	className,
	...inputProps
}: LimitedTextFieldProps): ReactNode {
	const length = countGraphemes(normalizeText(inputProps.value));
	const isTooLong = length > characterLimit;
	const message = isTooLong
		? `${formatCount(length - characterLimit, 'character')} too long`
		: errorMessage;
	return (
		<View className="gap-1">
			<AppTextInput
				{...inputProps}
				className={twMerge(className, message && 'border-danger focus:border-danger')}
			/>
			<View className="flex-row justify-end gap-3 px-2">
				{message ? (
					<AppText variant="error" role="alert" className="flex-1">
						{message}
					</AppText>
				) : null}
				<AppText variant="caption" className={isTooLong ? 'text-danger' : undefined}>
					{formatInteger(length)} / {formatInteger(characterLimit)}
				</AppText>
			</View>
		</View>
	);
}
