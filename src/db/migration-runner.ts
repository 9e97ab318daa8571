import { JournalError } from '@/domain/errors';
import type { SqlConnection } from '@/platform/sql-driver';

import { runInTransaction } from './database';
import migrations from '../../drizzle/migrations.json';

export const SCHEMA_VERSION = migrations.length;

/** Returns 0 for a database that has never been migrated. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
	const rows = await connection.queryRows('pragma user_version', []);
	return Number(rows[0]?.[0]);
}

/** Applies all pending migrations in one transaction, so a failure leaves the database unchanged. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
	const version = await readSchemaVersion(connection);
	if (version > SCHEMA_VERSION) {
		throw new JournalError(
			'databaseTooNew',
			`user_version must be at most ${SCHEMA_VERSION}, received ${version}`,
		);
	}
	if (version < SCHEMA_VERSION) {
		// With enforcement on, a migration that rebuilds a table would cascade-delete its children.
		await connection.executeScript('pragma foreign_keys = off');
		await runInTransaction(connection, async () => {
			for (const migration of migrations.slice(version))
				await connection.executeScript(migration);
			await connection.executeScript(
				`insert or ignore into settings (id) values (1); pragma user_version = ${SCHEMA_VERSION}`,
			);
		});
	}
	await connection.executeScript('pragma foreign_keys = on');
}
