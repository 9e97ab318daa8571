import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT, isOlderThanCursor } from '@/db/predicates';
import { eventContacts, events } from '@/db/schema';
import type { EventSummary } from '@/domain/event';
import { PAGE_SIZE, type EventCursor, type ResultPage } from '@/domain/pagination';
import { normalizeSearchText } from '@/domain/search-normalization';

import type { JournalHandle } from '../journal';
import { selectSummaryPage } from './event-summary-query';

export type SearchField = 'title' | 'place' | 'contacts';

interface SearchKey extends EventCursor {
	/** The place or the contact names that matched; `null` for a title. */
	readonly matchedText: string | null;
}

export type SearchMatch = EventSummary & SearchKey;

/** `instr`, unlike `like`, has no wildcard characters. */
function containsTerm(column: SQLiteColumn, term: string): SQL {
	return sql`instr(${column}, ${term}) > 0`;
}

function selectEventMatches(
	executor: QueryExecutor,
	field: 'title' | 'place',
	term: string,
	cursor: EventCursor | null,
): Promise<SearchKey[]> {
	const isTitle = field === 'title';
	// The planner would otherwise scan the narrower timeline index and read every table row.
	const source = sql`${events} indexed by ${sql.identifier(`events_${field}_search`)}`;
	return executor
		.select({
			occurredAt: sql<string>`${events.occurredAt}`,
			id: sql<string>`${events.id}`,
			matchedText: sql<string | null>`${isTitle ? null : events.placeName}`,
		})
		.from(source)
		.where(
			and(
				IS_ACTIVE_EVENT,
				isOlderThanCursor(cursor),
				isTitle
					? containsTerm(events.normalizedTitle, term)
					: and(
							isNotNull(events.placeName),
							containsTerm(events.normalizedPlaceName, term),
						),
			),
		)
		.orderBy(desc(events.occurredAt), desc(events.id))
		.limit(PAGE_SIZE + 1);
}

function selectContactMatches(
	executor: QueryExecutor,
	term: string,
	cursor: EventCursor | null,
): Promise<SearchKey[]> {
	const key = { occurredAt: eventContacts.occurredAt, id: eventContacts.eventId };
	return executor
		.select({
			...key,
			matchedText: sql<string>`group_concat(${eventContacts.displayName}, ', ')`,
		})
		.from(eventContacts)
		.innerJoin(events, eq(events.id, key.id))
		.where(
			and(
				IS_ACTIVE_EVENT,
				isOlderThanCursor(cursor, key),
				containsTerm(eventContacts.normalizedName, term),
			),
		)
		.groupBy(key.occurredAt, key.id)
		.orderBy(desc(key.occurredAt), desc(key.id))
		.limit(PAGE_SIZE + 1);
}

/** Finds, newest first, the events whose `field` contains `text`, ignoring case and accents. */
export async function searchEvents(
	journal: JournalHandle,
	field: SearchField,
	text: string,
	cursor: EventCursor | null,
): Promise<ResultPage<SearchMatch, EventCursor>> {
	const term = normalizeSearchText(text);
	if (term === '') return { items: [], nextCursor: null };
	return journal.database.runQuery(async (executor) => {
		const keys = await (field === 'contacts'
			? selectContactMatches(executor, term, cursor)
			: selectEventMatches(executor, field, term, cursor));
		return selectSummaryPage(executor, keys);
	});
}
