import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useUniwind } from 'uniwind';

import { formatCoordinates } from '@/domain/coordinates';
import { isSingleLocation, type MapPin } from '@/domain/map-pin';
import { formatEventCount, formatInteger } from '@/domain/number-format';
import { MAP_PIN_SIZE, type MapViewProps } from '@/platform/place-platform';
import { usePlatform } from '@/providers/platform-provider';
import { usePalette } from '@/providers/theme-provider';

import { ThemedIcon } from '../ui/themed-icon';

const PIN_STYLE = { width: MAP_PIN_SIZE, height: MAP_PIN_SIZE };

/** At most five characters fit in a pin. */
function formatPinCount(eventCount: number): string {
	return eventCount < 10_000 ? formatInteger(eventCount) : `${Math.floor(eventCount / 1000)}k`;
}

function renderPin({ eventCount }: MapPin): ReactNode {
	return (
		<View className="items-center justify-center" style={PIN_STYLE}>
			<View
				className={twMerge(
					'size-9 items-center justify-center rounded-full border-2 border-surface bg-accent',
					eventCount > 1 && 'size-10',
					eventCount >= 100 && 'size-full',
				)}
			>
				{eventCount === 1 ? (
					<ThemedIcon icon={MapPinIcon} size={18} colour="accentForeground" />
				) : (
					<Text
						allowFontScaling={false}
						className={twMerge(
							'font-display text-accent-foreground',
							eventCount < 1000 ? 'text-[18px]' : 'text-[15px]',
						)}
					>
						{formatPinCount(eventCount)}
					</Text>
				)}
			</View>
		</View>
	);
}

function getPinLabel({ coordinates, bounds, eventCount, title }: MapPin): string {
	const subject = eventCount === 1 ? (title ?? 'Pin') : formatEventCount(eventCount);
	return `${subject} ${isSingleLocation(bounds) ? 'at' : 'around'} ${formatCoordinates(coordinates)}`;
}

/** The platform's map with the app's pins. Renders nothing in a build without a map. */
export function PinMap(
	props: Pick<MapViewProps, 'pins' | 'cameraBounds' | 'interaction'>,
): ReactNode {
	const { MapView } = usePlatform();
	const { accent } = usePalette();
	const colourScheme = useUniwind().theme === 'dark' ? 'dark' : 'light';
	return (
		MapView && (
			<MapView
				// Google Maps reads the scheme once, and keeps each pin as a bitmap.
				key={`${colourScheme} ${accent}`}
				{...props}
				colourScheme={colourScheme}
				renderPin={renderPin}
				getPinLabel={getPinLabel}
			/>
		)
	);
}
