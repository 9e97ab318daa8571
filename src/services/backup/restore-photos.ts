import { isStorageFullError } from '@/domain/errors';
import { getThumbnailPath, PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/photo';
import type { CorePlatform } from '@/platform/core-platform';
import type { FileStore } from '@/platform/file-store';
import type { PhotoPlatform } from '@/platform/photo-platform';

import { parsePhotoKey } from './backup-format';
import type { PhotoFile } from './photo-upload';
import {
	startPhotoProgress,
	transferConcurrently,
	type StoreContext,
	type TransferContext,
} from './transfer';
import { rebuildThumbnail } from '../photos/photo-storage';

export type PhotoRestorePlatform = CorePlatform & Pick<PhotoPlatform, 'imageResizer'>;

export interface StagedPhoto {
	readonly localUri: string;
	readonly stagedPath: string;
}

export interface PhotoDownloadResult {
	readonly missingUris: ReadonlySet<string>;
	/** Downloads that replace a different file of the same name, which only the switch may do. */
	readonly replacements: readonly StagedPhoto[];
}

export async function listFilePaths(fileStore: FileStore, directory: string): Promise<Set<string>> {
	return new Set(
		(await fileStore.listDirectory(directory)).map((name) => `${directory}/${name}`),
	);
}

/** Uses listings only, so a damaged object is not detected. */
export async function findMissingUris(
	{ platform, store, signal }: StoreContext,
	photoRows: readonly PhotoFile[],
): Promise<Set<string>> {
	const storedKeys = new Set<string | null>(await store.list(signal));
	const localUris = await listFilePaths(platform.fileStore, PHOTO_DIRECTORY);
	return new Set(
		photoRows
			.filter(
				({ localUri, remoteKey }) => !localUris.has(localUri) && !storedKeys.has(remoteKey),
			)
			.map(({ localUri }) => localUri),
	);
}

/** A photo that fails twice is taken to be undecodable, which must not prevent the restore. */
function tryRebuildThumbnail(platform: PhotoRestorePlatform, localUri: string): Promise<void> {
	return rebuildThumbnail(platform, localUri)
		.catch(() => rebuildThumbnail(platform, localUri))
		.catch((error) => {
			if (isStorageFullError(error)) throw error;
			platform.reportError(error);
		});
}

export async function installPhoto(
	platform: PhotoRestorePlatform,
	{ localUri, stagedPath }: StagedPhoto,
): Promise<void> {
	await platform.fileStore.moveFile(stagedPath, localUri);
	await tryRebuildThumbnail(platform, localUri);
}

/**
 * Downloads and verifies the photos that this device lacks, and adds them beside the journal's own.
 * No row references them yet: a repeated restore reuses them, and the next launch sweeps them.
 */
export async function downloadPhotos(
	context: TransferContext & { readonly platform: PhotoRestorePlatform },
	photoRows: readonly PhotoFile[],
	stagingDirectory: string,
): Promise<PhotoDownloadResult> {
	const { platform, store, signal } = context;
	const { fileStore } = platform;
	const files = [...new Map(photoRows.map((row) => [row.localUri, row])).values()];
	const localUris = await listFilePaths(fileStore, PHOTO_DIRECTORY);
	const thumbnailPaths = await listFilePaths(fileStore, THUMBNAIL_DIRECTORY);
	const missingUris = new Set<string>();
	const replacements: StagedPhoto[] = [];

	/** Returns `null` when the local file is intact, or when the store has no intact copy. */
	async function stagePhoto({ localUri, remoteKey }: PhotoFile): Promise<StagedPhoto | null> {
		if (!remoteKey) return null;
		const expectedChecksum = parsePhotoKey(remoteKey)?.checksum;
		const localChecksum = localUris.has(localUri)
			? await fileStore.calculateChecksum(localUri).catch(() => null)
			: null;
		const stagedPath = `${stagingDirectory}/${localUri}`;
		if (localChecksum === expectedChecksum || !(await store.get(remoteKey, stagedPath, signal)))
			return null;
		return (await fileStore.calculateChecksum(stagedPath)) === expectedChecksum
			? { localUri, stagedPath }
			: null;
	}

	const countPhoto = startPhotoProgress(context, files.length);
	await transferConcurrently(files, signal, async (file) => {
		const { localUri } = file;
		const stagedPhoto = await stagePhoto(file);
		if (stagedPhoto && localUris.has(localUri)) replacements.push(stagedPhoto);
		else if (stagedPhoto) await installPhoto(platform, stagedPhoto);
		else if (!localUris.has(localUri)) missingUris.add(localUri);
		else if (!thumbnailPaths.has(getThumbnailPath(localUri)))
			await tryRebuildThumbnail(platform, localUri);
		countPhoto();
	});
	return { missingUris, replacements };
}
