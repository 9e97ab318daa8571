import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { eventContacts, events, eventTags, groups, photos, reminders, tags } from '@/db/schema';
import type { EventDetail, EventReminder } from '@/domain/event';
import type { EventPhoto } from '@/domain/photo';

import type { JournalHandle } from '../journal';
import { EVENT_SUMMARY_COLUMNS } from './event-summary-query';

function selectPhotos(executor: QueryExecutor, id: string): Promise<EventPhoto[]> {
	const { eventId, remoteKey, uploadState, sortOrder, ...columns } = getTableColumns(photos);
	return executor.select(columns).from(photos).where(eq(eventId, id)).orderBy(sortOrder);
}

function selectReminders(executor: QueryExecutor, id: string): Promise<EventReminder[]> {
	const { eventId, notificationId, ...columns } = getTableColumns(reminders);
	return executor
		.select(columns)
		.from(reminders)
		.where(eq(eventId, id))
		.orderBy(sql`rowid`);
}

export async function selectEventDetail(
	executor: QueryExecutor,
	eventId: string,
): Promise<EventDetail | null> {
	const [row] = await executor
		.select({
			...EVENT_SUMMARY_COLUMNS,
			notes: events.notes,
			allDay: events.allDay,
			groupId: events.groupId,
			placeName: events.placeName,
			latitude: events.latitude,
			longitude: events.longitude,
		})
		.from(events)
		.leftJoin(groups, eq(groups.id, events.groupId))
		.where(and(eq(events.id, eventId), IS_ACTIVE_EVENT));
	if (!row) return null;

	const { latitude, longitude, placeName, ...fields } = row;
	const [tagRows, contacts, eventPhotos, eventReminders] = await Promise.all([
		executor
			.select({ name: tags.name })
			.from(eventTags)
			.innerJoin(tags, eq(tags.id, eventTags.tagId))
			.where(eq(eventTags.eventId, eventId))
			.orderBy(tags.name),
		executor
			.select({ contactId: eventContacts.contactId, displayName: eventContacts.displayName })
			.from(eventContacts)
			.where(eq(eventContacts.eventId, eventId))
			.orderBy(sql`rowid`),
		selectPhotos(executor, eventId),
		selectReminders(executor, eventId),
	]);
	return {
		...fields,
		placeName: placeName ?? '',
		coordinates: latitude === null || longitude === null ? null : { latitude, longitude },
		tagNames: tagRows.map(({ name }) => name),
		contacts,
		photos: eventPhotos,
		reminders: eventReminders,
	};
}

/** Returns `null` for an unknown or soft-deleted `eventId`. */
export function findEvent(journal: JournalHandle, eventId: string): Promise<EventDetail | null> {
	return journal.database.runPriorityQuery((executor) => selectEventDetail(executor, eventId));
}
