import { eq } from 'drizzle-orm';

import { drafts, events, photos } from '@/db/schema';
import { JournalError } from '@/domain/errors';
import type { EventValues } from '@/domain/event';

import { getCurrentInstant } from '../current-time';
import { commitChange, type JournalHandle } from '../journal';
import { deleteUnreferencedPhotoFiles } from '../photo-file-cleanup';
import { selectEventDetail } from './event-detail-query';
import { writeEvent } from './event-writer';

function createNotFoundError(eventId: string): JournalError {
	return new JournalError('eventNotFound', `No event has eventId ${eventId}`);
}

/** Creates or replaces the event and removes its draft, in one transaction. */
export async function saveEvent(
	journal: JournalHandle,
	eventId: string,
	values: EventValues,
): Promise<void> {
	const previousPhotos = await commitChange(
		journal,
		{ type: 'events', eventIds: [eventId] },
		async (executor) => {
			const photoRows = await executor
				.select({ localUri: photos.localUri })
				.from(photos)
				.where(eq(photos.eventId, eventId));
			await writeEvent(executor, journal.platform, eventId, values);
			await executor.delete(drafts).where(eq(drafts.eventId, eventId));
			return photoRows;
		},
	);
	const savedUris = new Set(values.photos.map(({ localUri }) => localUri));
	await deleteUnreferencedPhotoFiles(
		journal,
		previousPhotos
			.map(({ localUri }) => localUri)
			.filter((localUri) => !savedUris.has(localUri)),
	);
}

/** Changes some values of an active event and leaves its draft, if any, in place. */
export function updateEvent(
	journal: JournalHandle,
	eventId: string,
	update: Partial<EventValues>,
): Promise<void> {
	return commitChange(journal, { type: 'events', eventIds: [eventId] }, async (executor) => {
		const event = await selectEventDetail(executor, eventId);
		if (!event) throw createNotFoundError(eventId);
		await writeEvent(executor, journal.platform, eventId, { ...event, ...update });
	});
}

function setEventDeleted(
	journal: JournalHandle,
	eventId: string,
	isDeleted: boolean,
): Promise<void> {
	return commitChange(journal, { type: 'events', eventIds: [eventId] }, async (executor) => {
		const updatedAt = getCurrentInstant(journal.platform.clock);
		const updatedRows = await executor
			.update(events)
			.set({ updatedAt, deletedAt: isDeleted ? updatedAt : null })
			.where(eq(events.id, eventId))
			.returning({ id: events.id });
		if (updatedRows.length === 0) throw createNotFoundError(eventId);
	});
}

export function softDeleteEvent(journal: JournalHandle, eventId: string): Promise<void> {
	return setEventDeleted(journal, eventId, true);
}

export function undeleteEvent(journal: JournalHandle, eventId: string): Promise<void> {
	return setEventDeleted(journal, eventId, false);
}
