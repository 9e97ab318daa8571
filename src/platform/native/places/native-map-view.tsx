import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { Marker, type LatLng } from 'react-native-maps';
import type Supercluster from 'supercluster';

import { getMapPinKey, mergeMapPins, type MapPin } from '@/domain/map-pin';
import { MAP_PIN_SIZE, type MapViewProps } from '@/platform/place-platform';

import { convertBoundsToRegion, convertRegionToBounds } from './map-region';

interface PinMarkerProps extends Pick<MapViewProps, 'interaction' | 'renderPin' | 'getPinLabel'> {
	/** `ClusteredMapView` indexes each child that has this prop, together with its other props. */
	readonly coordinate: LatLng;
	readonly pin: MapPin;
}

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function PinMarker({
	coordinate,
	pin,
	interaction,
	renderPin,
	getPinLabel,
}: PinMarkerProps): ReactNode {
	return (
		<Marker
			coordinate={coordinate}
			anchor={CENTRE_ANCHOR}
			accessibilityLabel={getPinLabel(pin)}
			onPress={() => interaction?.onPressPin(pin)}
		>
			<View
				accessible
				collapsable={false}
				role={interaction ? 'button' : 'img'}
				aria-label={getPinLabel(pin)}
			>
				{renderPin(pin)}
			</View>
		</Marker>
	);
}

function findClusterPin(
	index: Supercluster<PinMarkerProps> | null,
	clusterId: number,
): MapPin | null {
	try {
		const leaves = index?.getLeaves(clusterId, Infinity);
		return leaves ? mergeMapPins(leaves.map(({ properties }) => properties.pin)) : null;
	} catch {
		// A region change that coincides with new pins yields clusters of the previous index.
		return null;
	}
}

export function NativeMapView({
	pins,
	cameraBounds,
	colourScheme,
	interaction,
	renderPin,
	getPinLabel,
}: MapViewProps): ReactNode {
	const mapRef = useRef<MapView | null>(null);
	const clusterIndexRef = useRef<Supercluster<PinMarkerProps>>(null);
	const [initialBounds] = useState(cameraBounds);
	const renderMarker = useCallback(
		(pin: MapPin) => (
			<PinMarker
				key={getMapPinKey(pin)}
				coordinate={pin.coordinates}
				pin={pin}
				interaction={interaction}
				renderPin={renderPin}
				getPinLabel={getPinLabel}
			/>
		),
		[interaction, renderPin, getPinLabel],
	);
	// `ClusteredMapView` rebuilds its index whenever `children` changes.
	const markers = useMemo(() => pins.map(renderMarker), [pins, renderMarker]);

	useEffect(() => {
		if (cameraBounds !== initialBounds)
			mapRef.current?.animateToRegion(convertBoundsToRegion(cameraBounds));
	}, [cameraBounds, initialBounds]);

	return (
		<View style={StyleSheet.absoluteFill} pointerEvents={interaction ? 'auto' : 'none'}>
			<ClusteredMapView
				// The library passes the instance, although it declares the parameter as a ref.
				mapRef={(instance) => void (mapRef.current = instance as unknown as MapView | null)}
				superClusterRef={clusterIndexRef}
				style={StyleSheet.absoluteFill}
				initialRegion={convertBoundsToRegion(initialBounds)}
				userInterfaceStyle={colourScheme}
				radius={MAP_PIN_SIZE}
				animationEnabled={false}
				spiralEnabled={false}
				moveOnMarkerPress={false}
				pitchEnabled={false}
				rotateEnabled={false}
				toolbarEnabled={false}
				renderCluster={({ id }: { id: number }) => {
					const pin = findClusterPin(clusterIndexRef.current, id);
					return pin && renderMarker(pin);
				}}
				onRegionChangeComplete={(region) =>
					interaction?.onChangeVisibleBounds(convertRegionToBounds(region))
				}
			>
				{markers}
			</ClusteredMapView>
		</View>
	);
}
