import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import Database from 'better-sqlite3';
import { expect, it } from 'vitest';

import { getDatabasePath } from '@dev/node/node-sql-driver';
import { addTestEvent, openTestJournal, writeTestPhoto } from '@dev/testing/test-journal';

it.each([
	['databaseTooNew', (path) => new Database(path).exec('pragma user_version = 999').close()],
	['SQLITE_NOTADB', (path) => writeFileSync(path, 'not a database'.repeat(100))],
	['databaseMissing', (path) => rmSync(path)],
])('changes nothing when opening fails with %s', async (code, damageDatabase) => {
	const journal = await openTestJournal();
	const { platform } = journal;
	const databasePath = getDatabasePath(platform.rootDirectory);
	await addTestEvent(journal, { photos: [await writeTestPhoto(journal)] });
	await platform.secretStore.writeSecret('lockState', 'stored value');
	await journal.close();
	damageDatabase(databasePath);
	const expectedBytes = readFileSync(databasePath, { flag: 'a+' });

	await expect(openTestJournal(platform)).rejects.toMatchObject({ code });
	expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
	expect(await platform.fileStore.listDirectory('photos')).toHaveLength(1);
	expect(await platform.secretStore.readSecret('lockState')).toBe('stored value');
});
