import { expect, it } from 'vitest';

import { isStorageFullError } from '@/domain/errors';
import { addTestEvent, openTestJournal, writeTestPhoto } from '@dev/testing/test-journal';

import { createNewEventDraft, listDrafts, loadDraft } from './draft-service';
import { createDraftSession } from './draft-session';
import { findEvent } from '../events/event-detail-query';
import { updateEvent } from '../events/event-service';
import { listTimelinePage } from '../events/timeline-service';
import { sweepPhotoFiles } from '../photo-file-cleanup';
import { listTagUsage } from '../tags/tag-list-service';

async function openEditor(journal, values, eventId?: string) {
	const session = createDraftSession(
		journal,
		eventId ? await loadDraft(journal, eventId) : createNewEventDraft(journal),
	);
	session.dispatch({ type: 'updateValues', values });
	await session.flush();
	return { ...session, eventId: session.store.getState().draft.eventId };
}

function listPhotoFiles(journal) {
	return journal.platform.fileStore.listDirectory('photos');
}

it('keeps each draft and its photos through a restart and a sweep', async () => {
	const journal = await openTestJournal();
	const photo = await writeTestPhoto(journal);
	await writeTestPhoto(journal);
	const { eventId } = await openEditor(journal, { title: 'First', photos: [photo] });
	await openEditor(journal, { title: 'Second' });
	await journal.close();

	const reopenedJournal = await openTestJournal(journal.platform);
	await sweepPhotoFiles(reopenedJournal);
	expect(await listDrafts(reopenedJournal)).toHaveLength(2);
	expect((await loadDraft(reopenedJournal, eventId)).values).toMatchObject({
		title: 'First',
		photos: [photo],
	});
	expect(await listPhotoFiles(journal)).toEqual([`${photo.id}.jpg`]);
});

it('creates one event, with the unconfirmed tag, from concurrent saves', async () => {
	const journal = await openTestJournal();
	const editor = await openEditor(journal, { title: 'Beach day' });
	editor.dispatch({ type: 'setPendingTagText', text: '#Summer' });
	await Promise.all([editor.save(), editor.save(), editor.flush()]);
	expect((await listTimelinePage(journal, { type: 'all' }, null)).items).toHaveLength(1);
	expect(await listTagUsage(journal)).toMatchObject([{ name: 'summer' }]);
	expect(await listDrafts(journal)).toEqual([]);
});

it.each([
	['save', 1],
	['discard', 0],
])('deletes only the unreferenced photo on %s', async (action, expectedPhotoIndex) => {
	const journal = await openTestJournal();
	const photos = [await writeTestPhoto(journal), await writeTestPhoto(journal)];
	const editor = await openEditor(
		journal,
		{},
		await addTestEvent(journal, { photos: [photos[0]] }),
	);
	editor.dispatch({ type: 'removePhoto', photoId: photos[0].id });
	editor.dispatch({ type: 'addPhoto', photo: photos[1] });
	await editor.flush();
	expect(await listPhotoFiles(journal)).toHaveLength(2);
	await editor[action]();
	expect(await listPhotoFiles(journal)).toEqual([`${photos[expectedPhotoIndex].id}.jpg`]);
});

it('keeps the draft when the database is full, and saves once it is not', async () => {
	const journal = await openTestJournal();
	const setPageLimit = (pageCount) =>
		journal.database.runQuery((_, connection) =>
			connection.executeScript(`pragma max_page_count = ${pageCount}`),
		);
	const editor = await openEditor(journal, { title: 'Long day', notes: '語'.repeat(9000) });
	await setPageLimit(1);
	await expect(editor.save()).rejects.toSatisfy(isStorageFullError);
	expect(await listDrafts(journal)).toHaveLength(1);
	await setPageLimit(100_000);
	await editor.save();
	expect(await findEvent(journal, editor.eventId)).toMatchObject({ title: 'Long day' });
});

it('keeps changes made to the event while its draft was stored', async () => {
	const journal = await openTestJournal();
	const eventId = await addTestEvent(journal);
	await openEditor(journal, { title: 'Edited' }, eventId);
	await updateEvent(journal, eventId, { starred: true });
	await (await openEditor(journal, {}, eventId)).save();
	expect(await findEvent(journal, eventId)).toMatchObject({ title: 'Edited', starred: true });
});

it.each([
	['2020-02-29', '2020-02-29T12:00:00', true],
	['2021-02-29', '2027-01-07T12:00:00', false],
	[undefined, '2027-01-07T12:00:00', false],
])('starts a draft with the preset date %s at %s', async (date, occurredAt, isDateSet) => {
	expect(createNewEventDraft(await openTestJournal(), { date })).toMatchObject({
		isDateSet,
		values: { occurredAt },
	});
});
