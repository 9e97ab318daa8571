import { and, count, eq, gte, lt, sql } from 'drizzle-orm';

import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events, groups } from '@/db/schema';
import type { CalendarDate } from '@/domain/calendar-date';
import {
	getMonthStart,
	shiftMonth,
	type DayMarker,
	type DayMarkers,
} from '@/domain/calendar-month';

import type { JournalHandle } from '../journal';

/** `month` is any date in the month. */
export async function listDayMarkers(
	journal: JournalHandle,
	month: CalendarDate,
): Promise<DayMarkers> {
	const eventDate = sql<CalendarDate>`substr(${events.occurredAt}, 1, 10)`;
	const rows = await journal.database.runQuery((executor) =>
		executor
			.select({ date: eventDate, colour: groups.colour, eventCount: count() })
			.from(events)
			.leftJoin(groups, eq(groups.id, events.groupId))
			.where(
				and(
					IS_ACTIVE_EVENT,
					gte(events.occurredAt, getMonthStart(month)),
					lt(events.occurredAt, shiftMonth(month, 1)),
				),
			)
			.groupBy(eventDate, groups.colour),
	);
	const markers: Record<CalendarDate, DayMarker> = {};
	for (const { date, colour, eventCount } of rows) {
		const marker = markers[date] ?? { eventCount: 0, groupColours: [] };
		markers[date] = {
			eventCount: marker.eventCount + eventCount,
			groupColours: [...marker.groupColours, colour],
		};
	}
	return markers;
}
