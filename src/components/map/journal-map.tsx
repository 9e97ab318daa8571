import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Maximize from 'lucide-react-native/icons/maximize';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
	isSingleLocation,
	mergePinsAcrossAntimeridian,
	type MapBounds,
	type MapPin,
} from '@/domain/map-pin';
import { createPinGrid, WORLD_PIN_GRID } from '@/domain/pin-grid';
import { useMapPins } from '@/hooks/use-map-queries';

import { PinMap } from './pin-map';
import { PinPreviewSheet } from './pin-preview-sheet';
import { IconButton } from '../ui/icon-button';
import { NoticeBanner } from '../ui/notice-banner';

/** The approximate number of pins that fit across a phone's screen. */
const PINS_PER_SCREEN_WIDTH = 8;

/** Starts fitted to `enclosingBounds`, and loads the pins of the visible area as the camera moves. */
export function JournalMap({
	enclosingBounds,
}: {
	readonly enclosingBounds: MapBounds;
}): ReactNode {
	const [cameraBounds, setCameraBounds] = useState(enclosingBounds);
	const [visibleBounds, setVisibleBounds] = useState(WORLD_PIN_GRID.bounds);
	const [selectedPin, setSelectedPin] = useState<MapPin | null>(null);
	const { data: loadedPins, isError, refetch } = useMapPins(createPinGrid(visibleBounds));
	const pinWidthDegrees = (visibleBounds.east - visibleBounds.west) / PINS_PER_SCREEN_WIDTH;
	const pins = useMemo(
		() => mergePinsAcrossAntimeridian(loadedPins ?? [], pinWidthDegrees),
		[loadedPins, pinWidthDegrees],
	);
	const interaction = useMemo(
		() => ({
			onPressPin: (pin: MapPin) =>
				isSingleLocation(pin.bounds)
					? setSelectedPin(pin)
					: setCameraBounds({ ...pin.bounds }),
			onChangeVisibleBounds: setVisibleBounds,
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
