import { inArray, isNotNull } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { drafts, events, photos } from '@/db/schema';

import type { JournalHandle } from '../journal';
import { deleteUnreferencedPhotoFiles } from '../photo-file-cleanup';
import { DELETED_EVENT_IDS, selectRevision } from './backup-content';

/** Returns the `localUri` values that the deleted rows referenced. */
async function deleteEventRows(executor: QueryExecutor): Promise<string[]> {
	const draftRows = await executor
		.delete(drafts)
		.where(inArray(drafts.eventId, DELETED_EVENT_IDS))
		.returning();
	const photoRows = await executor
		.delete(photos)
		.where(inArray(photos.eventId, DELETED_EVENT_IDS))
		.returning({ localUri: photos.localUri });
	await executor.delete(events).where(isNotNull(events.deletedAt));
	return [...photoRows, ...draftRows.flatMap(({ content }) => content.values.photos)].map(
		({ localUri }) => localUri,
	);
}

/**
 * Permanently removes the soft-deleted events with their drafts and files. Does nothing when the
 * journal has changed since `revision`, because a later deletion may still offer Undo. No query and
 * no snapshot includes these events, so the purge is not a content change.
 */
export async function purgeDeletedEvents(journal: JournalHandle, revision: number): Promise<void> {
	const localUris = await journal.database.runTransaction(async (executor) =>
		(await selectRevision(executor)) === revision ? deleteEventRows(executor) : [],
	);
	await deleteUnreferencedPhotoFiles(journal, localUris);
}
