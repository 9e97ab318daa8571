import { createContext, use, type ComponentType, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { usePalette } from '@/providers/theme-provider';

/** A sheet supplies the input component that moves it above the keyboard. */
export const TextInputComponentContext = createContext<ComponentType<TextInputProps>>(TextInput);

export interface AppTextInputProps extends TextInputProps {
	readonly label: string;
}

export function AppTextInput({ label, className, ...props }: AppTextInputProps): ReactNode {
	const Input = use(TextInputComponentContext);
	return (
		<Input
			aria-label={label}
			placeholder={label}
			placeholderTextColor={usePalette().muted}
			className={twMerge(
				'min-h-12 rounded-2xl border border-border bg-surface px-4 py-3 text-[16px] text-foreground outline-none focus:border-foreground',
				props.multiline ? 'font-prose' : 'font-normal',
				className,
			)}
			{...props}
		/>
	);
}
