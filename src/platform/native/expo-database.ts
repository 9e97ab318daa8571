import {
	backupDatabaseAsync,
	deleteDatabaseAsync,
	openDatabaseAsync,
	type SQLiteDatabase,
} from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sql-driver';

export const DATABASE_NAME = 'daymark.db';
const CORRUPTION_PATTERN = /not a database|malformed/;

export function wrapExpoDatabase(database: SQLiteDatabase): SqlConnection {
	return {
		async queryRows(source, parameters) {
			const statement = await database.prepareAsync(source);
			try {
				const result =
					await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
				return await result.getAllAsync();
			} finally {
				// Finalizing a failed statement throws again, which would replace the original error.
				await statement.finalizeAsync().catch(() => undefined);
			}
		},
		executeScript: (script) => database.execAsync(script),
		close: () => database.closeAsync(),
	};
}

export async function deleteExpoDatabase(): Promise<void> {
	// `deleteDatabaseAsync` rejects when the file is absent; opening creates it.
	await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
	await deleteDatabaseAsync(DATABASE_NAME);
}

async function copyPages(sourceDatabase: SQLiteDatabase): Promise<void> {
	const destDatabase = await openDatabaseAsync(DATABASE_NAME);
	await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(() =>
		destDatabase.closeAsync(),
	);
}

/** Replaces the journal's content in one transaction, and closes `sourceDatabase`. */
export async function replaceExpoDatabase(sourceDatabase: SQLiteDatabase): Promise<void> {
	try {
		await copyPages(sourceDatabase);
	} catch (error) {
		// SQLite cannot start a transaction on a file whose header is damaged.
		if (!CORRUPTION_PATTERN.test(String(error))) throw error;
		await deleteExpoDatabase();
		await copyPages(sourceDatabase);
	} finally {
		await sourceDatabase.closeAsync();
	}
}
