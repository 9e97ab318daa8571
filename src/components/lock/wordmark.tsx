import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/app-text';

export function Wordmark(): ReactNode {
	return (
		<AppText variant="pageTitle" role="heading" className="text-center">
			Daymark
		</AppText>
	);
}

/** An opaque layer that fills its parent. `children` follow the wordmark. */
export function WordmarkScreen({ children }: PropsWithChildren): ReactNode {
	return (
		<View className="absolute inset-0 items-center justify-center gap-3 bg-background px-4">
			<Wordmark />
			{children}
		</View>
	);
}
