import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import type { WallClockDateTime } from '@/domain/calendar-date';
import { formatCoordinates } from '@/domain/coordinates';
import type { EventValues } from '@/domain/event';
import { selectPluralForm } from '@/domain/number-format';
import { selectOfferedPlaceName, type PhotoOffer } from '@/domain/photo-offer';
import type { DraftFieldProps } from '@/hooks/use-draft-value';
import { useNearbyPlaceName } from '@/hooks/use-place-queries';
import { useDateFormatter } from '@/providers/clock-provider';

import { MetadataRow, type MetadataRowProps } from './metadata-row';
import { AppText } from '../ui/app-text';
import { TextButton } from '../ui/text-button';
import { ThemedIcon } from '../ui/themed-icon';

interface OfferRowProps extends MetadataRowProps {
	readonly label: string;
	readonly isChecked: boolean;
	readonly onChange: (isChecked: boolean) => void;
}

function OfferRow({ label, icon, lines, isChecked, onChange }: OfferRowProps): ReactNode {
	return (
		<Pressable
			role="checkbox"
			aria-label={`${label}: ${lines.filter(Boolean).join('. ')}`}
			aria-checked={isChecked}
			onPress={() => onChange(!isChecked)}
			className="min-h-11 justify-center active:opacity-60"
		>
			<MetadataRow icon={icon} lines={lines}>
				<ThemedIcon
					icon={isChecked ? SquareCheck : Square}
					size={24}
					colour={isChecked ? 'foreground' : 'muted'}
				/>
			</MetadataRow>
		</Pressable>
	);
}

/** Returns `null` when the event has no place yet. */
function describePlaceChange(current: EventValues, offeredName: string): string | null {
	const quotedName = current.placeName && `“${current.placeName}”`;
	const parts = [quotedName, current.coordinates && formatCoordinates(current.coordinates)];
	if (!parts.some(Boolean)) return null;
	return !current.coordinates && offeredName === current.placeName
		? `Adds a pin to ${quotedName}`
		: `Replaces ${parts.filter(Boolean).join(', ')}`;
}

interface PhotoOfferCardProps extends DraftFieldProps {
	readonly offer: PhotoOffer;
	readonly photoCount: number;
	readonly onClose: () => void;
}

export function PhotoOfferCard({
	session,
	offer: { occurredAt, coordinates },
	photoCount,
	onClose,
}: PhotoOfferCardProps): ReactNode {
	const formatDate = useDateFormatter();
	const { values, isDateSet } = useStore(session.store, ({ draft }) => draft);
	const { data: nearbyName = null, isPending } = useNearbyPlaceName(coordinates);
	const placeName = selectOfferedPlaceName(values, nearbyName);
	const placeChangeText = describePlaceChange(values, placeName);

	// Until the user toggles a box, it follows the draft: editing that field clears it.
	const [dateChoice, setDateChoice] = useState<boolean | null>(null);
	const [placeChoice, setPlaceChoice] = useState<boolean | null>(null);
	const isDateChecked = occurredAt !== null && (dateChoice ?? !isDateSet);
	const isPlaceChecked = coordinates !== null && (placeChoice ?? placeChangeText === null);

	function formatDateTime(value: WallClockDateTime): string {
		const dateText = formatDate(value, 'longDate');
		return values.allDay ? dateText : `${dateText}, ${formatDate(value, 'time')}`;
	}

	function acceptOffer(): void {
		session.dispatch({
			type: 'updateValues',
			values: {
				...(isDateChecked && { occurredAt }),
				...(isPlaceChecked && { coordinates, placeName }),
			},
		});
		onClose();
	}

	return (
		<View aria-live="polite" className="rounded-3xl border border-foreground bg-surface p-4">
			<AppText role="heading" className="pb-1 font-semibold">
				{`Use details from ${selectPluralForm(photoCount, 'this photo', 'these photos')}?`}
			</AppText>
			{occurredAt !== null && (
				<OfferRow
					label="Date"
					icon={Calendar}
					lines={[
						formatDateTime(occurredAt),
						isDateSet ? `Replaces ${formatDateTime(values.occurredAt)}` : null,
					]}
					isChecked={isDateChecked}
					onChange={setDateChoice}
				/>
			)}
			{coordinates && (
				<OfferRow
					label="Place"
					icon={MapPin}
					lines={[
						formatCoordinates(coordinates),
						nearbyName && `Near your saved place “${nearbyName}”`,
						placeChangeText,
					]}
					isChecked={isPlaceChecked}
					onChange={setPlaceChoice}
				/>
			)}
			<View className="flex-row flex-wrap justify-end gap-1 pt-2">
				<TextButton label="No thanks" variant="ghost" onPress={onClose} />
				<TextButton
					label="Use details"
					isDisabled={isPlaceChecked ? isPending : !isDateChecked}
					onPress={acceptOffer}
				/>
			</View>
		</View>
	);
}
