import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPhotoPosition } from '@/domain/photo-format';
import { createPhotoOffer } from '@/domain/photo-offer';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';

import { ModalSheet } from '../overlays/modal-sheet';
import { PressableRow } from '../ui/list-row';
import { StoredImage } from '../ui/stored-image';

interface PhotoSheetProps extends DraftFieldProps {
	readonly photoId: string;
	readonly onRequestOffer: () => void;
	readonly onClose: () => void;
}

export function PhotoSheet({
	session,
	photoId,
	onRequestOffer,
	onClose,
}: PhotoSheetProps): ReactNode {
	const [photos] = useDraftValue(session, 'photos');
	const photoIndex = photos.findIndex(({ id }) => id === photoId);
	const photo = photos[photoIndex];
	if (!photo) return null;

	const hasOffer = createPhotoOffer([photo], session.store.getState().draft.values) !== null;
	const noOfferReason = createPhotoOffer([photo]) ? 'Already in use' : 'No date or place to use';
	const moves = [
		{ label: 'Make cover photo', icon: ArrowLeftToLine, targetIndex: 0 },
		{ label: 'Move earlier', icon: ArrowLeft, targetIndex: photoIndex - 1 },
		{ label: 'Move later', icon: ArrowRight, targetIndex: photoIndex + 1 },
	];

	return (
		<ModalSheet title={formatPhotoPosition(photoIndex, photos.length)} onClose={onClose}>
			<View className="h-44 overflow-hidden rounded-2xl bg-default">
				<StoredImage path={photo.localUri} contentFit="contain" />
			</View>
			<View>
				<PressableRow
					icon={CalendarCheck}
					label="Use this photo's date and place"
					description={hasOffer ? null : noOfferReason}
					trailingIcon={null}
					isDisabled={!hasOffer}
					onPress={() => {
						onRequestOffer();
						onClose();
					}}
				/>
				{photos.length > 1 &&
					moves.map(({ targetIndex, ...rowProps }) => (
						<PressableRow
							key={rowProps.label}
							{...rowProps}
							trailingIcon={null}
							isDisabled={targetIndex === photoIndex || !photos[targetIndex]}
							onPress={() =>
								session.dispatch({ type: 'movePhoto', photoId, targetIndex })
							}
						/>
					))}
				<PressableRow
					icon={Trash}
					label="Remove photo"
					trailingIcon={null}
					onPress={() => {
						session.dispatch({ type: 'removePhoto', photoId });
						onClose();
					}}
				/>
			</View>
		</ModalSheet>
	);
}
