import { sql } from 'drizzle-orm';

import type { JournalDatabase, QueryExecutor } from '@/db/database';
import { settings } from '@/db/schema';
import { createEmitter, type Emitter } from '@/domain/emitter';
import type { JournalChange } from '@/domain/journal-change';
import type { CorePlatform } from '@/platform/core-platform';

/** An open journal: the first parameter of every service function. */
export interface JournalHandle {
	readonly database: JournalDatabase;
	readonly platform: CorePlatform;
	readonly changes: Emitter<JournalChange>;
	/** `close` awaits each handler before it closes the database. */
	readonly addCloseHandler: (handler: () => Promise<unknown>) => void;
	readonly close: () => Promise<void>;
}

export function createJournalHandle(
	database: JournalDatabase,
	platform: CorePlatform,
): JournalHandle {
	const closeHandlers: (() => Promise<unknown>)[] = [];
	return {
		database,
		platform,
		changes: createEmitter(platform.reportError),
		addCloseHandler: (handler) => void closeHandlers.push(handler),
		async close() {
			await Promise.all(
				closeHandlers.splice(0).map((handler) => handler().catch(platform.reportError)),
			);
			await database.close();
		},
	};
}

/** Runs one transaction that changes the journal's content, then publishes `change`. */
export async function commitChange<Result>(
	journal: JournalHandle,
	change: JournalChange,
	operation: (executor: QueryExecutor) => PromiseLike<Result>,
): Promise<Result> {
	const result = await journal.database.runTransaction(async (executor) => {
		await executor.update(settings).set({ revision: sql`${settings.revision} + 1` });
		return operation(executor);
	});
	journal.changes.emit(change);
	return result;
}
