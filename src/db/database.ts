import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { JournalError } from '@/domain/errors';
import type { SqlConnection } from '@/platform/sql-driver';

export type QueryExecutor = SqliteRemoteDatabase;

type DatabaseOperation<Result> = (
	executor: QueryExecutor,
	connection: SqlConnection,
) => PromiseLike<Result>;

/**
 * Serializes access to one connection, so that no statement runs inside another caller's
 * transaction. The mutex is not reentrant: an operation must use its `executor`.
 */
export interface JournalDatabase {
	/** Runs `operation` exclusively, outside a transaction. */
	readonly runQuery: <Result>(operation: DatabaseOperation<Result>) => Promise<Result>;
	/** Like `runQuery`, but ahead of the queued operations. For a read that the user is waiting for. */
	readonly runPriorityQuery: <Result>(operation: DatabaseOperation<Result>) => Promise<Result>;
	readonly runTransaction: <Result>(operation: DatabaseOperation<Result>) => Promise<Result>;
	readonly close: () => Promise<void>;
}

export async function runInTransaction<Result>(
	connection: SqlConnection,
	operation: () => PromiseLike<Result>,
): Promise<Result> {
	await connection.executeScript('begin immediate');
	try {
		const result = await operation();
		await connection.executeScript('commit');
		return result;
	} catch (error) {
		// After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
		await connection.executeScript('rollback').catch(() => undefined);
		throw error;
	}
}

export function createJournalDatabase(connection: SqlConnection): JournalDatabase {
	const mutex = new Mutex();
	let isClosed = false;
	const executor = drizzle(async (statement, parameters, method) => {
		const rows = await connection.queryRows(statement, parameters);
		return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
	});

	function runQuery<Result>(operation: DatabaseOperation<Result>, priority = 0): Promise<Result> {
		return mutex.runExclusive(async () => {
			if (isClosed)
				throw new JournalError('databaseClosed', 'The database connection is closed');
			return operation(executor, connection);
		}, priority);
	}

	return {
		runQuery,
		runPriorityQuery: (operation) => runQuery(operation, 1),
		runTransaction: (operation) =>
			runQuery(() => runInTransaction(connection, () => operation(executor, connection))),
		close: () =>
			mutex.runExclusive(async () => {
				if (isClosed) return;
				isClosed = true;
				await connection.close();
			}),
	};
}
