import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatCoordinates } from '@/domain/coordinates';
import type { MapPin } from '@/domain/map-pin';
import { formatEventCount } from '@/domain/number-format';
import { usePinnedEvents } from '@/hooks/use-map-queries';

import { ModalSheet } from '../overlays/modal-sheet';
import { EventRow } from '../timeline/event-row';
import { AppText } from '../ui/app-text';
import { QueryBoundary } from '../ui/status-message';
import { TextButton } from '../ui/text-button';

interface PinPreviewSheetProps {
	readonly pin: MapPin;
	readonly onClose: () => void;
}

/** Previews the events of a pin. It opens again after Back from one of them, unless none remains. */
export function PinPreviewSheet({ pin, onClose }: PinPreviewSheetProps): ReactNode {
	const query = usePinnedEvents(pin.bounds);
	const isListComplete = query.status === 'success' && !query.hasNextPage;
	const eventCount = isListComplete ? query.items.length : pin.eventCount;
	useEffect(() => {
		if (eventCount === 0) onClose();
	}, [eventCount, onClose]);

	return (
		<ModalSheet title={formatEventCount(eventCount)} closeLabel="Close" onClose={onClose}>
			<AppText variant="secondary" className="-mt-3">
				{formatCoordinates(pin.coordinates)}
			</AppText>
			<View>
				<QueryBoundary query={query}>
					{query.items.map((event) => (
						<EventRow key={event.id} event={event} annotation={event.placeName} />
					))}
				</QueryBoundary>
			</View>
			{query.hasNextPage && (
				<TextButton label="Show more" variant="tertiary" onPress={query.loadNextPage} />
			)}
		</ModalSheet>
	);
}
