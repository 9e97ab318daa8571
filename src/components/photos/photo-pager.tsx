import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';

import type { EventPhoto } from '@/domain/photo';
import { formatPhotoPosition } from '@/domain/photo-format';
import type { PixelSize } from '@/domain/photo-size';

import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';

export interface PhotoPagingProps {
	readonly photos: readonly EventPhoto[];
	readonly photoIndex: number;
	readonly onChangePhotoIndex: (photoIndex: number) => void;
}

interface PhotoPagerProps extends PhotoPagingProps {
	readonly isScrollEnabled?: boolean;
	readonly renderPhoto: (photo: EventPhoto, label: string, pageSize: PixelSize) => ReactNode;
}

/** Fills its parent. Only the current photo and its neighbours are mounted, to bound memory. */
export function PhotoPager({
	photos,
	photoIndex,
	onChangePhotoIndex,
	isScrollEnabled = true,
	renderPhoto,
}: PhotoPagerProps): ReactNode {
	const scrollViewRef = useRef<ScrollView>(null);
	const scrolledIndexRef = useRef(photoIndex);
	const [pageSize, setPageSize] = useState<PixelSize>({ width: 0, height: 0 });

	function scrollToCurrentPhoto(): void {
		scrolledIndexRef.current = photoIndex;
		scrollViewRef.current?.scrollTo({ x: photoIndex * pageSize.width, animated: false });
	}

	function reportScrolledIndex({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
		// A late event from a hidden or unmounted view has a width of 0, and thus no valid index.
		const scrolledIndex = Math.round(contentOffset.x / layoutMeasurement.width);
		if (!photos[scrolledIndex] || scrolledIndex === scrolledIndexRef.current) return;
		scrolledIndexRef.current = scrolledIndex;
		onChangePhotoIndex(scrolledIndex);
	}

	// An index that a swipe reported needs no scrolling, which would interrupt that swipe.
	const followPhotoIndex = useEffectEvent(() => {
		if (photoIndex !== scrolledIndexRef.current) scrollToCurrentPhoto();
	});
	useLayoutEffect(() => followPhotoIndex(), [photoIndex]);

	return (
		<ScrollView
			ref={scrollViewRef}
			horizontal
			pagingEnabled
			tabIndex={0}
			scrollEnabled={isScrollEnabled}
			showsHorizontalScrollIndicator={false}
			scrollEventThrottle={32}
			onLayout={({ nativeEvent: { layout } }) => {
				// A covered screen can measure 0, and collapsing the pages would reset the offset.
				if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
			}}
			onContentSizeChange={scrollToCurrentPhoto}
			onScroll={({ nativeEvent }) => reportScrolledIndex(nativeEvent)}
			className="absolute inset-0"
		>
			{photos.map((photo, index) => (
				<View
					key={photo.id}
					aria-hidden={index !== photoIndex}
					className="overflow-hidden"
					style={pageSize}
				>
					{Math.abs(index - photoIndex) <= 1 &&
						renderPhoto(photo, formatPhotoPosition(index, photos.length), pageSize)}
				</View>
			))}
		</ScrollView>
	);
}

/** Pages without a swipe, for a pointer or a screen reader. */
export function PagerControls({
	photos,
	photoIndex,
	onChangePhotoIndex,
}: PhotoPagingProps): ReactNode {
	if (photos.length < 2) return null;
	return (
		<View className="flex-row items-center">
			<View className="absolute inset-1.5 rounded-full bg-surface" />
			<IconButton
				label="Previous photo"
				icon={ChevronLeft}
				variant="plain"
				isDisabled={photoIndex === 0}
				onPress={() => onChangePhotoIndex(photoIndex - 1)}
			/>
			<AppText aria-live="polite" className="font-medium text-sm tabular-nums">
				{`${photoIndex + 1} / ${photos.length}`}
			</AppText>
			<IconButton
				label="Next photo"
				icon={ChevronRight}
				variant="plain"
				isDisabled={photoIndex === photos.length - 1}
				onPress={() => onChangePhotoIndex(photoIndex + 1)}
			/>
		</View>
	);
}
