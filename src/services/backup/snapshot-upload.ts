import { SCHEMA_VERSION } from '@/db/migration-runner';
import { BackupError } from '@/domain/backup-errors';

import { getCurrentInstant } from '../current-time';
import type { RestorableBackup } from './backup-catalog';
import { countActivePhotos, summarizeContent } from './backup-content';
import {
	BACKUP_FORMAT_VERSION,
	createBackupIdentity,
	getManifestKey,
	getSnapshotKey,
	type BackupManifest,
} from './backup-format';
import { IS_PENDING_PHOTO, type UploadContext } from './photo-upload';
import { eraseDeviceLocalData, findSnapshotDefect, runWithSnapshot } from './snapshot-file';
import { runWithTemporaryDirectory } from './transfer';

function tryWriteSnapshot({ journal, platform }: UploadContext, path: string): Promise<boolean> {
	return journal.database.runQuery(async (executor, connection) => {
		if ((await countActivePhotos(executor, IS_PENDING_PHOTO)) > 0) return false;
		await platform.sqlDriver.writeSnapshot(connection, path);
		return true;
	});
}

/** Uploads a snapshot and then its manifest. Returns `null`, with no upload, if a photo is pending. */
export function uploadSnapshot(context: UploadContext): Promise<RestorableBackup | null> {
	const { platform, store, signal, installationId } = context;
	context.reportProgress({ phase: 'snapshot' });
	return runWithTemporaryDirectory(platform, async (directory) => {
		const snapshotPath = `${directory}/snapshot.db`;
		const manifestPath = `${directory}/manifest.json`;
		if (!(await tryWriteSnapshot(context, snapshotPath))) return null;
		const createdAt = getCurrentInstant(platform.clock);
		const summary = await runWithSnapshot(platform, snapshotPath, async (snapshot) => {
			await eraseDeviceLocalData(snapshot);
			// A snapshot that a restore would refuse must not supersede the earlier backups.
			const defect = await snapshot.runQuery((_, connection) =>
				findSnapshotDefect(connection),
			);
			if (defect) throw new BackupError('journalDamaged', `The journal ${defect}`);
			return snapshot.runQuery(summarizeContent);
		});
		const manifest: BackupManifest = {
			formatVersion: BACKUP_FORMAT_VERSION,
			schemaVersion: SCHEMA_VERSION,
			installationId,
			createdAt,
			snapshotChecksum: await platform.fileStore.calculateChecksum(snapshotPath),
			...summary,
		};
		await platform.fileStore.writeFile(
			manifestPath,
			new TextEncoder().encode(JSON.stringify(manifest)),
		);
		const identity = createBackupIdentity(installationId, createdAt, platform.generateUuid());
		await store.put(getSnapshotKey(identity), snapshotPath, signal);
		await store.put(getManifestKey(identity), manifestPath, signal);
		return { ...identity, status: 'restorable', manifest };
	});
}
