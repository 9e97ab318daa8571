import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ButtonAction } from '../ui/text-button';
import { ThemedIcon } from '../ui/themed-icon';

/** Screen margins, plus room to scroll the last row above the floating button. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 96 };

export function FloatingAddButton({ label, onPress }: ButtonAction): ReactNode {
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={() => onPress()}
			className="absolute right-4 bottom-4 size-16 items-center justify-center rounded-full bg-accent shadow-overlay active:opacity-80"
		>
			<ThemedIcon icon={Plus} size={24} colour="accentForeground" />
		</Pressable>
	);
}
