import { and, eq, sql } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT, isInList } from '@/db/predicates';
import { events, groups, photos } from '@/db/schema';
import type { EventSummary } from '@/domain/event';
import { createEventPage, type EventCursor, type ResultPage } from '@/domain/pagination';

/** Requires a left join of `groups`. */
export const EVENT_SUMMARY_COLUMNS = {
	id: events.id,
	title: events.title,
	occurredAt: events.occurredAt,
	starred: events.starred,
	showCounter: events.showCounter,
	hasYearlyReminder: events.hasYearlyReminder,
	groupName: groups.name,
	groupColour: groups.colour,
	coverPhotoUri: sql<string | null>`(
		select ${photos.localUri} from ${photos}
		where ${photos.eventId} = ${events.id} order by ${photos.sortOrder} limit 1
	)`,
};

/**
 * Returns the active events among `keys`, in the same order. Lists select their keys from a
 * covering index first, so that only the rows of one page are read.
 */
export async function selectEventSummaries<Key extends { readonly id: string }>(
	executor: QueryExecutor,
	keys: readonly Key[],
): Promise<(Key & EventSummary)[]> {
	if (keys.length === 0) return [];
	const eventIds = keys.map(({ id }) => id);
	const rows = await executor
		.select(EVENT_SUMMARY_COLUMNS)
		.from(events)
		.leftJoin(groups, eq(groups.id, events.groupId))
		.where(and(isInList(events.id, eventIds), IS_ACTIVE_EVENT));
	const rowsById = new Map(rows.map((row) => [row.id, row]));
	return keys.flatMap((key) => {
		const row = rowsById.get(key.id);
		return row ? { ...key, ...row } : [];
	});
}

/** Adds the summary to each key of a page. `keys` must be limited to `PAGE_SIZE + 1`. */
export async function selectSummaryPage<Key extends EventCursor>(
	executor: QueryExecutor,
	keys: readonly Key[],
): Promise<ResultPage<Key & EventSummary, EventCursor>> {
	const { items, nextCursor } = createEventPage(keys);
	return { items: await selectEventSummaries(executor, items), nextCursor };
}
