import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { EventPhoto } from '@/domain/photo';
import type { PixelSize } from '@/domain/photo-size';

import { StoredImage } from '../ui/stored-image';

interface ZoomablePhotoProps {
	readonly photo: EventPhoto;
	readonly label: string;
	readonly pageSize: PixelSize;
	readonly isZoomed: boolean;
	readonly onChangeZoomed: (isZoomed: boolean) => void;
}

interface Offset {
	readonly x: number;
	readonly y: number;
}

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_DISTANCE = 24;

/** Limits `offset`, in unscaled points, so that no edge of the photo moves inside the page. */
function clampOffset(offset: Offset, scale: number, photo: PixelSize, page: PixelSize): Offset {
	'worklet';
	const fitScale = Math.min(page.width / photo.width, page.height / photo.height);
	const maxX = Math.max(0, photo.width * fitScale - page.width / scale) / 2;
	const maxY = Math.max(0, photo.height * fitScale - page.height / scale) / 2;
	return { x: clamp(offset.x, -maxX, maxX), y: clamp(offset.y, -maxY, maxY) };
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomablePhoto({
	photo,
	label,
	pageSize,
	isZoomed,
	onChangeZoomed,
}: ZoomablePhotoProps): ReactNode {
	const scale = useSharedValue(1);
	const offset = useSharedValue<Offset>({ x: 0, y: 0 });
	useEffect(() => {
		if (!isZoomed) scale.set(withTiming(1));
	}, [isZoomed, scale]);

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(MAX_TAP_DISTANCE)
		.onStart(({ x, y }) => {
			if (!isZoomed) {
				offset.set({ x: pageSize.width / 2 - x, y: pageSize.height / 2 - y });
				scale.set(withTiming(DOUBLE_TAP_SCALE));
			}
			scheduleOnRN(onChangeZoomed, !isZoomed);
		});
	const pinch = Gesture.Pinch()
		.onStart(({ focalX, focalY }) => {
			if (!isZoomed)
				offset.set({ x: pageSize.width / 2 - focalX, y: pageSize.height / 2 - focalY });
		})
		.onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
		.onEnd(() => scheduleOnRN(onChangeZoomed, scale.get() > 1));
	const pan = Gesture.Pan()
		.enabled(isZoomed)
		.onChange(({ changeX, changeY }) => {
			const { x, y } = clampOffset(offset.get(), scale.get(), photo, pageSize);
			offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
		});

	const animatedStyle = useAnimatedStyle(() => {
		const { x, y } = clampOffset(offset.get(), scale.get(), photo, pageSize);
		return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
	});

	return (
		<GestureDetector
			gesture={Gesture.Simultaneous(doubleTap, pinch, pan)}
			touchAction={isZoomed ? 'none' : 'pan-x'}
		>
			<View accessible role="img" aria-label={label} collapsable={false} className="flex-1">
				<Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
					<View className="pointer-events-none flex-1">
						<StoredImage path={photo.localUri} contentFit="contain" />
					</View>
				</Animated.View>
			</View>
		</GestureDetector>
	);
}
