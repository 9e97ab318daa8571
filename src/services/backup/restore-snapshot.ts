import { isNull } from 'drizzle-orm';

import type { JournalDatabase, QueryExecutor } from '@/db/database';
import { migrateDatabase, readSchemaVersion, SCHEMA_VERSION } from '@/db/migration-runner';
import * as schema from '@/db/schema';
import { BackupError } from '@/domain/backup-errors';
import { PHOTO_DIRECTORY } from '@/domain/photo';
import type { SqlConnection } from '@/platform/sql-driver';

import type { RestorableBackup } from './backup-catalog';
import { countActiveEvents } from './backup-content';
import { getSnapshotKey, parsePhotoKey, type BackupManifest } from './backup-format';
import type { PhotoFile } from './photo-upload';
import { selectEventVersions } from './restore-impact';
import { eraseDeviceLocalData, findSnapshotDefect, runWithSnapshot } from './snapshot-file';
import type { StoreContext } from './transfer';

const LOCAL_URI_PATTERN = new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]+\\.jpg$`);

/** A verified and migrated snapshot in the staging directory. */
export interface StagedSnapshot {
	readonly path: string;
	readonly eventVersions: ReadonlySet<string>;
	readonly photoRows: readonly PhotoFile[];
}

function createDamageError(defect: string, cause?: unknown): BackupError {
	return new BackupError('backupDamaged', `The snapshot ${defect}`, { cause });
}

async function verifyAndMigrate(executor: QueryExecutor, connection: SqlConnection): Promise<void> {
	const version = await readSchemaVersion(connection);
	if (version > SCHEMA_VERSION)
		throw new BackupError(
			'backupTooNew',
			`The snapshot has user_version ${version}, expected at most ${SCHEMA_VERSION}`,
		);
	if (version < 1) throw createDamageError(`has user_version ${version}`);
	const defect = await findSnapshotDefect(connection);
	if (defect) throw createDamageError(defect);
	await migrateDatabase(connection);
	// Rejects when a table or a column is absent.
	for (const table of Object.values(schema)) await executor.select().from(table).limit(1);
}

async function prepareSnapshot(
	snapshot: JournalDatabase,
	manifest: BackupManifest,
): Promise<Omit<StagedSnapshot, 'path'>> {
	const { photos } = schema;
	await snapshot.runQuery(verifyAndMigrate).catch((error) => {
		throw error instanceof BackupError ? error : createDamageError('is unreadable', error);
	});
	await eraseDeviceLocalData(snapshot);
	return snapshot.runQuery(async (executor) => {
		const eventCount = await countActiveEvents(executor);
		if (eventCount !== manifest.eventCount)
			throw createDamageError(`has ${eventCount} events, expected ${manifest.eventCount}`);
		const photoRows = await executor
			.select({ localUri: photos.localUri, remoteKey: photos.remoteKey })
			.from(photos);
		for (const { localUri, remoteKey } of photoRows) {
			if (
				!LOCAL_URI_PATTERN.test(localUri) ||
				(remoteKey !== null && !parsePhotoKey(remoteKey))
			)
				throw createDamageError('contains an invalid localUri or remoteKey');
		}
		await executor
			.update(photos)
			.set({ uploadState: 'pending' })
			.where(isNull(photos.remoteKey));
		return { photoRows, eventVersions: new Set(await selectEventVersions(executor)) };
	});
}

/** Downloads the snapshot, which is untrusted input, without touching the journal. */
export async function stageSnapshot(
	{ platform, store, signal }: StoreContext,
	backup: RestorableBackup,
	stagingDirectory: string,
): Promise<StagedSnapshot> {
	const path = `${stagingDirectory}/snapshot.db`;
	if (!(await store.get(getSnapshotKey(backup), path, signal)))
		throw createDamageError('is absent from the store');
	if ((await platform.fileStore.calculateChecksum(path)) !== backup.manifest.snapshotChecksum)
		throw createDamageError('does not match snapshotChecksum');
	return {
		path,
		...(await runWithSnapshot(platform, path, (snapshot) =>
			prepareSnapshot(snapshot, backup.manifest),
		)),
	};
}
