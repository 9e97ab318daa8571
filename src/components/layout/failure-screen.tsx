import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { StatusMessage } from '../ui/status-message';
import { TextButton } from '../ui/text-button';

interface FailureScreenProps {
	readonly title: string;
	readonly description: string;
	readonly onRetry: () => void;
}

/** `children` are further actions, below Retry. */
export function FailureScreen({
	onRetry,
	children,
	...textProps
}: PropsWithChildren<FailureScreenProps>): ReactNode {
	return (
		<ScrollView
			className="flex-1 bg-background"
			contentContainerClassName="grow justify-center py-safe"
		>
			<StatusMessage icon={TriangleAlert} {...textProps}>
				<TextButton label="Retry" onPress={onRetry} />
				{children}
			</StatusMessage>
		</ScrollView>
	);
}
