import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCoordinates } from '@/domain/coordinates';
import { MAX_PLACE_NAME_LENGTH } from '@/domain/limits';
import { normalizeSingleLine } from '@/domain/text-schema';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';
import { useNearbyPlaceName } from '@/hooks/use-place-queries';

import { CurrentLocationOption, PhotoPositionOptions, SavedPlaceOptions } from './place-options';
import { SheetRow } from '../overlays/sheet-row';
import { IconButton } from '../ui/icon-button';
import { LimitedTextField } from '../ui/limited-text-field';
import { NoticeBanner } from '../ui/notice-banner';

function PlaceForm({ session }: DraftFieldProps): ReactNode {
	const [placeName, setPlaceName] = useDraftValue(session, 'placeName');
	const [coordinates, setCoordinates] = useDraftValue(session, 'coordinates');
	const nearbyName = useNearbyPlaceName(coordinates).data;
	return (
		// The minimum height keeps the field in place while typing changes the search results.
		<View className="min-h-[540px] gap-2">
			<View>
				<LimitedTextField
					label="Place name"
					placeholder={coordinates ? 'Name this place' : 'Type or search for a place'}
					className="pr-12"
					autoCapitalize="words"
					returnKeyType="done"
					value={placeName}
					characterLimit={MAX_PLACE_NAME_LENGTH}
					onChangeText={setPlaceName}
				/>
				{placeName ? (
					<View className="absolute top-0.5 right-px">
						<IconButton
							label="Remove place name"
							icon={X}
							variant="plain"
							colour="muted"
							onPress={() => setPlaceName('')}
						/>
					</View>
				) : null}
			</View>
			{coordinates && (
				<NoticeBanner
					icon={MapPin}
					message={formatCoordinates(coordinates)}
					dismissAction={{
						label: 'Remove coordinates',
						onPress: () => setCoordinates(null),
					}}
				/>
			)}
			{nearbyName && nearbyName !== placeName ? (
				<NoticeBanner
					icon={MapPinned}
					message={`Near your saved place “${nearbyName}”`}
					action={{ label: 'Use name', onPress: () => setPlaceName(nearbyName) }}
				/>
			) : null}
			<View className="px-2">
				<CurrentLocationOption session={session} />
				<SavedPlaceOptions session={session} />
				<PhotoPositionOptions session={session} />
			</View>
		</View>
	);
}

export function PlaceField({ session }: DraftFieldProps): ReactNode {
	const [placeName] = useDraftValue(session, 'placeName');
	const [coordinates] = useDraftValue(session, 'coordinates');
	return (
		<SheetRow
			icon={MapPin}
			label="Place"
			// On a narrow screen, the text wraps only after its comma.
			description={coordinates && formatCoordinates(coordinates).replaceAll('° ', '°\u00A0')}
			value={normalizeSingleLine(placeName) || (coordinates ? 'Add a name' : 'Add')}
			renderContent={() => <PlaceForm session={session} />}
		/>
	);
}
