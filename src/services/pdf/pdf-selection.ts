import { and } from 'drizzle-orm';

import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events } from '@/db/schema';
import type { TimelineFilter } from '@/domain/timeline-filter';

import { createFilterCondition, selectTimelineKeys } from '../events/timeline-service';
import type { JournalHandle } from '../journal';

export const MAX_PRINTED_PHOTO_COUNT = 4;
const LARGE_EXPORT_EVENT_COUNT = 200;

export type ExportFilter = Exclude<TimelineFilter, { type: 'tag' }>;

/** A large export starts only after a warning. */
export function isLargeExport(eventCount: number): boolean {
	return eventCount > LARGE_EXPORT_EVENT_COUNT;
}

export function countExportEvents(journal: JournalHandle, filter: ExportFilter): Promise<number> {
	return journal.database.runQuery((executor) =>
		executor.$count(events, and(IS_ACTIVE_EVENT, createFilterCondition(filter))),
	);
}

/** Returns the ids of the matching events, oldest first. */
export async function listExportEventIds(
	journal: JournalHandle,
	filter: ExportFilter,
): Promise<string[]> {
	const keys = await journal.database.runQuery((executor) =>
		selectTimelineKeys(executor, filter, null, -1),
	);
	return keys.map(({ id }) => id).reverse();
}
