import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface ProgressBarProps {
	readonly label: string;
	readonly completedCount: number;
	readonly totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactNode {
	const percentage = totalCount === 0 ? 0 : Math.round((100 * completedCount) / totalCount);
	return (
		<View className="gap-2">
			<AppText variant="secondary">{label}</AppText>
			<View
				accessible
				role="progressbar"
				aria-label={label}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={percentage}
				className="h-1.5 overflow-hidden rounded-full bg-border"
			>
				<View
					className="h-full rounded-full bg-accent"
					style={{ width: `${percentage}%` }}
				/>
			</View>
		</View>
	);
}
