import { z } from 'zod';

import type { SystemSearchIndex } from '@/platform/launcher-platform';

import type { JournalHandle } from '../journal';
import { readCheckpoint, writeCheckpoint } from '../task-checkpoint';

const TASK_NAME = 'systemSearchIndex';

const checkpointSchema = z.object({
	/** Also stored in the index, which is not copied with the database to a new phone. */
	indexId: z.string(),
	/** The locale of the items' dates. */
	locale: z.string(),
	/** The index includes every change up to this revision of the journal. */
	revision: z.number(),
	/** While a rebuild is incomplete, the events older than `cursor` (`null`: all) are missing. */
	rebuild: z
		.object({ cursor: z.object({ occurredAt: z.string(), id: z.string() }).nullable() })
		.nullable(),
});

export type IndexCheckpoint = z.infer<typeof checkpointSchema>;

/** Returns `null` unless the stored checkpoint describes `index` at the journal's `revision`. */
export async function readIndexCheckpoint(
	journal: JournalHandle,
	index: SystemSearchIndex,
	revision: number | null,
): Promise<IndexCheckpoint | null> {
	const checkpoint = await readCheckpoint(journal, TASK_NAME, checkpointSchema);
	if (checkpoint?.revision !== revision) return null;
	return checkpoint.indexId === (await index.readIndexId()) ? checkpoint : null;
}

export function writeIndexCheckpoint(
	journal: JournalHandle,
	checkpoint: IndexCheckpoint,
): Promise<void> {
	return writeCheckpoint(journal, TASK_NAME, checkpoint);
}
