import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { PlacePlatform } from '@/platform/place-platform';

import { nativeLocationSource } from './native-location-source';
import { NativeMapView } from './native-map-view';

export function createPlaceAdapters(): PlacePlatform {
	// iOS uses Apple Maps, which needs no key.
	const isMapAvailable =
		Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
	return { locationSource: nativeLocationSource, MapView: isMapAvailable ? NativeMapView : null };
}
