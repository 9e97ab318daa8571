import type { UseQueryResult } from '@tanstack/react-query';

import type { Coordinates } from '@/domain/event';
import type { PermissionState } from '@/platform/permission';
import { usePlatform } from '@/providers/platform-provider';
import { findNearbyPlaceName } from '@/services/places/nearby-place-service';
import { searchSavedPlaces, type SavedPlace } from '@/services/places/saved-place-service';

import { useDeviceQuery } from './use-device-query';
import { useJournalQuery } from './use-journal-query';

export function useSavedPlaces(text: string): UseQueryResult<SavedPlace[]> {
	return useJournalQuery(
		['content', 'savedPlaces', text],
		(journal) => searchSavedPlaces(journal, text),
		{ shouldKeepPreviousData: true },
	);
}

export function useNearbyPlaceName(coordinates: Coordinates | null): UseQueryResult<string | null> {
	return useJournalQuery(
		['content', 'nearbyPlaceName', coordinates],
		async (journal) => coordinates && findNearbyPlaceName(journal, coordinates),
	);
}

export function useLocationPermission(): PermissionState | undefined {
	return useDeviceQuery('locationPermission', usePlatform().locationSource.getPermission).data;
}
