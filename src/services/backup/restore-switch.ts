import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT, isInList } from '@/db/predicates';
import { drafts, events, photos, settings } from '@/db/schema';
import { PHOTO_DIRECTORY } from '@/domain/photo';
import type { CorePlatform } from '@/platform/core-platform';
import { RECOVERY_DIRECTORY } from '@/platform/file-store';

import type { JournalHandle } from '../journal';
import { readSettings } from '../settings-service';
import {
	installPhoto,
	listFilePaths,
	type PhotoDownloadResult,
	type PhotoRestorePlatform,
} from './restore-photos';
import type { StagedSnapshot } from './restore-snapshot';
import { runWithSnapshot } from './snapshot-file';

/** What the restored journal takes over from the one that it replaces. */
interface InheritedState {
	readonly draftRows: readonly (typeof drafts.$inferSelect)[];
	readonly backupEnabled: boolean;
}

interface SwitchRequest extends PhotoDownloadResult {
	readonly snapshot: StagedSnapshot;
	readonly backupCreatedAt: string;
	/** `null` when the replaced journal is unreadable. */
	readonly inheritedState: InheritedState | null;
}

export async function readInheritedState(journal: JournalHandle): Promise<InheritedState> {
	const rows = await journal.database.runQuery((executor) =>
		executor
			.select({ draft: drafts })
			.from(drafts)
			.leftJoin(events, eq(events.id, drafts.eventId))
			.where(IS_ACTIVE_EVENT),
	);
	const { backupEnabled } = await readSettings(journal);
	return { draftRows: rows.map(({ draft }) => draft), backupEnabled };
}

async function adaptSnapshot(
	executor: QueryExecutor,
	{ missingUris, backupCreatedAt, inheritedState }: SwitchRequest,
): Promise<void> {
	await executor.delete(photos).where(isInList(photos.localUri, [...missingUris]));
	await executor.update(settings).set({
		lastBackupAt: backupCreatedAt,
		...(inheritedState?.backupEnabled && { backupEnabled: true }),
	});
	for (const row of inheritedState?.draftRows ?? []) await executor.insert(drafts).values(row);
}

/** An unreadable journal may hold memories that no backup has, so it is kept for manual recovery. */
async function setJournalAside(
	{ sqlDriver, fileStore, generateUuid }: CorePlatform,
	photoUris: readonly string[],
): Promise<void> {
	await sqlDriver.copyDatabaseFile(`${RECOVERY_DIRECTORY}/${generateUuid()}.db`);
	for (const localUri of photoUris)
		await fileStore.writeFile(
			`${RECOVERY_DIRECTORY}/${localUri}`,
			await fileStore.readFile(localUri),
		);
}

/** Requires that the journal is closed. Rejects only while the old journal is still in place. */
export async function switchJournal(
	platform: PhotoRestorePlatform,
	request: SwitchRequest,
): Promise<void> {
	const { snapshot, missingUris, replacements, inheritedState } = request;
	await runWithSnapshot(platform, snapshot.path, (database) =>
		database.runTransaction((executor) => adaptSnapshot(executor, request)),
	);
	const localUris = await listFilePaths(platform.fileStore, PHOTO_DIRECTORY);
	const restoredUris = new Set(snapshot.photoRows.map(({ localUri }) => localUri));
	// The old journal could delete files until it was closed.
	for (const localUri of restoredUris) {
		if (!localUris.has(localUri) && !missingUris.has(localUri))
			throw new Error(`localUri ${localUri} was deleted during the restore`);
	}
	if (!inheritedState)
		await setJournalAside(
			platform,
			[...localUris].filter((localUri) => !restoredUris.has(localUri)),
		);
	// Under its old id, the restored journal's backups would supersede newer ones.
	await platform.secretStore.deleteSecret('installationId');

	await platform.sqlDriver.replaceDatabase(snapshot.path);
	for (const photo of replacements)
		await installPhoto(platform, photo).catch(platform.reportError);
}
