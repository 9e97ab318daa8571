import { describe, expect, it, vi } from 'vitest';

import {
	addPhotoEvent,
	createTestInstallation,
	createTestStorage,
} from '@dev/backup/test-installation';
import { addTestEvent } from '@dev/testing/test-journal';

import { softDeleteEvent, updateEvent } from '../events/event-service';
import { readSettings } from '../settings-service';
import { deleteBackup } from './backup-deletion';

async function setUpFirstBackup() {
	const storage = createTestStorage();
	const installation = await createTestInstallation(storage);
	const eventId = await addPhotoEvent(installation.journal, 'Beach day');
	await installation.runBackup();
	const countPhotos = async () =>
		(await storage.listKeys()).filter((key) => key.startsWith('photo.')).length;
	return { storage, installation, eventId, countPhotos };
}

async function backUpChange(installation, instant) {
	installation.platform.clock.setInstant(instant);
	await addTestEvent(installation.journal);
	await installation.runBackup();
}

async function listBackupTimes(installation) {
	return (await installation.listBackups()).map(({ createdAt }) => createdAt.slice(0, 13));
}

describe('retention', () => {
	it('keeps the newest backup of each of the last seven days that have one, and a newer partial one', async () => {
		const { installation } = await setUpFirstBackup();
		for (const day of ['01', '02', '05', '09', '10', '11', '20', '28']) {
			for (const hour of ['08', '19'])
				await backUpChange(installation, `2027-02-${day}T${hour}:00Z`);
		}
		installation.storeMode = 'full for photos';
		await addPhotoEvent(installation.journal, 'Over quota');
		for (const day of ['01', '02']) await backUpChange(installation, `2027-03-${day}T08:00Z`);
		expect(await listBackupTimes(installation)).toEqual([
			'2027-03-02T08',
			...['28', '20', '11', '10', '09', '05', '02'].map((day) => `2027-02-${day}T19`),
		]);
	});

	it("divides days in the device's time zone", async () => {
		const installation = await createTestInstallation();
		installation.platform.clock.setTimeZone('Asia/Tokyo');
		for (const instant of ['2027-02-01T14:00Z', '2027-02-01T16:00Z', '2027-02-02T01:00Z'])
			await backUpChange(installation, instant);
		expect(await listBackupTimes(installation)).toEqual(['2027-02-02T01', '2027-02-01T14']);
	});

	it('keeps the latest content after the clock is set back', async () => {
		const { installation } = await setUpFirstBackup();
		await backUpChange(installation, '2027-01-07T03:00Z');
		expect(await installation.listBackups()).toMatchObject([{ manifest: { eventCount: 2 } }]);
	});

	it('does not let an empty journal supersede a backup', async () => {
		const { installation, eventId, countPhotos } = await setUpFirstBackup();
		await softDeleteEvent(installation.journal, eventId);
		installation.platform.clock.advanceTime(1000);
		await installation.runBackup({ isForced: true });
		expect(
			(await installation.listBackups()).map(({ manifest }) => manifest.eventCount),
		).toEqual([0, 1]);
		expect(await countPhotos()).toBe(1);
	});

	it('deletes a photo with the last manifest that names it', async () => {
		const { installation, eventId, countPhotos } = await setUpFirstBackup();
		await updateEvent(installation.journal, eventId, { photos: [] });
		const photoCounts = [];
		for (let day = 1; day <= 7; day++) {
			await backUpChange(installation, `2027-02-0${day}T08:00Z`);
			photoCounts.push(await countPhotos());
		}
		expect(photoCounts).toEqual([1, 1, 1, 1, 1, 1, 0]);
	});

	it('deletes no photo while a manifest is unreadable', async () => {
		const { installation, storage, eventId, countPhotos } = await setUpFirstBackup();
		await storage.writeObject(
			'manifest.other.1-a.json',
			Buffer.from('{"formatVersion":2,"schemaVersion":1}'),
		);
		await updateEvent(installation.journal, eventId, { photos: [] });
		await installation.runBackup();
		expect(await countPhotos()).toBe(1);
	});

	it.each([false, true])(
		"never removes another installation's objects (restored from it: %s)",
		async (isRestored) => {
			const { storage } = await setUpFirstBackup();
			await storage.writeObject(`photo.uploading.${'0'.repeat(32)}.a.jpg`, Buffer.of(1));
			const expectedKeys = await storage.listKeys();
			const newInstallation = await createTestInstallation(storage);
			if (isRestored) await newInstallation.restoreNewestBackup();
			await backUpChange(newInstallation, '2027-01-07T13:00Z');
			await newInstallation.journal.database.runQuery((_, connection) =>
				connection.executeScript('delete from photos'),
			);
			for (let day = 1; day <= 9; day++)
				await backUpChange(newInstallation, `2027-02-0${day}T08:00Z`);
			expect(await storage.listKeys()).toEqual(expect.arrayContaining(expectedKeys));
		},
	);
});

describe('deleteBackup', () => {
	async function deleteNewestBackup(installation) {
		const [backup] = await installation.listBackups();
		await deleteBackup(installation.createContext(), installation.journal, backup);
	}

	it('keeps shared photos until the last backup is deleted, and moves lastBackupAt back', async () => {
		const { installation, storage, countPhotos } = await setUpFirstBackup();
		await backUpChange(installation, '2027-02-01T08:00Z');
		await deleteNewestBackup(installation);
		expect(await countPhotos()).toBe(1);
		expect((await readSettings(installation.journal)).lastBackupAt).toBe(
			'2027-01-07T12:00:00.000Z',
		);
		await deleteNewestBackup(installation);
		expect(await storage.listKeys()).toEqual([]);
		expect((await readSettings(installation.journal)).lastBackupAt).toBeNull();
	});

	it("can repeat an interrupted deletion of another installation's backup", async () => {
		const { storage } = await setUpFirstBackup();
		const installation = await createTestInstallation(storage);
		vi.spyOn(installation.store, 'delete')
			.mockImplementationOnce(storage.deleteObject)
			.mockRejectedValueOnce(new Error('Injected'));
		await expect(deleteNewestBackup(installation)).rejects.toThrow('Injected');
		expect(await installation.listBackups()).toMatchObject([{ status: 'unfinished' }]);
		await deleteNewestBackup(installation);
		expect(await storage.listKeys()).toEqual([]);
	});
});
