import { dequal } from 'dequal';

import { createDateFormatter } from '@/domain/date-format';
import type { SystemSearchIndex } from '@/platform/launcher-platform';

import { selectTimelineKeys } from '../events/timeline-service';
import type { JournalHandle } from '../journal';
import { readPrivacyPolicy } from '../lock/privacy-policy';
import { startReconciler, type Reconciler } from '../reconciler';
import { readSettings } from '../settings-service';
import { selectIndexChanges } from './index-changes-query';
import {
	readIndexCheckpoint,
	writeIndexCheckpoint,
	type IndexCheckpoint,
} from './index-checkpoint';

/** Bounds how long one batch holds the database and the JavaScript thread. */
const BATCH_EVENT_COUNT = 200;

interface IndexSyncContext {
	readonly journal: JournalHandle;
	readonly index: SystemSearchIndex;
	/** The revision at which `changedEventIds` started to record; `null` if it was unreadable. */
	readonly launchRevision: Promise<number | null>;
	/** A queue. An id is removed only after the index has accepted its change. */
	readonly changedEventIds: string[];
	/** `unknown` until this launch has inspected or emptied the index. */
	indexState: 'unknown' | 'empty' | IndexCheckpoint;
}

async function readRevision(journal: JournalHandle): Promise<number> {
	return (await readSettings(journal)).revision;
}

async function emptyIndex(context: IndexSyncContext): Promise<void> {
	if (context.indexState === 'empty') return;
	await context.index.deleteAllItems();
	context.indexState = 'empty';
}

/** Returns the checkpoint to continue from. Without a valid one, starts a rebuild. */
async function resolveCheckpoint(context: IndexSyncContext): Promise<IndexCheckpoint> {
	const { journal, index, indexState } = context;
	const { locale } = journal.platform.getRegionalPreferences();
	const checkpoint =
		indexState === 'unknown'
			? await readIndexCheckpoint(journal, index, await context.launchRevision)
			: indexState;
	if (checkpoint !== 'empty' && checkpoint?.locale === locale) return checkpoint;
	await emptyIndex(context);
	return {
		indexId: journal.platform.generateUuid(),
		locale,
		revision: await readRevision(journal),
		rebuild: { cursor: null },
	};
}

/** Indexes the next changed events and the next page of a rebuild. Returns the new checkpoint. */
async function indexNextBatch(
	{ journal, index, changedEventIds }: IndexSyncContext,
	checkpoint: IndexCheckpoint,
): Promise<IndexCheckpoint> {
	const { database, platform } = journal;
	const { indexId, rebuild } = checkpoint;
	// Read before the queue, so that an empty queue implies that this revision is indexed.
	const revision = await readRevision(journal);
	const rebuildKeys = rebuild
		? await database.runQuery((executor) =>
				selectTimelineKeys(executor, { type: 'all' }, rebuild.cursor, BATCH_EVENT_COUNT),
			)
		: [];
	const queuedEventIds = changedEventIds.slice(0, BATCH_EVENT_COUNT);
	const eventIds = [...new Set([...queuedEventIds, ...rebuildKeys.map(({ id }) => id)])];
	if (rebuild || eventIds.length > 0) {
		const formatDate = createDateFormatter(platform.getRegionalPreferences());
		const changes = await database.runQuery((executor) =>
			selectIndexChanges(executor, eventIds, formatDate),
		);
		await index.applyBatch({ ...changes, indexId });
		changedEventIds.splice(0, queuedEventIds.length);
	}
	const nextCursor = rebuildKeys[BATCH_EVENT_COUNT - 1];
	return {
		...checkpoint,
		revision: changedEventIds.length === 0 ? revision : checkpoint.revision,
		rebuild: nextCursor ? { cursor: nextCursor } : null,
	};
}

async function syncSystemSearchIndex(
	context: IndexSyncContext,
	closeSignal: AbortSignal,
): Promise<void> {
	const { journal, changedEventIds } = context;
	while (!closeSignal.aborted) {
		// Read for each batch, so that setting a passcode interrupts a rebuild.
		const { isSearchHidden } = await readPrivacyPolicy(journal.platform.secretStore);
		if (isSearchHidden) return emptyIndex(context);
		const checkpoint = await resolveCheckpoint(context);
		context.indexState = checkpoint;
		const nextCheckpoint = await indexNextBatch(context, checkpoint);
		if (!dequal(nextCheckpoint, checkpoint))
			await writeIndexCheckpoint(journal, nextCheckpoint);
		context.indexState = nextCheckpoint;
		if (!nextCheckpoint.rebuild && changedEventIds.length === 0) return;
	}
}

/**
 * Keeps `index` equal to the active events. A commit that precedes this call and was not indexed,
 * as after a kill, leaves the checkpoint behind the journal's revision and causes a rebuild.
 */
export function startIndexSync(journal: JournalHandle, index: SystemSearchIndex): Reconciler {
	const context: IndexSyncContext = {
		journal,
		index,
		launchRevision: readRevision(journal).catch(() => null),
		changedEventIds: [],
		indexState: 'unknown',
	};
	// The reconciler's triggers omit the changes that are committed during the current run.
	journal.changes.subscribe((change) => {
		if (change.type !== 'events') return;
		for (const eventId of change.eventIds) context.changedEventIds.push(eventId);
	});
	return startReconciler(journal, (_triggers, closeSignal) =>
		syncSystemSearchIndex(context, closeSignal),
	);
}
