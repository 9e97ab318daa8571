import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { PagerControls, PhotoPager, type PhotoPagingProps } from './photo-pager';
import { PhotoViewer } from './photo-viewer';
import { StoredImage } from '../ui/stored-image';

export function PhotoCarousel(props: PhotoPagingProps): ReactNode {
	const [isViewerOpen, setIsViewerOpen] = useState(false);
	return (
		<View className="aspect-[4/3] w-full bg-border">
			<PhotoPager
				{...props}
				renderPhoto={(photo, label) => (
					<Pressable
						role="button"
						aria-label={label}
						accessibilityHint="Opens the photo full screen"
						tabIndex={photo === props.photos[props.photoIndex] ? 0 : -1}
						onPress={() => setIsViewerOpen(true)}
						className="flex-1 active:opacity-90"
					>
						<StoredImage path={photo.localUri} />
					</Pressable>
				)}
			/>
			<View className="absolute right-2.5 bottom-2.5">
				<PagerControls {...props} />
			</View>
			{isViewerOpen && <PhotoViewer {...props} onClose={() => setIsViewerOpen(false)} />}
		</View>
	);
}
