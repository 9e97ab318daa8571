import { existsSync } from 'node:fs';
import { copyFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { SqlConnection, SqlDriver, SqlValue } from '@/platform/sql-driver';

import { prepareDestinationPath } from './directory-file-store';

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
		async writeSnapshot(connection, path) {
			await connection.queryRows('vacuum into ?', [
				await prepareDestinationPath(rootDirectory, path),
			]);
		},
		openSnapshot: async (path) => wrapDatabase(new Database(join(rootDirectory, path))),
		replaceDatabase: (snapshotPath) => rename(join(rootDirectory, snapshotPath), databasePath),
		async copyDatabaseFile(path) {
			if (existsSync(databasePath))
				await copyFile(databasePath, await prepareDestinationPath(rootDirectory, path));
		},
	};
}
