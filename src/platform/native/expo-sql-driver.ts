import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlDriver, SqlValue } from '../sql-driver';

const DATABASE_NAME = 'daymark.db';

function wrapDatabase(database: SQLiteDatabase): SqlConnection {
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

export const expoSqlDriver: SqlDriver = {
	openDatabase: async () => wrapDatabase(await openDatabaseAsync(DATABASE_NAME)),
	async deleteDatabase() {
		// `deleteDatabaseAsync` rejects when the file is absent; opening creates it.
		await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
		await deleteDatabaseAsync(DATABASE_NAME);
	},
};
