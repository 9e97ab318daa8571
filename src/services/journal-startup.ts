import { createJournalDatabase } from '@/db/database';
import { migrateDatabase, readSchemaVersion } from '@/db/migration-runner';
import { JournalError } from '@/domain/errors';
import { PHOTO_DIRECTORY } from '@/domain/photo';
import type { CorePlatform } from '@/platform/core-platform';
import { TEMPORARY_DIRECTORY } from '@/platform/file-store';
import { SECRET_KEYS } from '@/platform/secret-store';

import { createJournalHandle, type JournalHandle } from './journal';
import { readSettings } from './settings-service';

async function prepareFirstLaunch({ fileStore, secretStore }: CorePlatform): Promise<void> {
	const photoCount = (await fileStore.listDirectory(PHOTO_DIRECTORY)).length;
	if (photoCount > 0) {
		throw new JournalError(
			'databaseMissing',
			`The database is missing or empty beside ${photoCount} photo files`,
		);
	}
	// iOS keychain items outlive an uninstallation.
	for (const key of SECRET_KEYS) await secretStore.deleteSecret(key);
}

/** Opens and migrates the database. On failure, the database and the photos are left unchanged. */
export async function openJournal(platform: CorePlatform): Promise<JournalHandle> {
	const connection = await platform.sqlDriver.openDatabase();
	const journal = createJournalHandle(createJournalDatabase(connection), platform);
	try {
		// A 32 MiB page cache holds the search indexes of 50,000 events.
		await connection.executeScript('pragma cache_size = -32768; pragma secure_delete = on');
		if ((await readSchemaVersion(connection)) === 0) await prepareFirstLaunch(platform);
		await migrateDatabase(connection);
		await readSettings(journal);
	} catch (error) {
		await journal.close().catch(platform.reportError);
		throw error;
	}
	await platform.fileStore.deleteDirectory(TEMPORARY_DIRECTORY).catch(platform.reportError);
	return journal;
}
