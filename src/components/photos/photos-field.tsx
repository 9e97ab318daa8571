import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DraftFieldProps } from '@/hooks/use-draft-value';
import { usePhotoOffer } from '@/hooks/use-photo-offer';
import { usePlatform } from '@/providers/platform-provider';
import { createPhotoImporter } from '@/services/photos/photo-importer';

import { ImportNotices } from './import-notices';
import { PhotoOfferCard } from './photo-offer-card';
import { PhotoSheet } from './photo-sheet';
import { PhotoStrip } from './photo-strip';
import { useToasts } from '../overlays/use-toasts';
import { ProgressBar } from '../ui/progress-bar';

export function PhotosField({ session }: DraftFieldProps): ReactNode {
	const platform = usePlatform();
	const { reportFailure } = useToasts();
	const [importer] = useState(() => createPhotoImporter(session, platform));
	const { isPicking, queuedPhotos, processedCount, offeredPhotoIds } = useStore(importer.store);
	const offer = usePhotoOffer(session, importer);
	const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
	const totalCount = processedCount + queuedPhotos.length;

	return (
		<>
			<PhotoStrip
				session={session}
				queuedPhotoIds={queuedPhotos.map(({ id }) => id)}
				isPicking={isPicking}
				onSelectPhoto={setSelectedPhotoId}
				onAddPhotos={() => void reportFailure("Couldn't add photos", importer.pickPhotos())}
			/>
			{offer && (
				<PhotoOfferCard
					key={offeredPhotoIds[0]}
					session={session}
					offer={offer}
					photoCount={offeredPhotoIds.length}
					onClose={() => importer.store.setState({ offeredPhotoIds: [] })}
				/>
			)}
			{totalCount > 0 && (
				<ProgressBar
					label={`Adding photo ${processedCount + 1} of ${totalCount}…`}
					completedCount={processedCount}
					totalCount={totalCount}
				/>
			)}
			<ImportNotices session={session} importer={importer} />
			{selectedPhotoId && (
				<PhotoSheet
					session={session}
					photoId={selectedPhotoId}
					onRequestOffer={() =>
						importer.store.setState({ offeredPhotoIds: [selectedPhotoId] })
					}
					onClose={() => setSelectedPhotoId(null)}
				/>
			)}
		</>
	);
}
