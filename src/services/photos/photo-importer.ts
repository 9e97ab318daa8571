import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { getPhotoPath, type PhotoMetadata } from '@/domain/photo';
import type { CorePlatform } from '@/platform/core-platform';
import type { PhotoSelection, PickedPhoto } from '@/platform/photo-picker';
import type { PhotoPlatform } from '@/platform/photo-platform';

import { inspectPhoto, PhotoImportError, type PhotoImportErrorCode } from './photo-inspection';
import { storePhotoFiles } from './photo-storage';
import type { DraftSession } from '../drafts/draft-session';

export interface PhotoRejection {
	readonly fileName: string;
	readonly code: PhotoImportErrorCode;
}

/** A photo whose metadata has been read and that has not been downscaled yet. */
interface QueuedPhoto {
	readonly id: string;
	readonly metadata: PhotoMetadata;
	readonly source: PickedPhoto;
}

interface PhotoImportState {
	readonly isPicking: boolean;
	readonly queuedPhotos: readonly QueuedPhoto[];
	/** The number of photos that have left the queue since it was last empty. */
	readonly processedCount: number;
	/** The queued or attached photos whose date and place are on offer. */
	readonly offeredPhotoIds: readonly string[];
	readonly rejections: readonly PhotoRejection[];
	/** The number of picked photos that exceeded `MAX_PHOTO_COUNT`. */
	readonly overflowCount: number;
	readonly isLocationRedacted: boolean;
}

export interface PhotoImporter {
	readonly store: StoreApi<PhotoImportState>;
	/** Settles as the picker does. The import continues as a task of the draft session. */
	readonly pickPhotos: () => Promise<void>;
}

/** Reads the metadata of a whole selection first, then downscales one photo at a time. */
export function createPhotoImporter(
	session: DraftSession,
	platform: CorePlatform & PhotoPlatform,
): PhotoImporter {
	const store = createStore<PhotoImportState>(() => ({
		isPicking: false,
		queuedPhotos: [],
		processedCount: 0,
		offeredPhotoIds: [],
		rejections: [],
		overflowCount: 0,
		isLocationRedacted: false,
	}));
	const resizeMutex = new Mutex();

	function isDiscarded(): boolean {
		return session.store.getState().status === 'discarded';
	}

	function countFreeSlots(): number {
		const attachedCount = session.store.getState().draft.values.photos.length;
		return MAX_PHOTO_COUNT - attachedCount - store.getState().queuedPhotos.length;
	}

	function rejectPhoto({ fileName }: PickedPhoto, error: unknown): void {
		const code = error instanceof PhotoImportError ? error.code : 'unreadable';
		store.setState(({ rejections }) => ({ rejections: [...rejections, { fileName, code }] }));
	}

	/** Returns the sources for which there is no free slot. */
	async function enqueuePhotos(sources: readonly PickedPhoto[]): Promise<PickedPhoto[]> {
		for (const [index, source] of sources.entries()) {
			try {
				const metadata = await inspectPhoto(source);
				if (countFreeSlots() <= 0) return sources.slice(index);
				const id = platform.generateUuid();
				store.setState(({ queuedPhotos, offeredPhotoIds }) => ({
					queuedPhotos: [...queuedPhotos, { id, metadata, source }],
					offeredPhotoIds: [...offeredPhotoIds, id],
				}));
			} catch (error) {
				rejectPhoto(source, error);
			}
		}
		return [];
	}

	async function drainQueue(): Promise<void> {
		const [nextPhoto] = store.getState().queuedPhotos;
		if (!nextPhoto || isDiscarded()) return;
		const { id, metadata, source } = nextPhoto;
		const localUri = getPhotoPath(id);
		try {
			const size = await storePhotoFiles(platform, source.uri, localUri);
			session.dispatch({ type: 'addPhoto', photo: { ...metadata, ...size, id, localUri } });
		} catch (error) {
			rejectPhoto(source, error);
		}
		store.setState(({ queuedPhotos, processedCount }) => ({
			queuedPhotos: queuedPhotos.slice(1),
			processedCount: queuedPhotos.length > 1 ? processedCount + 1 : 0,
		}));
		await drainQueue();
	}

	async function importPhotos(sources: readonly PickedPhoto[]): Promise<void> {
		const overflowSources = await enqueuePhotos(sources);
		store.setState({ overflowCount: overflowSources.length });
		await resizeMutex.runExclusive(drainQueue);
		// A photo that could not be decoded has freed its slot.
		if (overflowSources.length > 0 && countFreeSlots() > 0) await importPhotos(overflowSources);
	}

	async function importSelection({ photos, isLocationRedacted }: PhotoSelection): Promise<void> {
		if (photos.length === 0) return;
		store.setState({ rejections: [], isLocationRedacted });
		try {
			await importPhotos(photos);
		} finally {
			await Promise.all(photos.map((photo) => photo.release()));
		}
	}

	return {
		store,
		async pickPhotos() {
			if (store.getState().isPicking || countFreeSlots() <= 0) return;
			store.setState({ isPicking: true });
			const selection = platform.photoPicker.pickPhotos(countFreeSlots());
			// The picker can still be copying files after it has closed, and Save must wait for that.
			session.trackTask(selection.then(importSelection, () => undefined));
			await selection.finally(() => store.setState({ isPicking: false }));
		},
	};
}
