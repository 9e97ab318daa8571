import { dequal } from 'dequal';
import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { formatCoordinates } from '@/domain/coordinates';
import { getPhotoCoordinates } from '@/domain/photo-offer';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';
import { useLocationPermission, useSavedPlaces } from '@/hooks/use-place-queries';
import type { SavedPlace } from '@/services/places/saved-place-service';

import { usePositionRequest } from './use-position-request';
import { AppText } from '../ui/app-text';
import { PressableRow } from '../ui/list-row';
import { QueryBoundary } from '../ui/status-message';

function OptionHeading({ title }: { readonly title: string }): ReactNode {
	return (
		<AppText variant="sectionLabel" role="heading" className="mt-4 mb-1">
			{title}
		</AppText>
	);
}

export function CurrentLocationOption({ session }: DraftFieldProps): ReactNode {
	const permissionState = useLocationPermission();
	const { isPending, isDenied, startRequest } = usePositionRequest(session);
	const canRequestPermission = permissionState === 'undetermined' && !isDenied;
	if (permissionState !== 'granted' && !canRequestPermission) return null;
	return (
		<PressableRow
			icon={LocateFixed}
			label={isPending ? 'Finding your location…' : 'Use current location'}
			trailingIcon={null}
			isDisabled={isPending}
			onPress={startRequest}
		/>
	);
}

/** Offers each distinct position of the draft's photos. */
export function PhotoPositionOptions({ session }: DraftFieldProps): ReactNode {
	const [photos] = useDraftValue(session, 'photos');
	const [coordinates, setCoordinates] = useDraftValue(session, 'coordinates');
	const options = photos
		.flatMap((photo, photoIndex) => {
			const position = getPhotoCoordinates(photo);
			return position ? { photoIndex, position, text: formatCoordinates(position) } : [];
		})
		.filter(
			(option, _, allOptions) =>
				allOptions.find(({ text }) => text === option.text) === option,
		);
	if (options.length === 0) return null;
	return (
		<>
			<OptionHeading title="From a photo" />
			{options.map(({ photoIndex, position, text }) => (
				<PressableRow
					key={text}
					icon={ImageIcon}
					label={`Photo ${photoIndex + 1}`}
					description={text}
					trailingIcon={dequal(position, coordinates) ? Check : null}
					onPress={() => setCoordinates(position)}
				/>
			))}
		</>
	);
}

export function SavedPlaceOptions({ session }: DraftFieldProps): ReactNode {
	const [placeName] = useDraftValue(session, 'placeName');
	const [coordinates] = useDraftValue(session, 'coordinates');
	const query = useSavedPlaces(placeName);

	function applyPlace(place: SavedPlace): void {
		Keyboard.dismiss();
		const values = { ...place, coordinates: place.coordinates ?? coordinates };
		session.dispatch({ type: 'updateValues', values });
	}

	return (
		<>
			<OptionHeading title="Saved places" />
			<QueryBoundary query={query}>
				{query.data?.map((place) => (
					<PressableRow
						key={place.placeName}
						icon={MapPinned}
						label={place.placeName}
						description={place.coordinates && formatCoordinates(place.coordinates)}
						trailingIcon={dequal(place, { placeName, coordinates }) ? Check : null}
						onPress={() => applyPlace(place)}
					/>
				))}
				{query.data?.length === 0 && (
					<AppText variant="secondary" className="py-2">
						{placeName
							? 'None match. This name will be saved with the memory.'
							: 'Places you add to your memories appear here.'}
					</AppText>
				)}
			</QueryBoundary>
		</>
	);
}
