import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	getLastKnownPositionAsync,
	requestForegroundPermissionsAsync,
	type LocationObject,
} from 'expo-location';

import type { Coordinates } from '@/domain/event';
import type { LocationSource } from '@/platform/place-platform';

import { convertPermissionResponse, convertPromptResponse } from '../permission-state';

function getCoordinates({ coords }: LocationObject): Coordinates {
	return { latitude: coords.latitude, longitude: coords.longitude };
}

export const nativeLocationSource: LocationSource = {
	getPermission: () => getForegroundPermissionsAsync().then(convertPermissionResponse),
	requestPermission: () => requestForegroundPermissionsAsync().then(convertPromptResponse),
	getCurrentPosition: async () =>
		getCoordinates(await getCurrentPositionAsync({ accuracy: Accuracy.High })),
	async getLastKnownPosition(maxAgeMs) {
		const location = await getLastKnownPositionAsync({ maxAge: maxAgeMs });
		return location && getCoordinates(location);
	},
};
