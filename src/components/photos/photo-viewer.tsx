import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemePalette, NEUTRAL_COLOUR } from '@/domain/theme-palette';
import { useBackAction } from '@/hooks/use-back-action';

import { PagerControls, PhotoPager, type PhotoPagingProps } from './photo-pager';
import { ZoomablePhoto } from './zoomable-photo';
import { FocusedStatusBar } from '../layout/focused-status-bar';
import { useModalRegistration } from '../overlays/modal-registry';
import { IconButton } from '../ui/icon-button';

interface PhotoViewerProps extends PhotoPagingProps {
	/** Must unmount the viewer. */
	readonly onClose: () => void;
}

const BACKDROP_COLOUR = createThemePalette('dark', NEUTRAL_COLOUR).background;

function ViewerBody({ onClose, ...props }: PhotoViewerProps): ReactNode {
	const insets = useSafeAreaInsets();
	const [isZoomed, setIsZoomed] = useState(false);
	useBackAction(onClose);
	useModalRegistration();

	function changePhotoIndex(photoIndex: number): void {
		setIsZoomed(false);
		props.onChangePhotoIndex(photoIndex);
	}

	return (
		<View
			role="dialog"
			aria-modal
			aria-label="Photo viewer"
			onAccessibilityEscape={onClose}
			className="absolute inset-0"
			style={{ backgroundColor: BACKDROP_COLOUR }}
		>
			<PhotoPager
				{...props}
				onChangePhotoIndex={changePhotoIndex}
				isScrollEnabled={!isZoomed}
				renderPhoto={(photo, label, pageSize) => (
					<ZoomablePhoto
						photo={photo}
						label={label}
						pageSize={pageSize}
						isZoomed={isZoomed && photo === props.photos[props.photoIndex]}
						onChangeZoomed={setIsZoomed}
					/>
				)}
			/>
			<View className="absolute left-4" style={{ top: insets.top + 12 }}>
				<IconButton label="Close" icon={X} onPress={onClose} />
			</View>
			<View className="absolute self-center" style={{ bottom: insets.bottom + 16 }}>
				<PagerControls {...props} onChangePhotoIndex={changePhotoIndex} />
			</View>
		</View>
	);
}

/** Covers the screen while it is mounted and its screen is focused. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
	return (
		useIsFocused() && (
			<>
				<FocusedStatusBar backgroundColour={BACKDROP_COLOUR} />
				<Portal>
					<ViewerBody {...props} />
				</Portal>
			</>
		)
	);
}
