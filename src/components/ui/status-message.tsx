import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { QueryStatus } from '@/hooks/use-journal-query';
import { usePalette } from '@/providers/theme-provider';

import { AppText } from './app-text';
import { TextButton } from './text-button';
import { ThemedIcon, type IconComponent } from './themed-icon';

interface StatusMessageProps {
	readonly icon: IconComponent;
	readonly title: string;
	readonly description: string;
}

/** An empty or an error state. `children` are its actions. */
export function StatusMessage({
	icon,
	title,
	description,
	children,
}: PropsWithChildren<StatusMessageProps>): ReactNode {
	return (
		<View className="items-center gap-2 px-6 py-6">
			<View className="mb-3 size-28 items-center justify-center rounded-full bg-surface shadow-surface">
				<ThemedIcon icon={icon} size={48} colour="muted" />
			</View>
			<AppText variant="sheetTitle" role="heading" className="text-center">
				{title}
			</AppText>
			<AppText className="mb-3 text-center text-muted">{description}</AppText>
			{children}
		</View>
	);
}

export function LoadingIndicator(): ReactNode {
	return <ActivityIndicator aria-label="Loading" color={usePalette().muted} className="py-10" />;
}

/** Renders the loading or the error state of `query`, and `children` after it succeeded. */
export function QueryBoundary({
	query,
	children,
}: PropsWithChildren<{ readonly query: QueryStatus }>): ReactNode {
	if (query.status === 'pending') return <LoadingIndicator />;
	if (query.status === 'success') return children;
	return (
		<StatusMessage
			icon={CircleAlert}
			title="Couldn't load this"
			description="Nothing in your journal was changed."
		>
			<TextButton label="Retry" onPress={() => query.refetch()} />
		</StatusMessage>
	);
}
