import { expect, it, vi } from 'vitest';

import {
	addPhotoEvent,
	createTestInstallation,
	readJournalContent,
	selectColumn,
} from '@dev/backup/test-installation';
import { launchTestQueue } from '@dev/backup/test-queue';
import { writeTestPhoto } from '@dev/testing/test-journal';

import { loadDraft, storeDraft } from '../drafts/draft-service';
import { softDeleteEvent, undeleteEvent } from '../events/event-service';

const UNPURGED_COUNTS = { events: 2, drafts: 1, photos: 3, thumbnails: 3 };
const PURGED_COUNTS = { events: 1, drafts: 0, photos: 1, thumbnails: 1 };

async function setUpDeletion() {
	const installation = await createTestInstallation();
	const queue = await launchTestQueue(installation);
	const { journal } = installation;
	const keptEventId = await addPhotoEvent(journal, 'Kept');
	const eventId = await addPhotoEvent(journal, 'Deleted');
	const draft = await loadDraft(journal, eventId);
	await storeDraft(journal, {
		...draft,
		values: { ...draft.values, photos: [await writeTestPhoto(journal)] },
	});
	await softDeleteEvent(journal, eventId);
	return { installation, queue, eventId, keptEventId };
}

async function countStoredItems({ journal, platform: { fileStore } }) {
	return {
		events: (await selectColumn(journal, 'select id from events')).length,
		drafts: (await selectColumn(journal, 'select event_id from drafts')).length,
		photos: (await fileStore.listDirectory('photos')).length,
		thumbnails: (await fileStore.listDirectory('thumbnails')).length,
	};
}

it('with backup off, purges the event, its draft and their files at the next launch', async () => {
	const { installation, queue } = await setUpDeletion();
	await queue.advanceTime(3_600_000);
	expect(await countStoredItems(installation)).toEqual(UNPURGED_COUNTS);
	await launchTestQueue(installation);
	expect(await countStoredItems(installation)).toEqual(PURGED_COUNTS);
});

it('purges after a complete backup, without causing another one', async () => {
	const { installation, queue } = await setUpDeletion();
	await queue.setEnabled(true);
	await queue.advanceTime(15_000);
	expect(await countStoredItems(installation)).toEqual(PURGED_COUNTS);
	const putSpy = vi.spyOn(installation.store, 'put');
	await (await launchTestQueue(installation)).advanceTime(10_000);
	expect(putSpy).not.toHaveBeenCalled();
});

it.each([
	['working', PURGED_COUNTS],
	['offline', UNPURGED_COUNTS],
	['full for photos', UNPURGED_COUNTS],
])(
	'after a backup to a store that is %s, a launch leaves %o',
	async (storeMode, expectedCounts) => {
		const { installation, queue } = await setUpDeletion();
		installation.storeMode = storeMode;
		await queue.setEnabled(true);
		await queue.waitUntilIdle();
		await launchTestQueue(installation);
		expect(await countStoredItems(installation)).toEqual(expectedCounts);
	},
);

it('allows Undo for 10 seconds when a backup completes in between', async () => {
	const { installation, queue, eventId } = await setUpDeletion();
	await queue.setEnabled(true);
	await queue.advanceTime(10_000);
	await undeleteEvent(installation.journal, eventId);
	const expectedContent = await readJournalContent(installation.journal);
	await queue.advanceTime(60_000);
	expect(await readJournalContent(installation.journal)).toEqual(expectedContent);
	expect(await installation.listBackups()).toMatchObject([
		{ manifest: { photoCount: 2, missingPhotoCount: 0 } },
	]);
});

it('does not purge an event that is deleted just before the purge is due', async () => {
	const { installation, queue, keptEventId } = await setUpDeletion();
	await queue.setEnabled(true);
	await queue.advanceTime(14_000);
	await softDeleteEvent(installation.journal, keptEventId);
	await queue.advanceTime(9000);
	expect(await countStoredItems(installation)).toEqual(UNPURGED_COUNTS);
});
