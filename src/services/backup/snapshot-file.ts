import { isNotNull } from 'drizzle-orm';

import { createJournalDatabase, type JournalDatabase } from '@/db/database';
import { drafts, events, reminders, taskCheckpoints } from '@/db/schema';
import type { CorePlatform } from '@/platform/core-platform';
import type { SqlConnection } from '@/platform/sql-driver';

/** Each query returns a row only when the snapshot has the defect. */
const QUERIES_BY_DEFECT = {
	'fails integrity_check': `select 1 from pragma_integrity_check where integrity_check <> 'ok'`,
	'fails foreign_key_check': 'pragma foreign_key_check',
	'contains a trigger or a view': `select 1 from sqlite_master where type not in ('table', 'index')`,
	'contains an invalid event id': `select 1 from events where id = '' or id glob '*[^0-9A-Za-z_-]*'`,
	'has no settings row': 'select 1 where not exists (select 1 from settings)',
};

export async function findSnapshotDefect(connection: SqlConnection): Promise<string | null> {
	// The integrity check reads every index in random order, which needs a 64 MiB page cache.
	await connection.executeScript('pragma trusted_schema = off; pragma cache_size = -65536');
	for (const [defect, query] of Object.entries(QUERIES_BY_DEFECT)) {
		if ((await connection.queryRows(query, [])).length > 0) return defect;
	}
	return null;
}

export async function runWithSnapshot<Result>(
	{ sqlDriver }: CorePlatform,
	snapshotPath: string,
	operation: (snapshot: JournalDatabase) => Promise<Result>,
): Promise<Result> {
	const snapshot = createJournalDatabase(await sqlDriver.openSnapshot(snapshotPath));
	const result = await operation(snapshot).catch(async (error) => {
		// Closing a damaged file can fail too, which would replace the original error.
		await snapshot.close().catch(() => undefined);
		throw error;
	});
	await snapshot.close();
	return result;
}

/** Erases the soft-deleted events, the drafts, and the state of one device's background tasks. */
export async function eraseDeviceLocalData(snapshot: JournalDatabase): Promise<void> {
	await snapshot.runQuery((_, connection) =>
		connection.executeScript('pragma foreign_keys = on; pragma secure_delete = on'),
	);
	await snapshot.runTransaction(async (executor) => {
		await executor.delete(events).where(isNotNull(events.deletedAt));
		await executor.delete(drafts);
		await executor.delete(taskCheckpoints);
		await executor
			.update(reminders)
			.set({ notificationId: null })
			.where(isNotNull(reminders.notificationId));
	});
}
