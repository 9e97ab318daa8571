import { eventContacts, events, eventTags, photos, reminders, tags } from '@/db/schema';
import { getCurrentDate, getCurrentInstant } from '@/services/current-time';
import { createContactRows, createEventColumns } from '@/services/events/event-rows';
import { commitChange, type JournalHandle } from '@/services/journal';

import { insertRows, insertSampleGroups } from './bulk-insert';
import { generateEventValues, TAG_NAMES } from './event-generator';
import { createRandomSource } from './random-source';

interface GeneratorOptions {
	readonly eventCount: number;
	readonly seed: number;
	/** Existing files for the photo rows to share. Without them, each row names its own, unwritten file. */
	readonly sharedPhotoUris?: readonly string[];
}

/** Fills an empty journal. The content depends only on the options and the current date. */
export function generateJournal(
	journal: JournalHandle,
	{ eventCount, seed, sharedPhotoUris }: GeneratorOptions,
): Promise<void> {
	const { clock } = journal.platform;
	const random = createRandomSource(seed);
	const { generateUuid } = random;
	const createdAt = getCurrentInstant(clock);
	const today = getCurrentDate(clock);
	const eventIds = Array.from({ length: eventCount }, generateUuid);
	const tagRows = TAG_NAMES.map((name) => ({ id: generateUuid(), name, createdAt }));

	return commitChange(journal, { type: 'events', eventIds }, async (executor) => {
		const groupIds = Object.values(await insertSampleGroups(executor, { clock, generateUuid }));
		const records = eventIds.map((eventId, eventIndex) => ({
			eventId,
			values: generateEventValues({ random, today, groupIds, sharedPhotoUris }, eventIndex),
		}));
		const eventRows = records.map(({ eventId, values }) => ({
			...createEventColumns(values),
			id: eventId,
			createdAt,
			updatedAt: createdAt,
		}));
		const photoRows = records.flatMap(({ eventId, values }) =>
			values.photos.map((photo, sortOrder) => ({ ...photo, eventId, sortOrder })),
		);
		const contactRows = records.flatMap(({ eventId, values }) =>
			createContactRows(eventId, values, generateUuid),
		);
		const reminderRows = records.flatMap(({ eventId, values }) =>
			values.reminders.map((reminder) => ({ ...reminder, eventId })),
		);
		const eventTagRows = records.flatMap(({ eventId, values: { tagNames, occurredAt } }) =>
			tagRows
				.filter(({ name }) => tagNames.includes(name))
				.map(({ id }) => ({ eventId, tagId: id, occurredAt })),
		);
		await insertRows(executor, tags, tagRows);
		await insertRows(executor, events, eventRows);
		await insertRows(executor, photos, photoRows);
		await insertRows(executor, eventContacts, contactRows);
		await insertRows(executor, reminders, reminderRows);
		await insertRows(executor, eventTags, eventTagRows);
	});
}
