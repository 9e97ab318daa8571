import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import {
	DATABASE_NAME,
	deleteExpoDatabase,
	replaceExpoDatabase,
	wrapExpoDatabase,
} from '@/platform/native/expo-database';
import type { SqlConnection, SqlDriver } from '@/platform/sql-driver';

import { originFileStore } from './origin-file-store';
import { waitForExclusiveDatabaseAccess } from './single-tab-guard';

interface BrowserConnection extends SqlConnection {
	readonly database: SQLiteDatabase;
}

const exclusiveAccess = waitForExclusiveDatabaseAccess();
const pendingOpenErrors: Error[] = [];

export function failNextDatabaseOpen(): void {
	pendingOpenErrors.push(new Error('Simulated failure of openDatabase'));
}

async function loadDatabase(path: string): Promise<SQLiteDatabase> {
	return deserializeDatabaseAsync(await originFileStore.readFile(path));
}

async function saveDatabase(database: SQLiteDatabase, path: string): Promise<void> {
	await originFileStore.writeFile(path, await database.serializeAsync());
}

/** SQLite's web build cannot open `FileStore` files, so snapshots pass through memory. */
export const browserSqlDriver: SqlDriver = {
	async openDatabase(): Promise<BrowserConnection> {
		if (pendingOpenErrors.length > 0) throw pendingOpenErrors.pop();
		await exclusiveAccess;
		const database = await openDatabaseAsync(DATABASE_NAME);
		return { ...wrapExpoDatabase(database), database };
	},
	deleteDatabase: deleteExpoDatabase,
	writeSnapshot: (connection, path) =>
		saveDatabase((connection as BrowserConnection).database, path),
	async openSnapshot(path) {
		const database = await loadDatabase(path);
		const connection = wrapExpoDatabase(database);
		return {
			...connection,
			close: () => saveDatabase(database, path).finally(connection.close),
		};
	},
	replaceDatabase: async (snapshotPath) => replaceExpoDatabase(await loadDatabase(snapshotPath)),
	async copyDatabaseFile(destinationPath) {
		const database = await openDatabaseAsync(DATABASE_NAME);
		// Only SQLite can read the file here, and it refuses an empty one or a damaged schema.
		await saveDatabase(database, destinationPath).catch(() => undefined);
		await database.closeAsync();
	},
};
