import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Maximize from 'lucide-react-native/icons/maximize';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { isSingleLocation, type MapBounds, type MapPin } from '@/domain/map-pin';
import { createPinGrid, WORLD_PIN_GRID } from '@/domain/pin-grid';
import { useMapPins } from '@/hooks/use-map-queries';

import { PinMap } from './pin-map';
import { PinPreviewSheet } from './pin-preview-sheet';
import { IconButton } from '../ui/icon-button';
import { NoticeBanner } from '../ui/notice-banner';

const NO_PINS: readonly MapPin[] = [];

/** Starts fitted to `enclosingBounds`, and loads the pins of the visible area as the camera moves. */
export function JournalMap({
	enclosingBounds,
}: {
	readonly enclosingBounds: MapBounds;
}): ReactNode {
	const [cameraBounds, setCameraBounds] = useState(enclosingBounds);
	const [grid, setGrid] = useState(WORLD_PIN_GRID);
	const [selectedPin, setSelectedPin] = useState<MapPin | null>(null);
	const { data: pins = NO_PINS, isError, refetch } = useMapPins(grid);
	const interaction = useMemo(
		() => ({
			onPressPin: (pin: MapPin) =>
				isSingleLocation(pin.bounds)
					? setSelectedPin(pin)
					: setCameraBounds({ ...pin.bounds }),
			onChangeVisibleBounds: (bounds: MapBounds) => setGrid(createPinGrid(bounds)),
		}),
		[],
	);

	return (
		<View className="absolute inset-0">
			<PinMap pins={pins} cameraBounds={cameraBounds} interaction={interaction} />
			<View className="absolute right-4 bottom-8">
				<IconButton
					label="Show all pins"
					icon={Maximize}
					onPress={() => setCameraBounds({ ...enclosingBounds })}
				/>
			</View>
			{isError && (
				<View className="absolute right-18 bottom-8 left-4">
					<NoticeBanner
						isError
						icon={CircleAlert}
						message="Couldn't load the pins."
						action={{ label: 'Retry', onPress: () => void refetch() }}
					/>
				</View>
			)}
			{selectedPin && (
				<PinPreviewSheet pin={selectedPin} onClose={() => setSelectedPin(null)} />
			)}
		</View>
	);
}
