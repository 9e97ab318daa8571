import 'leaflet/dist/leaflet.css';

import { control, latLngBounds, map as createMap, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { isSingleLocation, type MapBounds } from '@/domain/map-pin';
import { MAP_PIN_SIZE, type MapViewProps } from '@/platform/place-platform';

import { CountryTileLayer, MAP_COLOURS } from './country-tile-layer';
import { LeafletMarkers, MAX_ZOOM, type LeafletViewport } from './leaflet-markers';

/** The outlines show no streets, so a single location is shown within its country. */
const SINGLE_LOCATION_ZOOM = 4;
const MAX_TILE_DELAY_MS = 150;

function fitCamera(map: LeafletMap, bounds: MapBounds): void {
	map.fitBounds(latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]), {
		animate: false,
		padding: [MAP_PIN_SIZE, map.getSize().y / 5],
		maxZoom: isSingleLocation(bounds) ? SINGLE_LOCATION_ZOOM : MAX_ZOOM,
	});
}

function readViewport(map: LeafletMap): LeafletViewport {
	const { lat: south, lng: west } = map.getBounds().getSouthWest();
	const { lat: north, lng: east } = map.getBounds().getNorthEast();
	return { map, zoom: map.getZoom(), bounds: { south, west, north, east } };
}

export function LeafletMapView({
	cameraBounds,
	colourScheme,
	...markerProps
}: MapViewProps): ReactNode {
	const containerRef = useRef<HTMLDivElement>(null);
	const [map, setMap] = useState<LeafletMap | null>(null);
	const [viewport, setViewport] = useState<LeafletViewport | null>(null);
	const isInteractive = markerProps.interaction !== undefined;

	const initializeMap = useEffectEvent((container: HTMLElement) => {
		const newMap = createMap(container, {
			maxZoom: MAX_ZOOM,
			zoomSnap: 0.25,
			keyboard: isInteractive,
			attributionControl: false,
			zoomControl: false,
			trackResize: false,
			// Leaflet throws when a map is removed during a zoom animation.
			zoomAnimation: false,
		});
		if (isInteractive) control.scale({ imperial: false }).addTo(newMap);
		// As on a phone, the tiles arrive after the screen has opened.
		const callbackId = requestIdleCallback(
			() => new CountryTileLayer(colourScheme).addTo(newMap),
			{ timeout: MAX_TILE_DELAY_MS },
		);
		newMap.on('unload', () => cancelIdleCallback(callbackId));
		return newMap.on('moveend', () => setViewport(readViewport(newMap)));
	});

	useEffect(() => {
		let currentMap: LeafletMap | undefined;
		// A screen that is not on top has no size, and Leaflet cannot fit bounds without one.
		const observer = new ResizeObserver(([entry]) => {
			if (!entry?.contentRect.height) return;
			currentMap ??= initializeMap(entry.target as HTMLElement);
			setMap(currentMap.invalidateSize());
		});
		if (containerRef.current) observer.observe(containerRef.current);
		return () => {
			observer.disconnect();
			currentMap?.remove();
		};
	}, []);

	useEffect(() => {
		if (map) fitCamera(map, cameraBounds);
	}, [map, cameraBounds]);

	useEffect(() => {
		if (viewport) markerProps.interaction?.onChangeVisibleBounds(viewport.bounds);
	}, [viewport, markerProps.interaction]);

	return (
		<div
			ref={containerRef}
			role="group"
			aria-label="Map"
			style={{
				position: 'absolute',
				inset: 0,
				isolation: 'isolate',
				background: MAP_COLOURS[colourScheme].water,
				pointerEvents: isInteractive ? 'auto' : 'none',
			}}
		>
			{viewport && <LeafletMarkers viewport={viewport} {...markerProps} />}
		</div>
	);
}
