import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './app-text';
import { ThemedIcon } from './themed-icon';

interface RadioRowProps {
	readonly label: string;
	readonly leadingContent?: ReactNode;
	readonly isSelected: boolean;
	readonly onPress: () => void;
}

export function RadioRow({ label, leadingContent, isSelected, onPress }: RadioRowProps): ReactNode {
	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
		>
			{leadingContent}
			<AppText variant="label" className="flex-1">
				{label}
			</AppText>
			{isSelected && <ThemedIcon icon={Check} />}
		</Pressable>
	);
}
