import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { findEnclosingBounds } from '@/domain/map-pin';
import { formatEventCount, selectPluralForm } from '@/domain/number-format';
import { WORLD_PIN_GRID } from '@/domain/pin-grid';
import { useEventCountWithoutCoordinates, useMapPins } from '@/hooks/use-map-queries';
import { usePlatform } from '@/providers/platform-provider';

import { JournalMap } from './journal-map';
import { openNewEventEditor } from '../layout/navigation-actions';
import { TitledScreen } from '../layout/screen-frame';
import { NoticeBanner } from '../ui/notice-banner';
import { QueryBoundary, StatusMessage } from '../ui/status-message';
import { TextButton } from '../ui/text-button';

function MissingCoordinatesBanner(): ReactNode {
	const eventCount = useEventCountWithoutCoordinates().data;
	if (!eventCount) return null;
	const verb = selectPluralForm(eventCount, 'has', 'have');
	return (
		<View className="mx-4 mt-3">
			<NoticeBanner
				icon={MapPinOff}
				message={`${formatEventCount(eventCount)} ${verb} no coordinates`}
			/>
		</View>
	);
}

function MapContent(): ReactNode {
	const query = useMapPins(WORLD_PIN_GRID);
	const bounds = findEnclosingBounds(query.data ?? []);
	return (
		<>
			{/* The key fits the map again after an edit has changed the bounds. */}
			{bounds && <JournalMap key={JSON.stringify(bounds)} enclosingBounds={bounds} />}
			{/* Queries run one at a time, so the count waits for the pins. */}
			{query.isSuccess && <MissingCoordinatesBanner />}
			{!bounds && (
				<ScrollView>
					<QueryBoundary query={query}>
						<StatusMessage
							icon={MapIcon}
							title="No pins yet"
							description="A memory appears here when you add your current location or a photo's place to it."
						>
							<TextButton label="Add a memory" onPress={openNewEventEditor} />
						</StatusMessage>
					</QueryBoundary>
				</ScrollView>
			)}
		</>
	);
}

export function MapScreen(): ReactNode {
	const { MapView } = usePlatform();
	return (
		<TitledScreen isTab title="Map">
			{MapView ? (
				<MapContent />
			) : (
				<ScrollView>
					<StatusMessage
						icon={MapPinOff}
						title="Map unavailable"
						description="This version of Daymark was built without a Google Maps key. Places and coordinates are still saved with your memories."
					/>
				</ScrollView>
			)}
		</TitledScreen>
	);
}
