import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/app-text';
import { ThemedIcon, type IconComponent } from '../ui/themed-icon';

export interface MetadataRowProps {
	readonly icon: IconComponent;
	/** The first line is the value and the others are its captions. Null lines are omitted. */
	readonly lines: readonly (string | null)[];
}

/** Renders nothing when every line is null. `children` follow the text. */
export function MetadataRow({
	icon,
	lines,
	children,
}: PropsWithChildren<MetadataRowProps>): ReactNode {
	const [value, ...captions] = lines.filter((line) => line !== null);
	if (!value) return null;
	return (
		<View className="flex-row items-center gap-3 py-1.5">
			<ThemedIcon icon={icon} colour="muted" />
			<View className="flex-1">
				<AppText>{value}</AppText>
				{captions.map((caption) => (
					<AppText key={caption} variant="caption" numberOfLines={3}>
						{caption}
					</AppText>
				))}
			</View>
			{children}
		</View>
	);
}
