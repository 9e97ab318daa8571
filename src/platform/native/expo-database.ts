import {
	backupDatabaseAsync,
	deleteDatabaseAsync,
	openDatabaseAsync,
	type SQLiteDatabase,
	type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sql-driver';

export const DATABASE_NAME = 'daymark.db';
const CORRUPTION_PATTERN = /not a database|malformed/;
const MAX_IDLE_STATEMENT_COUNT = 100;

/** Finalizing a failed statement throws its error again, which would replace the original one. */
async function finalizeStatement(statement: SQLiteStatement): Promise<void> {
	await statement.finalizeAsync().catch(() => undefined);
}

/** Reuses prepared statements, which halves the native calls of a query. */
export function wrapExpoDatabase(database: SQLiteDatabase): SqlConnection {
	/** Least recently used first. A running statement is absent, so no two queries share one. */
	const idleEntries: { readonly source: string; readonly statement: SQLiteStatement }[] = [];

	async function acquireStatement(source: string): Promise<SQLiteStatement> {
		const index = idleEntries.findIndex((entry) => entry.source === source);
		const [entry] = index === -1 ? [] : idleEntries.splice(index, 1);
		return entry?.statement ?? database.prepareAsync(source);
	}

	async function trimIdleStatements(maxCount: number): Promise<void> {
		for (const { statement } of idleEntries.splice(0, idleEntries.length - maxCount))
			await finalizeStatement(statement);
	}

	return {
		async queryRows(source, parameters) {
			await trimIdleStatements(MAX_IDLE_STATEMENT_COUNT);
			const statement = await acquireStatement(source);
			try {
				const result =
					await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
				const rows = await result.getAllAsync();
				idleEntries.push({ source, statement });
				return rows;
			} catch (error) {
				await finalizeStatement(statement);
				throw error;
			}
		},
		executeScript: (script) => database.execAsync(script),
		close: () => trimIdleStatements(0).then(() => database.closeAsync()),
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
