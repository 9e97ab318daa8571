import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatEventDateTime } from '@/domain/date-format';
import { useEventDetail } from '@/hooks/use-event-queries';
import { useDateFormatter } from '@/providers/clock-provider';

import { CounterCard } from './counter-card';
import { DetailActions } from './detail-actions';
import { DetailFrame } from './detail-frame';
import { EventAttributes } from './event-attributes';
import { MissingEventScreen } from './missing-event-screen';
import { useEventDeletion } from './use-event-deletion';
import { PhotoCarousel } from '../photos/photo-carousel';
import { PhotoDetails } from '../photos/photo-details';
import { PlaceSection } from '../places/place-section';
import { ReminderSection } from '../reminders/reminder-section';
import { AppText } from '../ui/app-text';

const MAX_LARGE_TITLE_LENGTH = 48;

export function DetailScreen(): ReactNode {
	const { eventId } = useLocalSearchParams<{ eventId: string }>();
	const query = useEventDetail(eventId);
	const formatDate = useDateFormatter();
	const { deletedEvent, confirmAndDelete } = useEventDeletion();
	const [selectedPhotoIndex, setSelectedPhotoIndex] = useState(0);

	const event = query.data ?? deletedEvent;
	if (!event) return <MissingEventScreen query={query} />;
	const photoIndex = Math.min(selectedPhotoIndex, event.photos.length - 1);
	const photo = event.photos[photoIndex];

	return (
		<DetailFrame
			actions={<DetailActions event={event} onDelete={() => void confirmAndDelete(event)} />}
			hero={
				photo && (
					<PhotoCarousel
						photos={event.photos}
						photoIndex={photoIndex}
						onChangePhotoIndex={setSelectedPhotoIndex}
					/>
				)
			}
		>
			<View>
				<AppText
					variant={event.title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'title'}
					role="heading"
					selectable
				>
					{event.title}
				</AppText>
				<AppText variant="secondary">{formatEventDateTime(event, formatDate)}</AppText>
			</View>
			{event.showCounter && <CounterCard event={event} />}
			{event.notes ? (
				<AppText variant="prose" selectable>
					{event.notes}
				</AppText>
			) : null}
			{photo && <PhotoDetails photo={photo} />}
			<PlaceSection event={event} />
			<EventAttributes event={event} />
			<ReminderSection event={event} />
		</DetailFrame>
	);
}
