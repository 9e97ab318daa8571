import { onTestFinished } from 'vitest';

import { getThumbnailPath } from '@/domain/photo';
import type { JournalHandle } from '@/services/journal';

import { createDirectoryObjectStorage } from './directory-object-storage';
import type { ObjectStorage } from './fake-backup-store';
import { NodeInstallation } from './node-installation';
import { addTestEvent, createTestPlatform, writeTestPhoto } from '../testing/test-journal';

/** Columns and tables that describe a device or a store instead of the journal. */
const DEVICE_STATE_NAMES = [
	'task_checkpoints',
	'last_backup_at',
	'notification_id',
	'remote_key',
	'upload_state',
];

export function createTestStorage(): ObjectStorage {
	return createDirectoryObjectStorage(createTestPlatform().rootDirectory);
}

export async function createTestInstallation(
	storage = createTestStorage(),
	platform = createTestPlatform(),
): Promise<NodeInstallation> {
	const installation = new NodeInstallation(platform, storage);
	await installation.reopenJournal();
	onTestFinished(() => installation.closeJournal());
	return installation;
}

/** Returns the id of the new event. */
export async function addPhotoEvent(
	journal: JournalHandle,
	title: string,
	photoCount = 1,
): Promise<string> {
	const photos = await Promise.all(
		Array.from({ length: photoCount }, () => writeTestPhoto(journal)),
	);
	return addTestEvent(journal, { title, photos });
}

export async function selectColumn(journal: JournalHandle, query: string): Promise<string[]> {
	const rows = await journal.database.runQuery((_, connection) =>
		connection.queryRows(query, []),
	);
	return rows.map(([value]) => String(value));
}

/** Returns every row of every table and the bytes of every photo. Rejects if a file is missing. */
export async function readJournalContent(journal: JournalHandle): Promise<Record<string, unknown>> {
	const selectNames = async (query: string): Promise<string[]> =>
		(await selectColumn(journal, query)).filter((name) => !DEVICE_STATE_NAMES.includes(name));
	const content: Record<string, unknown> = {};
	for (const table of await selectNames(`select name from sqlite_master where type = 'table'`)) {
		const columns = await selectNames(`select name from pragma_table_info('${table}')`);
		content[table] = await journal.database.runQuery((_, connection) =>
			connection.queryRows(`select ${columns.join()} from ${table} order by 1, 2`, []),
		);
	}
	for (const localUri of await selectColumn(journal, 'select local_uri from photos')) {
		content[localUri] = Buffer.from(
			await journal.platform.fileStore.readFile(localUri),
		).toString('hex');
		await journal.platform.fileStore.readFile(getThumbnailPath(localUri));
	}
	return content;
}
