import { and, between, desc, eq, isNull, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT, isOlderThanCursor, isTrue } from '@/db/predicates';
import { events, eventTags } from '@/db/schema';
import type { EventSummary } from '@/domain/event';
import { PAGE_SIZE, type EventCursor, type ResultPage } from '@/domain/pagination';
import type { TimelineFilter } from '@/domain/timeline-filter';

import type { JournalHandle } from '../journal';
import { selectSummaryPage } from './event-summary-query';

export function createFilterCondition(filter: TimelineFilter): SQL | undefined {
	switch (filter.type) {
		case 'all':
			return undefined;
		case 'starred':
			return isTrue(events.starred);
		case 'tag':
			return eq(eventTags.tagId, filter.tagId);
		case 'group':
			return filter.groupId === null
				? isNull(events.groupId)
				: eq(events.groupId, filter.groupId);
		case 'dateRange':
			return between(events.occurredAt, filter.startDate, `${filter.endDate}T23:59:59`);
	}
}

/** Selects the keys of the matching active events, newest first. A `limit` of -1 selects all. */
export function selectTimelineKeys(
	executor: QueryExecutor,
	filter: TimelineFilter,
	cursor: EventCursor | null,
	limit: number,
): Promise<EventCursor[]> {
	const isTagFilter = filter.type === 'tag';
	const key = isTagFilter
		? { occurredAt: eventTags.occurredAt, id: eventTags.eventId }
		: { occurredAt: events.occurredAt, id: events.id };
	const query = executor
		.select(key)
		.from(events)
		.where(and(IS_ACTIVE_EVENT, isOlderThanCursor(cursor, key), createFilterCondition(filter)))
		.orderBy(desc(key.occurredAt), desc(key.id))
		.limit(limit);
	return isTagFilter ? query.innerJoin(eventTags, eq(eventTags.eventId, events.id)) : query;
}

export function listTimelinePage(
	journal: JournalHandle,
	filter: TimelineFilter,
	cursor: EventCursor | null,
): Promise<ResultPage<EventSummary, EventCursor>> {
	return journal.database.runPriorityQuery(async (executor) =>
		selectSummaryPage(
			executor,
			await selectTimelineKeys(executor, filter, cursor, PAGE_SIZE + 1),
		),
	);
}
