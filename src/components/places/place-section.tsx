import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatCoordinates } from '@/domain/coordinates';
import type { Coordinates, EventDetail } from '@/domain/event';
import { usePlatform } from '@/providers/platform-provider';

import { PinMap } from '../map/pin-map';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

function MiniMap({ latitude, longitude }: Coordinates): ReactNode {
	const mapProps = useMemo(() => {
		const bounds = { south: latitude, west: longitude, north: latitude, east: longitude };
		const pin = { coordinates: { latitude, longitude }, bounds, eventCount: 1, title: null };
		return { cameraBounds: bounds, pins: [pin] };
	}, [latitude, longitude]);
	return (
		<View className="-mx-2 mt-2 h-40 overflow-hidden rounded-2xl bg-default">
			<PinMap {...mapProps} />
		</View>
	);
}

export function PlaceSection({ event }: { readonly event: EventDetail }): ReactNode {
	const { MapView } = usePlatform();
	const { placeName, coordinates } = event;
	const [label, description] = [placeName, coordinates && formatCoordinates(coordinates)].filter(
		Boolean,
	);
	if (!label) return null;
	return (
		<RowGroup title="Place">
			<View>
				{MapView && coordinates && <MiniMap {...coordinates} />}
				<ListRow icon={MapPinIcon} label={label} description={description} />
			</View>
		</RowGroup>
	);
}
