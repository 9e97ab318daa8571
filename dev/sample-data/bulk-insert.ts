import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { QueryExecutor } from '@/db/database';
import { groups } from '@/db/schema';
import type { CorePlatform } from '@/platform/core-platform';
import { getCurrentInstant } from '@/services/current-time';

import { GROUP_COLOURS_BY_NAME } from './vocabulary';

const BATCH_ROW_COUNT = 2000;

/** Binds each batch as one JSON parameter, which is much faster than a parameter per value. */
export async function insertRows<Table extends SQLiteTable>(
	executor: QueryExecutor,
	table: Table,
	rows: readonly Table['$inferInsert'][],
): Promise<void> {
	const columns = Object.entries(getTableColumns(table));
	const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join());
	const selectors = sql.raw(columns.map((_, columnIndex) => `value ->> ${columnIndex}`).join());
	for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
		const batch = rows
			.slice(offset, offset + BATCH_ROW_COUNT)
			.map((row: Record<string, unknown>) =>
				columns.map(([key, column]) => row[key] ?? column.default),
			);
		await executor.run(
			sql`insert into ${table} (${columnNames}) select ${selectors} from json_each(${JSON.stringify(batch)})`,
		);
	}
}

/** Returns the new group ids by name. */
export async function insertSampleGroups(
	executor: QueryExecutor,
	{ clock, generateUuid }: Pick<CorePlatform, 'clock' | 'generateUuid'>,
): Promise<Record<string, string>> {
	const rows = Object.entries(GROUP_COLOURS_BY_NAME).map(([name, colour], sortOrder) => ({
		id: generateUuid(),
		name,
		normalizedName: name.toLowerCase(),
		colour,
		sortOrder,
		createdAt: getCurrentInstant(clock),
	}));
	await insertRows(executor, groups, rows);
	return Object.fromEntries(rows.map(({ name, id }) => [name, id]));
}
