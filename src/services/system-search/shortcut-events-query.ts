import { and, asc, gte } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events } from '@/db/schema';
import { calculateDayOffset, getCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import type { EventSummary } from '@/domain/event';
import type { EventCursor } from '@/domain/pagination';

import { selectEventSummaries } from '../events/event-summary-query';
import { selectTimelineKeys } from '../events/timeline-service';

/** Orders by days from `today`. At equal distance, an upcoming event precedes a past one. */
async function selectNearestKeys(
	executor: QueryExecutor,
	today: CalendarDate,
	limit: number,
): Promise<EventCursor[]> {
	const upcomingKeys = await executor
		.select({ occurredAt: events.occurredAt, id: events.id })
		.from(events)
		.where(and(IS_ACTIVE_EVENT, gte(events.occurredAt, today)))
		.orderBy(asc(events.occurredAt), asc(events.id))
		.limit(limit);
	const startOfToday = { occurredAt: today, id: '' };
	const pastKeys = await selectTimelineKeys(executor, { type: 'all' }, startOfToday, limit);
	return [...upcomingKeys, ...pastKeys]
		.map((key) => ({
			...key,
			distanceDays: Math.abs(calculateDayOffset(today, getCalendarDate(key.occurredAt))),
		}))
		.sort((left, right) => left.distanceDays - right.distanceDays)
		.slice(0, limit);
}

/** Alternates the events nearest to `today` with the latest starred ones, without duplicates. */
export async function selectShortcutEvents(
	executor: QueryExecutor,
	today: CalendarDate,
	limit: number,
): Promise<EventSummary[]> {
	const nearestKeys = await selectNearestKeys(executor, today, limit);
	const starredKeys = await selectTimelineKeys(executor, { type: 'starred' }, null, limit);
	const eventIds = new Set(
		nearestKeys.flatMap(({ id }, keyIndex) => [id, starredKeys[keyIndex]?.id ?? id]),
	);
	return selectEventSummaries(
		executor,
		[...eventIds].slice(0, limit).map((id) => ({ id })),
	);
}
