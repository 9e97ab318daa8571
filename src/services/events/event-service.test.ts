import { expect, it } from 'vitest';

import { photos } from '@/db/schema';
import {
	addTestEvent,
	createTestReminder,
	openTestJournal,
	writeTestPhoto,
} from '@dev/testing/test-journal';

import { findEvent } from './event-detail-query';
import { saveEvent, softDeleteEvent, undeleteEvent, updateEvent } from './event-service';
import { listTagUsage } from '../tags/tag-list-service';

it('returns every value unchanged after a restart in another time zone', async () => {
	const journal = await openTestJournal();
	const values = {
		title: "Robert'); DROP TABLE events;--",
		notes: '  First line\n\nSecond 👨‍👩‍👧',
		occurredAt: '1994-12-31T02:30:00',
		allDay: true,
		starred: true,
		showCounter: false,
		placeName: 'São Paulo',
		coordinates: { latitude: 0, longitude: -46.6333 },
		photos: [
			await writeTestPhoto(journal, { iso: 42, takenAtOffsetMinutes: -180 }),
			await writeTestPhoto(journal),
		],
		tagNames: ['family', 'summer'],
		contacts: [
			{ contactId: '2', displayName: 'Sam' },
			{ contactId: '1', displayName: 'Ana' },
		],
		reminders: [createTestReminder(), createTestReminder({ kind: 'once', offsetDays: 30 })],
	};
	const eventId = await addTestEvent(journal, values);
	await journal.close();
	journal.platform.clock.setTimeZone('Pacific/Kiritimati');
	expect(await findEvent(await openTestJournal(journal.platform), eventId)).toMatchObject(values);
});

it.each([
	{ title: ' \u200B ' },
	{ title: 'x'.repeat(121) },
	{ notes: 'x'.repeat(10_001) },
	{ tagNames: ['x'.repeat(31)] },
	{ occurredAt: '1899-12-31T23:59:59' },
	{ occurredAt: '2201-01-01T00:00:00' },
	{ occurredAt: '2027-02-29T00:00:00' },
	{ occurredAt: '2027-01-01T00:00:00Z' },
	{ coordinates: { latitude: 91, longitude: 0 } },
	{ reminders: [createTestReminder({ offsetDays: 31 })] },
])('rejects invalid values, case %#', async (values) => {
	await expect(addTestEvent(await openTestJournal(), values)).rejects.toMatchObject({
		code: 'eventInvalid',
	});
});

it('counts limits in grapheme clusters', async () => {
	const journal = await openTestJournal();
	const values = { title: '🇯🇵'.repeat(120), notes: 'e\u0301'.repeat(10_000) };
	expect(await findEvent(journal, await addTestEvent(journal, values))).toMatchObject(values);
});

it('reuses one tag for every spelling', async () => {
	const journal = await openTestJournal();
	await Promise.all(
		[' Summer ', 'SUMMER', '#summer'].map((tagName) =>
			addTestEvent(journal, { tagNames: [tagName, 'summer'] }),
		),
	);
	expect(await listTagUsage(journal)).toMatchObject([{ name: 'summer', eventCount: 3 }]);
});

it('rolls back every row and keeps the files when a save fails', async () => {
	const journal = await openTestJournal();
	const eventId = await addTestEvent(journal, { photos: [await writeTestPhoto(journal)] });
	const event = await findEvent(journal, eventId);
	const invalidPhoto = await writeTestPhoto(journal, { width: 0 });
	await expect(
		saveEvent(journal, eventId, { ...event, title: 'Changed', photos: [invalidPhoto] }),
	).rejects.toThrow();
	expect(await findEvent(journal, eventId)).toEqual(event);
	expect(await journal.platform.fileStore.listDirectory('photos')).toHaveLength(2);
});

it('keeps the upload state when photos are reordered', async () => {
	const journal = await openTestJournal();
	const eventPhotos = [await writeTestPhoto(journal), await writeTestPhoto(journal)];
	const eventId = await addTestEvent(journal, { photos: eventPhotos });
	await journal.database.runQuery((executor) =>
		executor.update(photos).set({ uploadState: 'done' }),
	);
	await updateEvent(journal, eventId, { photos: eventPhotos.toReversed() });
	expect(
		await journal.database.runQuery((executor) =>
			executor.select().from(photos).orderBy(photos.sortOrder),
		),
	).toMatchObject([
		{ id: eventPhotos[1].id, uploadState: 'done' },
		{ id: eventPhotos[0].id, uploadState: 'done' },
	]);
});

it('restores a soft-deleted event whole', async () => {
	const journal = await openTestJournal();
	const eventId = await addTestEvent(journal, {
		tagNames: ['summer'],
		reminders: [createTestReminder()],
	});
	const expectedEvent = await findEvent(journal, eventId);
	await softDeleteEvent(journal, eventId);
	expect(await findEvent(journal, eventId)).toBeNull();
	await undeleteEvent(journal, eventId);
	expect(await findEvent(journal, eventId)).toEqual(expectedEvent);
});

it('saves although a subscriber throws', async () => {
	const journal = await openTestJournal();
	journal.changes.subscribe(() => {
		throw new Error('subscriber failure');
	});
	expect(await findEvent(journal, await addTestEvent(journal))).not.toBeNull();
	expect(journal.platform.reportedErrors).toHaveLength(1);
});
