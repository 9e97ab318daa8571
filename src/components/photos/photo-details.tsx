import Aperture from 'lucide-react-native/icons/aperture';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCoordinates } from '@/domain/coordinates';
import type { EventPhoto } from '@/domain/photo';
import { formatCameraName, formatExposure, formatUtcOffset } from '@/domain/photo-format';
import { getPhotoCoordinates } from '@/domain/photo-offer';
import { useDateFormatter } from '@/providers/clock-provider';

import { MetadataRow, type MetadataRowProps } from './metadata-row';
import { AppText } from '../ui/app-text';
import { RowGroup } from '../ui/row-group';

export function PhotoDetails({ photo }: { readonly photo: EventPhoto }): ReactNode {
	const formatDate = useDateFormatter();
	const { takenAt, takenAtOffsetMinutes } = photo;
	const coordinates = getPhotoCoordinates(photo);
	const takenAtText =
		takenAt && `${formatDate(takenAt, 'longDate')}, ${formatDate(takenAt, 'timeWithSeconds')}`;
	const offsetText = takenAtOffsetMinutes === null ? null : formatUtcOffset(takenAtOffsetMinutes);
	const rows: MetadataRowProps[] = [
		{ icon: Clock, lines: [takenAtText, offsetText] },
		{ icon: Camera, lines: [formatCameraName(photo), formatExposure(photo)] },
		{ icon: Aperture, lines: [photo.lensModel] },
		{ icon: MapPin, lines: [coordinates && formatCoordinates(coordinates)] },
	];
	return (
		<RowGroup title="Photo details">
			<View className="py-2.5">
				{rows.some(({ lines }) => lines.some(Boolean)) ? (
					rows.map((row, index) => <MetadataRow key={index} {...row} />)
				) : (
					<AppText variant="secondary" className="py-1.5">
						No details in this photo
					</AppText>
				)}
			</View>
		</RowGroup>
	);
}
