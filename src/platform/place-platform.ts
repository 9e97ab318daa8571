import type { ComponentType, ReactNode } from 'react';

import type { Coordinates } from '@/domain/event';
import type { MapBounds, MapPin } from '@/domain/map-pin';
import type { ColourScheme } from '@/domain/theme-palette';

import type { PermissionState } from './permission';

export interface LocationSource {
	readonly getPermission: () => Promise<PermissionState>;
	/** Shows the system prompt only while the permission is undetermined. */
	readonly requestPermission: () => Promise<PermissionState>;
	/** Rejects when location services are off. Never settles without a signal. */
	readonly getCurrentPosition: () => Promise<Coordinates>;
	readonly getLastKnownPosition: (maxAgeMs: number) => Promise<Coordinates | null>;
}

/** The width and height, in points, of the result of `renderPin`. */
export const MAP_PIN_SIZE = 48;

interface MapInteraction {
	readonly onPressPin: (pin: MapPin) => void;
	/** Called when the camera stops moving. */
	readonly onChangeVisibleBounds: (bounds: MapBounds) => void;
}

/** The map fills its parent. It clusters close pins with `mergeMapPins` before it draws them. */
export interface MapViewProps {
	/** A new array rebuilds the cluster index. */
	readonly pins: readonly MapPin[];
	/** The camera fits these bounds, with padding, initially and whenever the object changes. */
	readonly cameraBounds: MapBounds;
	/** Only the initial value applies. */
	readonly colourScheme: ColourScheme;
	/** Omitted for a static map. */
	readonly interaction?: MapInteraction;
	/** The result is centred on the pin's coordinates. */
	readonly renderPin: (pin: MapPin) => ReactNode;
	readonly getPinLabel: (pin: MapPin) => string;
}

export interface PlacePlatform {
	readonly locationSource: LocationSource;
	/** `null` in an Android build without a Google Maps key, where mounting a map crashes. */
	readonly MapView: ComponentType<MapViewProps> | null;
}
