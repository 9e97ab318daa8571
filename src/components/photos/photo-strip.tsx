import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { getThumbnailPath } from '@/domain/photo';
import { formatPhotoPosition } from '@/domain/photo-format';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';
import { usePalette } from '@/providers/theme-provider';

import { AppText, MAX_DISPLAY_FONT_SCALE } from '../ui/app-text';
import { StoredImage } from '../ui/stored-image';
import { ThemedIcon } from '../ui/themed-icon';

interface PhotoStripProps extends DraftFieldProps {
	readonly queuedPhotoIds: readonly string[];
	readonly isPicking: boolean;
	readonly onSelectPhoto: (photoId: string) => void;
	readonly onAddPhotos: () => void;
}

const TILE_CLASS_NAME = 'size-20 items-center justify-center overflow-hidden rounded-2xl';

/** The thumbnails scroll; the button that adds photos stays visible after them. */
export function PhotoStrip({
	session,
	queuedPhotoIds,
	isPicking,
	onSelectPhoto,
	onAddPhotos,
}: PhotoStripProps): ReactNode {
	const { muted } = usePalette();
	const [photos] = useDraftValue(session, 'photos');
	const tileCount = photos.length + queuedPhotoIds.length;
	const isFull = tileCount >= MAX_PHOTO_COUNT;
	return (
		<View className="flex-row gap-2">
			{tileCount > 0 && (
				<ScrollView
					horizontal
					tabIndex={0}
					keyboardShouldPersistTaps="handled"
					style={{ flexGrow: 0 }}
					contentContainerClassName="gap-2"
				>
					{photos.map(({ id, localUri }, index) => (
						<Pressable
							key={id}
							role="button"
							aria-label={formatPhotoPosition(index, photos.length)}
							onPress={() => onSelectPhoto(id)}
							className={twMerge(TILE_CLASS_NAME, 'bg-border active:opacity-70')}
						>
							<StoredImage path={getThumbnailPath(localUri)} />
						</Pressable>
					))}
					{queuedPhotoIds.map((id) => (
						<View key={id} className={twMerge(TILE_CLASS_NAME, 'bg-border')}>
							<ThemedIcon icon={ImageIcon} colour="muted" />
						</View>
					))}
				</ScrollView>
			)}
			<Pressable
				role="button"
				aria-label="Add photos"
				aria-busy={isPicking}
				disabled={isFull}
				onPress={onAddPhotos}
				className={twMerge(
					TILE_CLASS_NAME,
					'gap-1 border border-dashed border-muted active:opacity-60',
					isFull && 'border-border',
				)}
			>
				{isPicking ? (
					<ActivityIndicator aria-hidden color={muted} />
				) : (
					<ThemedIcon icon={isFull ? ImageIcon : ImagePlus} colour="muted" />
				)}
				<AppText
					variant="caption"
					maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
					className="text-center"
				>
					{isFull ? `${MAX_PHOTO_COUNT} of ${MAX_PHOTO_COUNT}` : 'Add photos'}
				</AppText>
			</Pressable>
		</View>
	);
}
