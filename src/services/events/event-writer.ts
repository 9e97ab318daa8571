import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { eventContacts, events, eventTags, groups, photos, reminders, tags } from '@/db/schema';
import type { EventValues } from '@/domain/event';
import { parseEventValues } from '@/domain/event-schema';
import type { CorePlatform } from '@/platform/core-platform';

import { getCurrentInstant } from '../current-time';
import { createContactRows, createEventColumns } from './event-rows';

interface WriteContext {
	readonly executor: QueryExecutor;
	readonly eventId: string;
	readonly values: EventValues;
	readonly instant: string;
	readonly generateUuid: () => string;
}

async function writeEventRow({ executor, eventId, values, instant }: WriteContext): Promise<void> {
	const columns = {
		...createEventColumns(values),
		// Evaluates to NULL when the group was deleted while the draft was stored.
		groupId: sql`(select id from ${groups} where id = ${values.groupId})`,
		updatedAt: instant,
	};
	await executor
		.insert(events)
		.values({ ...columns, id: eventId, createdAt: instant })
		.onConflictDoUpdate({ target: events.id, set: columns });
}

/** Keeps the upload state of the photos that remain. */
async function writePhotos({ executor, eventId, values }: WriteContext): Promise<void> {
	const photoIds = values.photos.map(({ id }) => id);
	await executor
		.delete(photos)
		.where(and(eq(photos.eventId, eventId), notInArray(photos.id, photoIds)));
	if (photoIds.length === 0) return;
	await executor
		.insert(photos)
		.values(values.photos.map((photo, sortOrder) => ({ ...photo, eventId, sortOrder })))
		.onConflictDoUpdate({ target: photos.id, set: { sortOrder: sql`excluded.sort_order` } });
}

async function writeTags({
	executor,
	eventId,
	values,
	instant,
	generateUuid,
}: WriteContext): Promise<void> {
	await executor.delete(eventTags).where(eq(eventTags.eventId, eventId));
	if (values.tagNames.length === 0) return;
	await executor
		.insert(tags)
		.values(values.tagNames.map((name) => ({ id: generateUuid(), name, createdAt: instant })))
		.onConflictDoNothing();
	const tagRows = await executor
		.select({ id: tags.id })
		.from(tags)
		.where(inArray(tags.name, values.tagNames));
	await executor
		.insert(eventTags)
		.values(tagRows.map(({ id }) => ({ eventId, tagId: id, occurredAt: values.occurredAt })));
}

async function writeContacts({
	executor,
	eventId,
	values,
	generateUuid,
}: WriteContext): Promise<void> {
	await executor.delete(eventContacts).where(eq(eventContacts.eventId, eventId));
	if (values.contacts.length === 0) return;
	await executor
		.insert(eventContacts)
		.values(createContactRows(eventId, values, generateUuid))
		.onConflictDoNothing();
}

/** Keeps the `notificationId` of the reminders that remain. */
async function writeReminders({ executor, eventId, values }: WriteContext): Promise<void> {
	const previousRows = await executor
		.delete(reminders)
		.where(eq(reminders.eventId, eventId))
		.returning();
	if (values.reminders.length === 0) return;
	await executor.insert(reminders).values(
		values.reminders.map((reminder) => ({
			...reminder,
			eventId,
			notificationId: previousRows.find(({ id }) => id === reminder.id)?.notificationId,
		})),
	);
}

/** Validates `values`, then inserts or replaces the event and its child rows. Requires a transaction. */
export async function writeEvent(
	executor: QueryExecutor,
	platform: CorePlatform,
	eventId: string,
	values: EventValues,
): Promise<void> {
	const context: WriteContext = {
		executor,
		eventId,
		values: parseEventValues(values),
		instant: getCurrentInstant(platform.clock),
		generateUuid: platform.generateUuid,
	};
	await writeEventRow(context);
	await writePhotos(context);
	await writeTags(context);
	await writeContacts(context);
	await writeReminders(context);
}
