import { and, between, count, desc, or, sql, type SQL } from 'drizzle-orm';

import { IS_ACTIVE_EVENT, isOlderThanCursor } from '@/db/predicates';
import { events } from '@/db/schema';
import type { EventSummary } from '@/domain/event';
import type { MapBounds, MapPin } from '@/domain/map-pin';
import { createEventPage, PAGE_SIZE, type EventCursor, type ResultPage } from '@/domain/pagination';
import type { PinGrid } from '@/domain/pin-grid';

import { selectEventSummaries } from '../events/event-summary-query';
import type { JournalHandle } from '../journal';

export interface PinnedEvent extends EventSummary {
	readonly placeName: string | null;
}

/** `west` must be in -180..180. */
function isActiveWithinBounds({ south, west, north, east }: MapBounds): SQL | undefined {
	return and(
		IS_ACTIVE_EVENT,
		between(events.latitude, south, north),
		or(between(events.longitude, west, east), between(events.longitude, -180, east - 360)),
	);
}

/** Returns one pin for each cell of `grid` that contains an active event. */
export function listMapPins(journal: JournalHandle, grid: PinGrid): Promise<MapPin[]> {
	const { latitude, longitude } = events;
	const rowIndex = sql`cast((${latitude} + 90) / ${grid.cellHeightDegrees} as integer)`;
	const columnIndex = sql`cast((${longitude} + 180) / ${grid.cellWidthDegrees} as integer)`;
	return journal.database.runQuery((executor) =>
		executor
			.select({
				coordinates: {
					latitude: sql<number>`avg(${latitude})`,
					longitude: sql<number>`avg(${longitude})`,
				},
				bounds: {
					south: sql<number>`min(${latitude})`,
					west: sql<number>`min(${longitude})`,
					north: sql<number>`max(${latitude})`,
					east: sql<number>`max(${longitude})`,
				},
				eventCount: count(),
				// A subquery, so that the covering index serves every event in a cluster.
				title: sql<string | null>`case when count(*) = 1 then (
					select title from events as pinned where pinned.rowid = events.rowid
				) end`,
			})
			.from(events)
			.where(isActiveWithinBounds(grid.bounds))
			// SQLite sorts one integer key faster than two.
			.groupBy(sql`${rowIndex} << 32 | ${columnIndex}`),
	);
}

export function countEventsWithoutCoordinates(journal: JournalHandle): Promise<number> {
	// Two index-only counts are faster than reading `latitude` from every row.
	return journal.database.runQuery(
		async (executor) =>
			(await executor.$count(events, IS_ACTIVE_EVENT)) -
			(await executor.$count(
				events,
				and(IS_ACTIVE_EVENT, between(events.latitude, -90, 90)),
			)),
	);
}

/** Lists the active events within a pin's `bounds`, newest first. */
export function listPinnedEventPage(
	journal: JournalHandle,
	bounds: MapBounds,
	cursor: EventCursor | null,
): Promise<ResultPage<PinnedEvent, EventCursor>> {
	return journal.database.runQuery(async (executor) => {
		const page = createEventPage(
			await executor
				.select({
					id: events.id,
					occurredAt: events.occurredAt,
					placeName: events.placeName,
				})
				.from(events)
				.where(and(isActiveWithinBounds(bounds), isOlderThanCursor(cursor)))
				.orderBy(desc(events.occurredAt), desc(events.id))
				.limit(PAGE_SIZE + 1),
		);
		const summaries = await selectEventSummaries(executor, page.items);
		return {
			...page,
			items: summaries.map((summary, index) => ({
				...summary,
				placeName: page.items[index]?.placeName ?? null,
			})),
		};
	});
}
