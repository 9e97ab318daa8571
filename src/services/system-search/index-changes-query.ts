import { and } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT, isInList } from '@/db/predicates';
import { events } from '@/db/schema';
import type { DateFormatter } from '@/domain/date-format';
import type { SystemSearchBatch } from '@/platform/launcher-platform';

/** Each of `eventIds` becomes an item if its event is active, and a deletion otherwise. */
export async function selectIndexChanges(
	executor: QueryExecutor,
	eventIds: readonly string[],
	formatDate: DateFormatter,
): Promise<Omit<SystemSearchBatch, 'indexId'>> {
	const rows = await executor
		.select({
			eventId: events.id,
			title: events.title,
			occurredAt: events.occurredAt,
			placeName: events.placeName,
		})
		.from(events)
		.where(and(isInList(events.id, eventIds), IS_ACTIVE_EVENT));
	const activeEventIds = new Set(rows.map(({ eventId }) => eventId));
	return {
		upsertedItems: rows.map(({ eventId, title, occurredAt, placeName }) => {
			const date = formatDate(occurredAt, 'longDate');
			const keywords = placeName ? [date, placeName] : [date];
			return { eventId, title, subtitle: keywords.join(' · '), keywords };
		}),
		deletedEventIds: eventIds.filter((eventId) => !activeEventIds.has(eventId)),
	};
}
