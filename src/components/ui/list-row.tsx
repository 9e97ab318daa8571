import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './app-text';
import { ThemedIcon, type IconComponent } from './themed-icon';

export interface ListRowProps {
	readonly icon?: IconComponent;
	readonly label: string;
	readonly description?: string | null;
}

/** A row of a `RowGroup`. `children` follow the text. */
export function ListRow({
	icon,
	label,
	description,
	children,
}: PropsWithChildren<ListRowProps>): ReactNode {
	return (
		<View className="min-h-[54px] flex-row items-center gap-3">
			{icon && <ThemedIcon icon={icon} colour="muted" />}
			<View className="shrink grow py-3">
				<AppText variant="label">{label}</AppText>
				{description ? <AppText variant="secondary">{description}</AppText> : null}
			</View>
			{children}
		</View>
	);
}

interface PressableRowProps extends ListRowProps {
	readonly value?: string;
	readonly onPress: () => void;
	readonly isDisabled?: boolean;
	/** `null` omits the chevron, for a row that acts instead of opening something. */
	readonly trailingIcon?: IconComponent | null;
}

export function PressableRow({
	value,
	onPress,
	isDisabled,
	trailingIcon = ChevronRight,
	...rowProps
}: PressableRowProps): ReactNode {
	return (
		<Pressable
			role="button"
			disabled={isDisabled}
			onPress={onPress}
			className={isDisabled ? 'opacity-50' : 'active:opacity-60'}
		>
			<ListRow {...rowProps}>
				{value ? (
					<View className="min-w-[20%] grow-[100] basis-0 py-1">
						<AppText numberOfLines={2} className="text-right text-muted">
							{value}
						</AppText>
					</View>
				) : null}
				{trailingIcon && <ThemedIcon icon={trailingIcon} size={16} colour="muted" />}
			</ListRow>
		</Pressable>
	);
}
