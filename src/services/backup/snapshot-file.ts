import { isNotNull } from 'drizzle-orm';

import { createJournalDatabase, type JournalDatabase } from '@/db/database';
import { drafts, events, reminders, taskCheckpoints } from '@/db/schema';
import type { CorePlatform } from '@/platform/core-platform';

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
