import { createHash } from 'node:crypto';

import Database from 'better-sqlite3';
import { expect, it } from 'vitest';

import {
	addPhotoEvent,
	createTestInstallation,
	createTestStorage,
	readJournalContent,
} from '@dev/backup/test-installation';

import { getManifestKey, getSnapshotKey } from './backup-format';

async function setUpBackup() {
	const storage = createTestStorage();
	const installation = await createTestInstallation(storage);
	await addPhotoEvent(installation.journal, 'Beach day');
	await installation.runBackup();
	await addPhotoEvent(installation.journal, 'After the backup');
	const [backup] = await installation.listBackups();
	const updateManifest = (fields) =>
		storage.writeObject(
			getManifestKey(backup),
			Buffer.from(JSON.stringify({ ...backup.manifest, ...fields })),
		);
	return { storage, installation, updateManifest, snapshotKey: getSnapshotKey(backup) };
}

function applyScript(script) {
	return (bytes) => new Database(bytes).exec(`pragma foreign_keys = off; ${script}`).serialize();
}

async function expectRefusal(installation, code) {
	const expectedContent = await readJournalContent(installation.journal);
	await expect(installation.restoreNewestBackup()).rejects.toMatchObject({ code });
	expect(await readJournalContent(installation.journal)).toEqual(expectedContent);
}

it('refuses a snapshot that does not match its checksum', async () => {
	const { installation, updateManifest } = await setUpBackup();
	await updateManifest({ snapshotChecksum: '0'.repeat(32) });
	await expectRefusal(installation, 'backupDamaged');
});

it.each([
	['is empty', 'backupDamaged', () => Buffer.alloc(0)],
	['is not a database', 'backupDamaged', () => Buffer.alloc(8192, 'text')],
	['is truncated', 'backupDamaged', (bytes) => bytes.subarray(0, bytes.length / 2)],
	['has an overwritten page', 'backupDamaged', (bytes) => bytes.fill(0xff, 8192, 12_288)],
	['has a newer schema', 'backupTooNew', applyScript('pragma user_version = 999')],
	['lacks a table', 'backupDamaged', applyScript('drop table event_contacts')],
	['lacks the settings row', 'backupDamaged', applyScript('delete from settings')],
	['lacks an event', 'backupDamaged', applyScript('delete from photos; delete from events')],
	['has an orphaned row', 'backupDamaged', applyScript(`update photos set event_id = 'absent'`)],
	[
		'has a path outside photos/',
		'backupDamaged',
		applyScript(`update photos set local_uri = 'photos/../daymark.db'`),
	],
	[
		'has a path as a key',
		'backupDamaged',
		applyScript(`update photos set remote_key = '../key'`),
	],
	[
		'has a path as an id',
		'backupDamaged',
		applyScript(`delete from photos; update events set id = '../new'`),
	],
	[
		'has a trigger',
		'backupDamaged',
		applyScript('create trigger t after insert on tags begin delete from events; end'),
	],
])('refuses a snapshot that %s with %s', async (_, code, alterSnapshot) => {
	const { storage, installation, snapshotKey, updateManifest } = await setUpBackup();
	const bytes = alterSnapshot(Buffer.from(await storage.readObject(snapshotKey)));
	await storage.writeObject(snapshotKey, bytes);
	await updateManifest({ snapshotChecksum: createHash('md5').update(bytes).digest('hex') });
	await expectRefusal(installation, code);
});

it.each([
	[{ formatVersion: 2, photoKeys: 'changed' }, 'tooNew'],
	[{ schemaVersion: 999 }, 'tooNew'],
	[{ eventCount: -1 }, 'damaged'],
	[{ photoKeys: ['../key'] }, 'damaged'],
])('lists a manifest with %o as %s', async (fields, status) => {
	const { installation, updateManifest } = await setUpBackup();
	await updateManifest(fields);
	expect(await installation.listBackups()).toMatchObject([
		{ status, createdAt: '2027-01-07T12:00:00.000Z' },
	]);
});
