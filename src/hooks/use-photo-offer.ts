import { useStore } from 'zustand';

import { createPhotoOffer, type PhotoOffer } from '@/domain/photo-offer';
import type { DraftSession } from '@/services/drafts/draft-session';
import type { PhotoImporter } from '@/services/photos/photo-importer';

import { useDraftValue } from './use-draft-value';

/** Follows the order of the photos, so removing or moving one updates the offer. */
export function usePhotoOffer(session: DraftSession, importer: PhotoImporter): PhotoOffer | null {
	const { queuedPhotos, offeredPhotoIds } = useStore(importer.store);
	const [photos] = useDraftValue(session, 'photos');
	const [occurredAt] = useDraftValue(session, 'occurredAt');
	const [coordinates] = useDraftValue(session, 'coordinates');
	const offeredPhotos = [
		...photos,
		...queuedPhotos.map(({ id, metadata }) => ({ ...metadata, id })),
	].filter(({ id }) => offeredPhotoIds.includes(id));
	return createPhotoOffer(offeredPhotos, { occurredAt, coordinates });
}
