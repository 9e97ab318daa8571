import { expect, it, vi } from 'vitest';

import { BackupError } from '@/domain/backup-errors';
import {
	addPhotoEvent,
	createTestInstallation,
	createTestStorage,
	selectColumn,
} from '@dev/backup/test-installation';
import { addTestEvent, writeTestPhoto } from '@dev/testing/test-journal';

import { createNewEventDraft, storeDraft } from '../drafts/draft-service';
import { softDeleteEvent } from '../events/event-service';
import { readSettings } from '../settings-service';
import { findFailedPhotoEventId } from './photo-upload';

async function setUpBackup(photoCount = 2) {
	const storage = createTestStorage();
	const installation = await createTestInstallation(storage);
	const { journal, store } = installation;
	const eventId = await addPhotoEvent(journal, 'Beach day', photoCount);
	const originalPut = store.put;
	const putSpy = vi.spyOn(store, 'put');
	return {
		storage,
		installation,
		journal,
		eventId,
		originalPut,
		putSpy,
		takeUploadedKinds: () => putSpy.mock.calls.splice(0).map(([key]) => key.split('.')[0]),
		readUploadStates: () => selectColumn(journal, 'select upload_state from photos order by 1'),
		readLastBackupAt: async () => (await readSettings(journal)).lastBackupAt,
	};
}

it('uploads photos, then the snapshot, then the manifest, and only then sets lastBackupAt', async () => {
	const { installation, putSpy, originalPut, readUploadStates, readLastBackupAt } =
		await setUpBackup(1);
	const observations = [];
	putSpy.mockImplementation(async (key, ...rest) => {
		observations.push([
			key.split('.')[0],
			...(await readUploadStates()),
			await readLastBackupAt(),
		]);
		return originalPut(key, ...rest);
	});
	await installation.runBackup();
	expect(observations).toEqual([
		['photo', 'uploading', null],
		['snapshot', 'done', null],
		['manifest', 'done', null],
	]);
	expect(await readLastBackupAt()).toBe('2027-01-07T12:00:00.000Z');
	const [{ manifest }] = await installation.listBackups();
	expect(manifest).toMatchObject({
		formatVersion: 1,
		installationId: await installation.platform.secretStore.readSecret('installationId'),
		eventCount: 1,
		photoCount: 1,
		missingPhotoCount: 0,
		photoKeys: await selectColumn(installation.journal, 'select remote_key from photos'),
	});
});

it('uploads nothing for an unchanged journal, and only the new photo after a change', async () => {
	const { installation, journal, takeUploadedKinds } = await setUpBackup();
	await installation.runBackup();
	takeUploadedKinds();
	await installation.runBackup();
	expect(takeUploadedKinds()).toEqual([]);
	await addPhotoEvent(journal, 'First snow');
	await installation.runBackup();
	expect(takeUploadedKinds()).toEqual(['photo', 'snapshot', 'manifest']);
});

it('uploads a file once when several rows share it', async () => {
	const { installation, journal, takeUploadedKinds, readUploadStates } = await setUpBackup(0);
	const photo = await writeTestPhoto(journal);
	await addTestEvent(journal, { photos: [photo, { ...photo, id: crypto.randomUUID() }] });
	await installation.runBackup();
	expect(takeUploadedKinds()).toEqual(['photo', 'snapshot', 'manifest']);
	expect(await readUploadStates()).toEqual(['done', 'done']);
});

it('includes a photo that is saved while another is uploading', async () => {
	const { installation, journal, putSpy, originalPut } = await setUpBackup(1);
	putSpy.mockImplementationOnce((...parameters) =>
		addPhotoEvent(journal, 'Late').then(() => originalPut(...parameters)),
	);
	await installation.runBackup();
	expect(await installation.listBackups()).toMatchObject([
		{ manifest: { photoCount: 2, missingPhotoCount: 0 } },
	]);
});

it('writes a partial backup when a photo fails, and replaces it when the photo succeeds', async () => {
	const { installation, putSpy, readUploadStates, readLastBackupAt } = await setUpBackup();
	putSpy.mockRejectedValueOnce(new BackupError('retryable', 'Injected'));
	expect(await installation.runBackup()).toMatchObject({
		failureCode: 'retryable',
		missingPhotoCount: 1,
	});
	expect(await readUploadStates()).toEqual(['done', 'failed']);
	expect(await readLastBackupAt()).toBeNull();
	expect(await installation.listBackups()).toMatchObject([
		{ status: 'restorable', manifest: { missingPhotoCount: 1 } },
	]);

	await installation.runBackup();
	expect(await installation.listBackups()).toMatchObject([
		{ manifest: { missingPhotoCount: 0 } },
	]);
});

it('stops uploading photos over quota, and does not repeat an unchanged partial backup', async () => {
	const { installation, takeUploadedKinds, readUploadStates } = await setUpBackup(30);
	installation.storeMode = 'full for photos';
	expect(await installation.runBackup()).toMatchObject({
		failureCode: 'quotaExceeded',
		missingPhotoCount: 30,
	});
	expect(await readUploadStates()).toEqual(Array(30).fill('failed'));
	expect(takeUploadedKinds()).toEqual([...Array(4).fill('photo'), 'snapshot', 'manifest']);
	await installation.runBackup();
	expect(takeUploadedKinds()).toEqual(Array(4).fill('photo'));
});

it.each([
	['signed out', 'signedOut', 'failed'],
	['offline', 'offline', 'pending'],
])('while %s, rejects with %s and leaves the photo %s', async (mode, code, expectedState) => {
	const { installation, readUploadStates, readLastBackupAt } = await setUpBackup(1);
	installation.storeMode = mode;
	await expect(installation.runBackup()).rejects.toMatchObject({ code });
	expect(await readUploadStates()).toEqual([expectedState]);
	expect(await readLastBackupAt()).toBeNull();
});

it('identifies the event whose photo file is missing', async () => {
	const { installation, journal, eventId } = await setUpBackup();
	const [localUri] = await selectColumn(journal, 'select local_uri from photos');
	await journal.platform.fileStore.deleteFile(localUri);
	expect(await installation.runBackup()).toMatchObject({
		failureCode: 'photoUnreadable',
		missingPhotoCount: 1,
	});
	expect(await findFailedPhotoEventId(journal)).toBe(eventId);
});

it('retries a photo that a crash left uploading', async () => {
	const { installation, journal, readUploadStates } = await setUpBackup(1);
	await selectColumn(journal, `update photos set upload_state = 'uploading' returning id`);
	await installation.runBackup();
	expect(await readUploadStates()).toEqual(['done']);
});

it('uploads a lost photo under its old key, which repairs the existing backup', async () => {
	const { installation, storage, takeUploadedKinds } = await setUpBackup();
	await installation.runBackup();
	takeUploadedKinds();
	const expectedKeys = await storage.listKeys();
	await storage.deleteObject(expectedKeys.find((key) => key.startsWith('photo.')));
	await installation.runBackup();
	expect(takeUploadedKinds()).toEqual(['photo']);
	expect(await storage.listKeys()).toEqual(expectedKeys);
});

it('uploads everything again to another account', async () => {
	const { installation } = await setUpBackup();
	await installation.runBackup();
	await installation.closeJournal();
	const otherStorage = createTestStorage();
	await (await createTestInstallation(otherStorage, installation.platform)).runBackup();
	expect((await otherStorage.listKeys()).map((key) => key.split('.')[0])).toEqual([
		'manifest',
		'photo',
		'photo',
		'snapshot',
	]);
});

it('uploads no byte of a deleted event or a draft', async () => {
	const { installation, journal, storage, takeUploadedKinds } = await setUpBackup(0);
	await softDeleteEvent(journal, await addPhotoEvent(journal, 'Deleted secret'));
	const draft = createNewEventDraft(journal);
	await storeDraft(journal, { ...draft, values: { ...draft.values, title: 'Draft secret' } });
	await installation.runBackup();
	expect(takeUploadedKinds()).toEqual(['snapshot', 'manifest']);
	const storedText = Buffer.concat(
		await Promise.all((await storage.listKeys()).map(storage.readObject)),
	).toString('latin1');
	expect(['Beach day', 'secret'].map((text) => storedText.includes(text))).toEqual([true, false]);
});

it('backs up an empty journal only on request', async () => {
	const installation = await createTestInstallation();
	await installation.runBackup();
	expect(await installation.listBackups()).toEqual([]);
	await installation.runBackup({ isForced: true });
	expect(await installation.listBackups()).toMatchObject([{ manifest: { eventCount: 0 } }]);
});

it('does not replace a backup with a snapshot that could not be restored', async () => {
	const { installation, journal, storage } = await setUpBackup();
	await installation.runBackup();
	const expectedKeys = await storage.listKeys();
	await journal.database.runQuery((_, connection) =>
		connection.executeScript(
			`pragma foreign_keys = off; update events set group_id = 'absent'`,
		),
	);
	await expect(installation.runBackup({ isForced: true })).rejects.toMatchObject({
		code: 'journalDamaged',
	});
	expect(await storage.listKeys()).toEqual(expectedKeys);
});
