import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { SqlConnection, SqlDriver, SqlValue } from '@/platform/sql-driver';

function wrapDatabase(database: Database.Database): SqlConnection {
	return {
		async queryRows(source, parameters) {
			const statement = database.prepare(source);
			if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
			statement.run(parameters);
			return [];
		},
		executeScript: async (script) => void database.exec(script),
		close: async () => void database.close(),
	};
}

export function getDatabasePath(rootDirectory: string): string {
	return join(rootDirectory, 'daymark.db');
}

export function createNodeSqlDriver(rootDirectory: string): SqlDriver {
	const databasePath = getDatabasePath(rootDirectory);
	return {
		openDatabase: async () => wrapDatabase(new Database(databasePath)),
		deleteDatabase: () => rm(databasePath, { force: true }),
	};
}
