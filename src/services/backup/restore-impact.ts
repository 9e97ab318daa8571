import { sql } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events } from '@/db/schema';

import type { JournalHandle } from '../journal';

/** What the user agrees to before a restore replaces anything. */
export interface RestoreImpact {
	readonly restoredEventCount: number;
	/** Photos that neither the store nor this device can supply. */
	readonly missingPhotoCount: number;
	/** `null` when the journal on this device cannot be opened. */
	readonly replacedJournal: {
		readonly eventCount: number;
		/** Events that the backup lacks or holds in another version. */
		readonly changedEventCount: number;
	} | null;
}

/** Returns a string per active event, which changes whenever the event is saved. */
export async function selectEventVersions(executor: QueryExecutor): Promise<string[]> {
	const rows = await executor.values<[string]>(
		sql`select ${events.id} || ${events.updatedAt} from ${events} not indexed where ${IS_ACTIVE_EVENT}`,
	);
	return rows.map(([version]) => version);
}

export async function compareJournal(
	journal: JournalHandle,
	restoredVersions: ReadonlySet<string>,
): Promise<RestoreImpact['replacedJournal']> {
	const versions = await journal.database.runQuery(selectEventVersions);
	return {
		eventCount: versions.length,
		changedEventCount: versions.filter((version) => !restoredVersions.has(version)).length,
	};
}
