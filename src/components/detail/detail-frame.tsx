import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/providers/theme-provider';

import { FocusedStatusBar } from '../layout/focused-status-bar';

const ACTION_BAR_HEIGHT = 68;
const ACTION_BAR_FILL_SCROLL_OFFSET = 160;

interface DetailFrameProps {
	readonly actions: ReactNode;
	/** Drawn behind the action bar, which stays transparent until the page scrolls. */
	readonly hero: ReactNode;
}

export function DetailFrame({
	actions,
	hero,
	children,
}: PropsWithChildren<DetailFrameProps>): ReactNode {
	const insets = useSafeAreaInsets();
	const { header } = usePalette();
	const [isScrolled, setIsScrolled] = useState(false);
	return (
		<View className="flex-1" style={{ backgroundColor: header, paddingTop: insets.top }}>
			<FocusedStatusBar backgroundColour={header} />
			<View
				className="absolute inset-x-0 z-10 flex-row items-center px-4"
				style={{
					top: insets.top,
					height: ACTION_BAR_HEIGHT,
					backgroundColor: hero && !isScrolled ? 'transparent' : header,
				}}
			>
				{actions}
			</View>
			<ScrollView
				tabIndex={0}
				className="bg-background"
				scrollEventThrottle={32}
				onScroll={({ nativeEvent }) =>
					setIsScrolled(nativeEvent.contentOffset.y > ACTION_BAR_FILL_SCROLL_OFFSET)
				}
			>
				{hero || <View style={{ height: ACTION_BAR_HEIGHT }} />}
				<View className="gap-4 p-4" style={{ paddingBottom: insets.bottom + 32 }}>
					{children}
				</View>
			</ScrollView>
		</View>
	);
}
