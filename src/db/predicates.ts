import { isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { EventCursor } from '@/domain/pagination';

import { events } from './schema';

/** Excludes soft-deleted events. The partial indexes on `events` require it. */
export const IS_ACTIVE_EVENT = isNull(events.deletedAt);

/** Compares with a literal, because a bound parameter does not match a partial index. */
export function isTrue(column: SQLiteColumn): SQL {
	return sql`${column} = 1`;
}

export interface EventKeyColumns {
	readonly occurredAt: SQLiteColumn;
	readonly id: SQLiteColumn;
}

/** The keyset condition of a newest-first list. A `null` cursor selects the first page. */
export function isOlderThanCursor(
	cursor: EventCursor | null,
	columns: EventKeyColumns = events,
): SQL | undefined {
	if (!cursor) return undefined;
	return sql`(${columns.occurredAt}, ${columns.id}) < (${cursor.occurredAt}, ${cursor.id})`;
}

/** Like `inArray`, with one bound parameter for any number of `values`. */
export function isInList(column: SQLiteColumn, values: readonly string[]): SQL {
	return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
