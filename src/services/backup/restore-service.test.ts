import { readFile, rm, writeFile } from 'node:fs/promises';

import { expect, it, vi } from 'vitest';

import { writeGeneratedPhotoFiles } from '@dev/backup/generated-photo-files';
import {
	addPhotoEvent,
	createTestInstallation,
	createTestStorage,
	readJournalContent,
	selectColumn,
} from '@dev/backup/test-installation';
import { getDatabasePath } from '@dev/node/node-sql-driver';
import { generateJournal } from '@dev/sample-data/journal-generator';
import { addTestEvent, writeTestPhoto } from '@dev/testing/test-journal';

import { createNewEventDraft, listDrafts, storeDraft } from '../drafts/draft-service';
import { updateEvent } from '../events/event-service';
import { updateSettings } from '../settings-service';
import { writeCheckpoint } from '../task-checkpoint';

async function setUpRestore() {
	const storage = createTestStorage();
	const source = await createTestInstallation(storage);
	const eventId = await addPhotoEvent(source.journal, 'Beach day', 2);
	await addTestEvent(source.journal, { title: 'First snow' });
	await source.runBackup();
	const photoKeys = await selectColumn(source.journal, 'select remote_key from photos');
	return {
		storage,
		source,
		eventId,
		photoKeys,
		target: await createTestInstallation(storage),
		confirmImpact: vi.fn(async () => true),
	};
}

it('restores every row, metadata field and photo byte into an empty installation', async () => {
	const storage = createTestStorage();
	const source = await createTestInstallation(storage);
	await generateJournal(source.journal, { eventCount: 300, seed: 7 });
	await writeGeneratedPhotoFiles(source.journal);
	const photo = await writeTestPhoto(source.journal, {
		takenAt: '1950-06-02T10:14:05',
		takenAtOffsetMinutes: -210,
		gpsLat: -43.263,
		gpsLng: 2.935,
	});
	await addTestEvent(source.journal, {
		title: `Mom's "京都" 🎂`,
		notes: 'a\r\n\tb',
		photos: [photo],
	});
	await updateSettings(source.journal, { themeMode: 'dark', backupEnabled: true });
	await writeCheckpoint(source.journal, 'searchIndex', { revision: 1 });
	await selectColumn(
		source.journal,
		`update reminders set notification_id = 'scheduled' returning id`,
	);
	await source.runBackup();

	const target = await createTestInstallation(storage);
	expect(await target.restoreNewestBackup()).toBe(true);
	const actualContent = await readJournalContent(target.journal);
	expect(actualContent.events).toHaveLength(301);
	expect(actualContent).toEqual(await readJournalContent(source.journal));
	expect(await selectColumn(target.journal, 'select task_name from task_checkpoints')).toEqual(
		[],
	);
	expect(
		await selectColumn(target.journal, 'select count(notification_id) from reminders'),
	).toEqual(['0']);
	expect(await target.platform.fileStore.listDirectory('temporary')).toEqual([]);
	expect(target.platform.reportedErrors).toEqual([]);
});

it('counts the replaced and the changed events, and changes nothing when declined', async () => {
	const { source, eventId, confirmImpact } = await setUpRestore();
	source.platform.clock.advanceTime(-60_000);
	await updateEvent(source.journal, eventId, { starred: true });
	await addTestEvent(source.journal);
	const expectedContent = await readJournalContent(source.journal);
	confirmImpact.mockResolvedValue(false);
	expect(await source.restoreNewestBackup({ confirmImpact })).toBe(false);
	expect(confirmImpact.mock.calls).toEqual([
		[
			{
				restoredEventCount: 2,
				missingPhotoCount: 0,
				replacedJournal: { eventCount: 3, changedEventCount: 2 },
			},
		],
	]);
	expect(await readJournalContent(source.journal)).toEqual(expectedContent);
});

it('downloads no photo when the owner is not authenticated', async () => {
	const { target } = await setUpRestore();
	vi.spyOn(target.platform.authenticator, 'authenticateUser').mockResolvedValue(false);
	expect(await target.restoreNewestBackup()).toBe(false);
	expect(await selectColumn(target.journal, 'select id from events')).toEqual([]);
	expect(await target.platform.fileStore.listDirectory('photos')).toEqual([]);
});

it('counts absent photos before the download, and damaged ones before the switch', async () => {
	const { storage, target, photoKeys, confirmImpact } = await setUpRestore();
	await storage.deleteObject(photoKeys[0]);
	await storage.writeObject(photoKeys[1], Buffer.from('truncated'));
	await target.restoreNewestBackup({ confirmImpact });
	expect(confirmImpact.mock.calls.map(([impact]) => impact.missingPhotoCount)).toEqual([1, 2]);
	expect(await readJournalContent(target.journal)).toMatchObject({
		events: { length: 2 },
		photos: [],
	});
});

it('asks again when an event is saved during the download', async () => {
	const { source, confirmImpact } = await setUpRestore();
	confirmImpact.mockImplementationOnce(() => addTestEvent(source.journal).then(() => true));
	await source.restoreNewestBackup({ confirmImpact });
	expect(
		confirmImpact.mock.calls.map(([impact]) => impact.replacedJournal.changedEventCount),
	).toEqual([0, 1]);
});

it('restores the text of a partial backup', async () => {
	const { source, target, confirmImpact } = await setUpRestore();
	source.storeMode = 'full for photos';
	source.platform.clock.advanceTime(1000);
	await addPhotoEvent(source.journal, 'Over quota');
	await source.runBackup();
	await target.restoreNewestBackup({ confirmImpact });
	expect(confirmImpact.mock.calls).toMatchObject([
		[{ restoredEventCount: 3, missingPhotoCount: 1 }],
	]);
	expect(await target.runBackup()).toMatchObject({ failureCode: null });
});

it('keeps a local photo that the store lost, and repairs a damaged local one', async () => {
	const { storage, source, photoKeys } = await setUpRestore();
	const expectedContent = await readJournalContent(source.journal);
	await storage.deleteObject(photoKeys[0]);
	const [damagedUri] = await selectColumn(
		source.journal,
		`select local_uri from photos where remote_key = '${photoKeys[1]}'`,
	);
	await source.platform.fileStore.writeFile(damagedUri, Uint8Array.of(0));
	await source.restoreNewestBackup();
	expect(await readJournalContent(source.journal)).toEqual(expectedContent);
});

it("keeps this device's passcode, and its drafts with their photos", async () => {
	const { target } = await setUpRestore();
	await target.platform.secretStore.writeSecret('lockState', 'hash');
	const emptyDraft = createNewEventDraft(target.journal);
	const photo = await writeTestPhoto(target.journal);
	const draft = {
		...emptyDraft,
		values: { ...emptyDraft.values, title: 'Unsaved', photos: [photo] },
	};
	await storeDraft(target.journal, draft);
	await target.restoreNewestBackup();
	expect(await listDrafts(target.journal)).toEqual([draft]);
	expect(await target.platform.fileStore.listDirectory('photos')).toContain(`${photo.id}.jpg`);
	expect(await target.platform.secretStore.readSecret('lockState')).toBe('hash');
});

it('continues as a new installation that uploads no photo again', async () => {
	const { storage, source } = await setUpRestore();
	await source.restoreNewestBackup();
	await source.runBackup();
	expect(
		new Set((await source.listBackups()).map(({ installationId }) => installationId)).size,
	).toBe(2);
	expect((await storage.listKeys()).filter((key) => key.startsWith('photo.'))).toHaveLength(2);
});

it.each([
	[
		'damaged',
		(path) => writeFile(path, 'not a database'.repeat(99)),
		['not a database'.repeat(99)],
	],
	['missing', (path) => rm(path), ['']],
])('sets a %s database and its newer photos aside', async (_, breakDatabase, expectedCopies) => {
	const { source } = await setUpRestore();
	const { fileStore, rootDirectory } = source.platform;
	const expectedContent = await readJournalContent(source.journal);
	await addPhotoEvent(source.journal, 'Not backed up');
	await expect(
		source.reopenJournal(() => breakDatabase(getDatabasePath(rootDirectory))),
	).rejects.toThrow();
	await source.restoreNewestBackup();
	expect(await readJournalContent(source.journal)).toEqual(expectedContent);
	expect(await fileStore.listDirectory('recovered/photos')).toHaveLength(1);
	const copyNames = (await fileStore.listDirectory('recovered')).filter((name) =>
		name.endsWith('.db'),
	);
	expect(
		await Promise.all(
			copyNames.map((name) => readFile(`${rootDirectory}/recovered/${name}`, 'utf8')),
		),
	).toEqual(expectedCopies);
});
