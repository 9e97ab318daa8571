import { and, asc, desc, eq, lt, sql } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT, isOlderThanCursor, isTrue } from '@/db/predicates';
import { events } from '@/db/schema';
import { getNextAnniversary } from '@/domain/anniversary';
import { getCalendarDate, replaceCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import type { EventSummary } from '@/domain/event';
import { PAGE_SIZE, type EventCursor, type ResultPage } from '@/domain/pagination';

import type { JournalHandle } from '../journal';
import { selectSummaryPage } from './event-summary-query';

export interface CounterItem extends EventSummary {
	/** The next anniversary of a past event with a yearly reminder; otherwise the event's date. */
	readonly targetDate: CalendarDate;
}

// In this module, the `occurredAt` of a key or a cursor is the event's time on its target date.
const KEY_COLUMNS = { occurredAt: events.occurredAt, id: events.id };
const HAS_COUNTER = and(IS_ACTIVE_EVENT, isTrue(events.showCounter));
const KEY_LIMIT = PAGE_SIZE + 1;

function compareKeys(left: EventCursor, right: EventCursor): number {
	if (left.occurredAt !== right.occurredAt) return left.occurredAt < right.occurredAt ? -1 : 1;
	return Number(left.id > right.id) - Number(left.id < right.id);
}

async function selectUpcomingKeys(
	executor: QueryExecutor,
	today: CalendarDate,
	cursor: EventCursor,
): Promise<EventCursor[]> {
	const futureKeys = await executor
		.select(KEY_COLUMNS)
		.from(events)
		.where(
			and(
				HAS_COUNTER,
				sql`(${events.occurredAt}, ${events.id}) > (${cursor.occurredAt}, ${cursor.id})`,
			),
		)
		.orderBy(asc(events.occurredAt), asc(events.id))
		.limit(KEY_LIMIT);
	const yearlyEvents = await executor
		.select(KEY_COLUMNS)
		.from(events)
		.where(and(HAS_COUNTER, isTrue(events.hasYearlyReminder), lt(events.occurredAt, today)));
	const anniversaryKeys = yearlyEvents
		.map(({ id, occurredAt }) => ({
			id,
			occurredAt: replaceCalendarDate(
				occurredAt,
				getNextAnniversary(getCalendarDate(occurredAt), today),
			),
		}))
		.filter((key) => compareKeys(key, cursor) > 0);
	return [...futureKeys, ...anniversaryKeys].sort(compareKeys).slice(0, KEY_LIMIT);
}

function selectPastKeys(
	executor: QueryExecutor,
	cursor: EventCursor,
	limit: number,
): Promise<EventCursor[]> {
	return executor
		.select(KEY_COLUMNS)
		.from(events)
		.where(and(HAS_COUNTER, eq(events.hasYearlyReminder, false), isOlderThanCursor(cursor)))
		.orderBy(desc(events.occurredAt), desc(events.id))
		.limit(limit);
}

/** Lists today's counters, then upcoming dates and anniversaries nearest first, then past dates. */
export function listCounterPage(
	journal: JournalHandle,
	today: CalendarDate,
	cursor: EventCursor | null,
): Promise<ResultPage<CounterItem, EventCursor>> {
	const startOfToday = { occurredAt: today, id: '' };
	const pastCursor = cursor && cursor.occurredAt < today ? cursor : null;
	return journal.database.runQuery(async (executor) => {
		const keys = pastCursor
			? []
			: await selectUpcomingKeys(executor, today, cursor ?? startOfToday);
		if (keys.length < KEY_LIMIT) {
			keys.push(
				...(await selectPastKeys(
					executor,
					pastCursor ?? startOfToday,
					KEY_LIMIT - keys.length,
				)),
			);
		}
		return selectSummaryPage(
			executor,
			keys.map((key) => ({ ...key, targetDate: getCalendarDate(key.occurredAt) })),
		);
	});
}
