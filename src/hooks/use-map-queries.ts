import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { MapBounds, MapPin } from '@/domain/map-pin';
import type { PinGrid } from '@/domain/pin-grid';
import { useJournal } from '@/providers/journal-provider';
import {
	countEventsWithoutCoordinates,
	listMapPins,
	listPinnedEventPage,
	type PinnedEvent,
} from '@/services/places/map-pin-service';

import { usePagedJournalQuery, type PagedQuery } from './use-journal-query';

// A visited tab stays mounted. These queries pause while it is hidden, so that they do not delay
// the screen that follows a save.

export function useMapPins(grid: PinGrid): UseQueryResult<MapPin[]> {
	const journal = useJournal();
	return useQuery({
		queryKey: ['content', 'mapPins', grid],
		queryFn: () => listMapPins(journal, grid),
		placeholderData: keepPreviousData,
		enabled: useIsFocused(),
	});
}

export function useEventCountWithoutCoordinates(): UseQueryResult<number> {
	const journal = useJournal();
	return useQuery({
		queryKey: ['content', 'eventCountWithoutCoordinates'],
		queryFn: () => countEventsWithoutCoordinates(journal),
		enabled: useIsFocused(),
	});
}

export function usePinnedEvents(bounds: MapBounds): PagedQuery<PinnedEvent> {
	return usePagedJournalQuery(['content', 'pinnedEvents', bounds], (journal, cursor) =>
		listPinnedEventPage(journal, bounds, cursor),
	);
}
