import { divIcon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import Supercluster from 'supercluster';

import {
	getMapPinKey,
	mergeMapPins,
	wrapLongitude,
	type MapBounds,
	type MapPin,
} from '@/domain/map-pin';
import { MAP_PIN_SIZE, type MapViewProps } from '@/platform/place-platform';

export interface LeafletViewport {
	readonly map: LeafletMap;
	readonly bounds: MapBounds;
	readonly zoom: number;
}

interface LeafletMarkersProps extends Omit<MapViewProps, 'cameraBounds' | 'colourScheme'> {
	readonly viewport: LeafletViewport;
}

export const MAX_ZOOM = 19;

function LeafletMarker({
	pin,
	viewport: { map, bounds },
	interaction,
	renderPin,
	getPinLabel,
}: Omit<LeafletMarkersProps, 'pins'> & { readonly pin: MapPin }): ReactNode {
	const [element] = useState(() => document.createElement('div'));
	const { latitude } = pin.coordinates;
	// Leaflet repeats the world but not its markers, so each goes to the copy that is in view.
	const longitude = wrapLongitude(pin.coordinates.longitude, (bounds.west + bounds.east) / 2);
	const handleClick = useEffectEvent(() => interaction?.onPressPin(pin));

	useEffect(() => {
		const icon = divIcon({
			html: element,
			className: '',
			iconSize: [MAP_PIN_SIZE, MAP_PIN_SIZE],
		});
		// Unlike a DOM click, Leaflet's does not fire after a drag.
		const marker = createMarker([latitude, longitude], { icon, keyboard: false })
			.on('click', () => handleClick())
			.addTo(map);
		return () => void marker.remove();
	}, [map, element, latitude, longitude]);

	return createPortal(
		<div
			role={interaction ? 'button' : 'img'}
			aria-label={getPinLabel(pin)}
			tabIndex={interaction && 0}
			onKeyDown={({ key }) => {
				if (key === 'Enter' || key === ' ') interaction?.onPressPin(pin);
			}}
		>
			{renderPin(pin)}
		</div>,
		element,
	);
}

/** Clusters `pins` with supercluster, the engine inside react-native-map-clustering. */
export function LeafletMarkers({ pins, ...markerProps }: LeafletMarkersProps): ReactNode {
	const index = useMemo(
		() =>
			new Supercluster<MapPin>({ radius: MAP_PIN_SIZE, extent: 256, maxZoom: MAX_ZOOM }).load(
				pins.map((pin) => ({
					type: 'Feature',
					properties: pin,
					geometry: {
						type: 'Point',
						coordinates: [pin.coordinates.longitude, pin.coordinates.latitude],
					},
				})),
			),
		[pins],
	);
	const { bounds, zoom } = markerProps.viewport;
	return index
		.getClusters([bounds.west, bounds.south, bounds.east, bounds.north], zoom)
		.map(({ properties }) =>
			'cluster_id' in properties
				? mergeMapPins(
						index
							.getLeaves(properties.cluster_id, Infinity)
							.map((leaf) => leaf.properties),
					)
				: properties,
		)
		.map((pin) => <LeafletMarker key={getMapPinKey(pin)} pin={pin} {...markerProps} />);
}
