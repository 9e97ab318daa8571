import BottomSheet, {
	BottomSheetBackdrop,
	BottomSheetScrollView,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackAction } from '@/hooks/use-back-action';
import { usePlatform } from '@/providers/platform-provider';

import { useModalRegistration } from './modal-registry';
import { AppText } from '../ui/app-text';
import { TextInputComponentContext } from '../ui/app-text-input';
import { TextButton } from '../ui/text-button';

interface ModalSheetProps {
	readonly title: string;
	/** Must unmount the sheet. */
	readonly onClose: () => void;
	readonly closeLabel?: string;
	/** With `false`, a drag or a tap on the backdrop does not close the sheet. */
	readonly isDismissible?: boolean;
}

const ANIMATION_CONFIG = { duration: 200 };

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessibilityLabel="Dismiss sheet"
		/>
	);
}

function BlockingBackdrop(): ReactNode {
	return <View className="absolute inset-0 bg-black/50" />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
	return <View style={style} className="pointer-events-none rounded-t-3xl bg-surface" />;
}

function SheetHandle(): ReactNode {
	return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

function SheetBody({
	title,
	onClose,
	closeLabel = 'Done',
	isDismissible = true,
	children,
}: PropsWithChildren<ModalSheetProps>): ReactNode {
	const { SheetTextInput } = usePlatform();
	const insets = useSafeAreaInsets();
	useBackAction(onClose);
	useModalRegistration();

	return (
		<View
			role="dialog"
			aria-modal
			aria-label={title}
			onAccessibilityEscape={onClose}
			className="absolute inset-0"
		>
			<BottomSheet
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				enablePanDownToClose={isDismissible}
				enableContentPanningGesture={false}
				keyboardBlurBehavior="restore"
				topInset={insets.top + 16}
				animationConfigs={ANIMATION_CONFIG}
				backdropComponent={isDismissible ? SheetBackdrop : BlockingBackdrop}
				backgroundComponent={SheetBackground}
				handleComponent={SheetHandle}
				onClose={onClose}
			>
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 24 }}>
						<View className="flex-row items-center gap-3">
							<AppText variant="sheetTitle" role="heading" className="flex-1">
								{title}
							</AppText>
							<TextButton label={closeLabel} variant="tertiary" onPress={onClose} />
						</View>
						<TextInputComponentContext value={SheetTextInput}>
							{children}
						</TextInputComponentContext>
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused.
 *
 * The portal delivers props one render late, so the state of a controlled text input must live in a
 * component inside `children`, or in a store.
 */
export function ModalSheet(props: PropsWithChildren<ModalSheetProps>): ReactNode {
	const isScreenFocused = useIsFocused();
	useEffect(() => Keyboard.dismiss(), []);
	return (
		isScreenFocused && (
			<Portal>
				<SheetBody {...props} />
			</Portal>
		)
	);
}
