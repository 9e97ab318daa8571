import { dequal } from 'dequal';

import {
	BackupError,
	classifyBackupError,
	isRefusalCode,
	type BackupErrorCode,
} from '@/domain/backup-errors';
import type { CorePlatform } from '@/platform/core-platform';

import type { JournalHandle } from '../journal';
import { updateSettings } from '../settings-service';
import {
	isRestorable,
	readBackups,
	type RestorableBackup,
	type StoredBackup,
} from './backup-catalog';
import { countActiveEvents, selectRevision, summarizeContent } from './backup-content';
import { deleteBackups } from './backup-deletion';
import { parseBackupKey } from './backup-format';
import { selectExpiredBackups } from './backup-retention';
import {
	markUnsentPhotos,
	requeuePhotos,
	uploadPendingPhotos,
	type UploadContext,
} from './photo-upload';
import { uploadSnapshot } from './snapshot-upload';
import type { TransferContext } from './transfer';

export interface BackupContext extends TransferContext {
	readonly journal: JournalHandle;
	/** Writes a backup even when the journal is empty or unchanged. */
	readonly isForced: boolean;
}

export interface BackupResult {
	/** The journal revision whose text needs no further backup. */
	readonly revision: number;
	readonly missingPhotoCount: number;
	/** The reason for a partial backup, or `null` for a complete one. */
	readonly failureCode: BackupErrorCode | null;
}

async function ensureInstallationId({ secretStore, generateUuid }: CorePlatform): Promise<string> {
	const storedId = await secretStore.readSecret('installationId');
	if (storedId) return storedId;
	const installationId = generateUuid();
	await secretStore.writeSecret('installationId', installationId);
	return installationId;
}

async function findUpToDateBackup(
	journal: JournalHandle,
	backups: readonly StoredBackup[],
): Promise<RestorableBackup | null> {
	const summary = await journal.database.runQuery(summarizeContent);
	return (
		backups
			.filter(isRestorable)
			.find(({ manifest }) => dequal(manifest, { ...manifest, ...summary })) ?? null
	);
}

async function synchronizeStore(backupContext: BackupContext): Promise<BackupResult> {
	const { journal, platform, store, signal, isForced } = backupContext;
	backupContext.reportProgress({ phase: 'preparing' });
	const installationId = await ensureInstallationId(platform);
	const storedKeys = await store.list(signal);
	const context: UploadContext = {
		...backupContext,
		installationId,
		storedKeys: new Set(storedKeys),
	};
	const ownBackups = await readBackups(
		context,
		storedKeys.filter((key) => parseBackupKey(key)?.installationId === installationId),
	);

	await requeuePhotos(context);
	let failureCode: BackupErrorCode | null = null;
	let backup: RestorableBackup | null = null;
	// Repeats when the user saves another photo during the uploads.
	while (!backup) {
		failureCode = (await uploadPendingPhotos(context)) ?? failureCode;
		if (!isForced) backup = await findUpToDateBackup(journal, ownBackups);
		backup ??= await uploadSnapshot(context);
	}
	const { revision, missingPhotoCount } = backup.manifest;
	if (missingPhotoCount === 0) await updateSettings(journal, { lastBackupAt: backup.createdAt });

	await deleteBackups(context, {
		storedKeys,
		installationId,
		deletedBackups: selectExpiredBackups(backup, ownBackups, platform.clock.getTimeZone()),
		knownBackups: [backup, ...ownBackups],
	}).catch((error) => {
		// The backup is confirmed, and the next run repeats the deletion.
		if (!(error instanceof BackupError) && !signal.aborted) platform.reportError(error);
	});
	return {
		revision,
		missingPhotoCount,
		failureCode: missingPhotoCount === 0 ? null : (failureCode ?? 'retryable'),
	};
}

/** Makes one attempt to bring the store up to date. Rejects unless the journal's text is stored. */
export async function runBackup(context: BackupContext): Promise<BackupResult> {
	const { journal, isForced } = context;
	const { revision, eventCount } = await journal.database.runQuery(async (executor) => ({
		revision: await selectRevision(executor),
		eventCount: await countActiveEvents(executor),
	}));
	if (eventCount === 0 && !isForced) return { revision, missingPhotoCount: 0, failureCode: null };
	try {
		return await synchronizeStore(context);
	} catch (error) {
		await markUnsentPhotos(
			journal,
			isRefusalCode(classifyBackupError(error)) ? 'failed' : 'pending',
		);
		throw error;
	}
}
