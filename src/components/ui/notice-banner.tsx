import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import type { ButtonAction } from './text-button';
import { ThemedIcon, type IconComponent } from './themed-icon';

interface NoticeBannerProps {
	readonly icon: IconComponent;
	readonly message: string;
	readonly isError?: boolean;
	readonly maxLineCount?: number;
	readonly action?: ButtonAction;
	readonly dismissAction?: ButtonAction;
}

export function NoticeBanner({
	icon,
	message,
	isError,
	maxLineCount,
	action,
	dismissAction,
}: NoticeBannerProps): ReactNode {
	return (
		<View className="min-h-11 flex-row items-center rounded-2xl border border-border bg-surface pl-3">
			<ThemedIcon icon={icon} size={16} colour={isError ? 'danger' : 'muted'} />
			<AppText
				role={isError ? 'alert' : undefined}
				numberOfLines={maxLineCount}
				className="m-2.5 flex-1 text-sm"
			>
				{message}
			</AppText>
			{action && (
				<Pressable
					role="button"
					onPress={action.onPress}
					className="min-h-11 max-w-[40%] justify-center px-3 active:opacity-60"
				>
					<AppText className="font-semibold text-sm">{action.label}</AppText>
				</Pressable>
			)}
			{dismissAction && (
				<IconButton {...dismissAction} icon={X} variant="plain" colour="muted" />
			)}
		</View>
	);
}
