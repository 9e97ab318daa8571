import { Button } from 'heroui-native/button';
import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

export interface ButtonAction {
	readonly label: string;
	readonly onPress: () => void;
}

interface TextButtonProps extends ButtonAction {
	readonly variant?: 'primary' | 'tertiary' | 'ghost' | 'danger';
	readonly isDisabled?: boolean;
	readonly className?: string;
	readonly labelClassName?: string;
}

/** Grows with its label, which can wrap at large font scales. */
export function TextButton({
	label,
	onPress,
	className,
	labelClassName,
	...props
}: TextButtonProps): ReactNode {
	return (
		<Button
			{...props}
			onPress={() => onPress()}
			className={twMerge('h-auto min-h-11 px-5 py-2', className)}
		>
			<Button.Label className={twMerge('text-center', labelClassName)}>{label}</Button.Label>
		</Button>
	);
}
