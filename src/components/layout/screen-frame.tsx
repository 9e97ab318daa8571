import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/providers/theme-provider';

import { FocusedStatusBar } from './focused-status-bar';
import { navigateBack } from './navigation-actions';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';

interface ScreenFrameProps {
	readonly header: ReactNode;
	/** The tab bar already covers the bottom inset. */
	readonly isTab?: boolean;
}

/** A header row on the theme colour, and the page below it, both clear of the system bars. */
export function ScreenFrame({
	header,
	isTab,
	children,
}: PropsWithChildren<ScreenFrameProps>): ReactNode {
	const insets = useSafeAreaInsets();
	const palette = usePalette();
	return (
		<View className="flex-1 bg-background" style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
			<FocusedStatusBar backgroundColour={palette.header} />
			<View
				className="flex-row items-center gap-3 px-4 pb-2"
				style={{ backgroundColor: palette.header, paddingTop: insets.top + 16 }}
			>
				{header}
			</View>
			<View className="flex-1">{children}</View>
		</View>
	);
}

export function BackButton({
	onPress = navigateBack,
}: {
	readonly onPress?: () => void;
}): ReactNode {
	return <IconButton label="Back" icon={ChevronLeft} onPress={onPress} />;
}

interface TitledScreenProps {
	readonly title: string;
	/** A tab has a larger title and no Back button. */
	readonly isTab?: boolean;
	readonly headerActions?: ReactNode;
	readonly onBack?: () => void;
}

export function TitledScreen({
	title,
	isTab,
	headerActions,
	onBack,
	children,
}: PropsWithChildren<TitledScreenProps>): ReactNode {
	const { headerForeground } = usePalette();
	const header = (
		<>
			{!isTab && <BackButton onPress={onBack} />}
			<AppText
				role="heading"
				variant={isTab ? 'pageTitle' : 'sheetTitle'}
				numberOfLines={2}
				className="flex-1"
				style={{ color: headerForeground }}
			>
				{title}
			</AppText>
			{headerActions}
		</>
	);
	return (
		<ScreenFrame header={header} isTab={isTab}>
			{children}
		</ScreenFrame>
	);
}
