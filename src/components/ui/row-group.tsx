import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

/** A card of rows with separators, under an optional section label. */
export function RowGroup({
	title,
	children,
}: PropsWithChildren<{ readonly title?: string }>): ReactNode {
	return (
		<View className="gap-3">
			{title ? (
				<AppText variant="sectionLabel" role="heading">
					{title}
				</AppText>
			) : null}
			<View className="rounded-3xl bg-surface px-4 shadow-surface">
				{Children.map(Children.toArray(children), (child, index) => (
					<View className={index > 0 ? 'border-t border-border' : undefined}>
						{child}
					</View>
				))}
			</View>
		</View>
	);
}
