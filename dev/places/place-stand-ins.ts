import type { Coordinates } from '@/domain/event';
import type { LocationSource, PlacePlatform } from '@/platform/place-platform';

import { LeafletMapView } from './leaflet-map-view';
import { createPersistedStore } from '../browser/persisted-store';
import { createSimulatedPermission } from '../browser/simulated-permission';
import { COORDINATES_BY_PLACE } from '../sample-data/vocabulary';

export const SIGNAL_STATES = ['available', 'slow', 'no signal', 'location off'] as const;

const SLOW_SIGNAL_DELAY_MS = 4000;

export const locationPermission = createSimulatedPermission('locationPermission');

export const locationStore = createPersistedStore('location', {
	signalState: 'available' as (typeof SIGNAL_STATES)[number],
	position: COORDINATES_BY_PLACE.Bilbao as Coordinates,
});

const simulatedLocationSource: LocationSource = {
	...locationPermission,
	getCurrentPosition: () =>
		new Promise((resolve, reject) => {
			const { signalState, position } = locationStore.getState();
			if (signalState === 'available') resolve(position);
			if (signalState === 'slow') setTimeout(() => resolve(position), SLOW_SIGNAL_DELAY_MS);
			if (signalState === 'location off') reject(new Error('Location services are disabled'));
		}),
	// The simulated phone caches no position, so that "no signal" ends in a timeout.
	getLastKnownPosition: async () => null,
};

export const placeStandIns: PlacePlatform = {
	locationSource: simulatedLocationSource,
	MapView: LeafletMapView,
};
