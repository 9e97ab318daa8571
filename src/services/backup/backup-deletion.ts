import type { JournalHandle } from '../journal';
import { readSettings, updateSettings } from '../settings-service';
import { isRestorable, readBackups, type StoredBackup } from './backup-catalog';
import { getManifestKey, getSnapshotKey, parseBackupKey, parsePhotoKey } from './backup-format';
import { transferConcurrently, type StoreContext } from './transfer';

interface DeletionRequest {
	readonly storedKeys: readonly string[];
	/** The owner of `deletedBackups`. Its photos that no manifest ever named are deleted too. */
	readonly installationId: string;
	readonly deletedBackups: readonly StoredBackup[];
	/** Backups whose manifests need not be downloaded again. */
	readonly knownBackups: readonly StoredBackup[];
}

function collectPhotoKeys(backups: readonly StoredBackup[]): Set<string> {
	return new Set(backups.flatMap(({ manifest }) => manifest?.photoKeys ?? []));
}

function excludeNamedPhotos(
	photoKeys: readonly string[],
	backups: readonly StoredBackup[],
): string[] {
	// An unreadable manifest could name any photo.
	if (backups.some(({ status }) => status === 'damaged' || status === 'tooNew')) return [];
	const namedKeys = collectPhotoKeys(backups);
	return photoKeys.filter((key) => !namedKeys.has(key));
}

/**
 * Never selects a photo only because no manifest names it: another installation may be about to
 * write that manifest, or the store may not list it yet.
 */
async function selectUnusedPhotoKeys(
	context: StoreContext,
	{ storedKeys, installationId, deletedBackups, knownBackups }: DeletionRequest,
): Promise<string[]> {
	const releasedKeys = collectPhotoKeys(deletedBackups);
	const candidateKeys = excludeNamedPhotos(
		storedKeys.filter(
			(key) => releasedKeys.has(key) || parsePhotoKey(key)?.installationId === installationId,
		),
		knownBackups.filter((backup) => !deletedBackups.includes(backup)),
	);
	if (candidateKeys.length === 0) return [];
	// A new listing includes the manifests that other installations wrote during this run.
	const knownIds = new Set<string | undefined>(knownBackups.map(({ id }) => id));
	const currentKeys = await context.store.list(context.signal);
	const unreadKeys = currentKeys.filter((key) => !knownIds.has(parseBackupKey(key)?.id));
	return excludeNamedPhotos(candidateKeys, await readBackups(context, unreadKeys));
}

/**
 * Manifests go first, so that none names a deleted object. Snapshots go last, so that an interrupted
 * deletion remains listed, as `unfinished`, and can be repeated.
 */
export async function deleteBackups(
	context: StoreContext,
	request: DeletionRequest,
): Promise<void> {
	const { store, signal } = context;
	for (const keys of [
		request.deletedBackups.map(getManifestKey),
		await selectUnusedPhotoKeys(context, request),
		request.deletedBackups.map(getSnapshotKey),
	]) {
		await transferConcurrently(keys, signal, (key) => store.delete(key, signal));
	}
}

/** Deletes any installation's backup at the user's request. */
export async function deleteBackup(
	context: StoreContext,
	journal: JournalHandle,
	{ id, installationId, createdAt }: StoredBackup,
): Promise<void> {
	const storedKeys = await context.store.list(context.signal);
	const knownBackups = await readBackups(context, storedKeys);
	if ((await readSettings(journal)).lastBackupAt === createdAt) {
		const previousBackup = knownBackups
			.filter(isRestorable)
			.find(
				(backup) =>
					backup.id !== id &&
					backup.installationId === installationId &&
					backup.manifest.missingPhotoCount === 0,
			);
		await updateSettings(journal, { lastBackupAt: previousBackup?.createdAt ?? null });
	}
	const deletedBackups = knownBackups.filter((backup) => backup.id === id);
	await deleteBackups(context, { storedKeys, installationId, deletedBackups, knownBackups });
}
