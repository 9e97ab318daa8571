import type { WallClockDateTime } from './calendar-date';

export const PAGE_SIZE = 40;

export interface ResultPage<Item, Cursor> {
	readonly items: readonly Item[];
	/** `null` on the last page. */
	readonly nextCursor: Cursor | null;
}

/** The sort key of the last event on a page. */
export interface EventCursor {
	readonly occurredAt: WallClockDateTime;
	readonly id: string;
}

/** `rows` must come from a query limited to `PAGE_SIZE + 1`; the extra row signals a next page. */
export function createEventPage<Item extends EventCursor>(
	rows: readonly Item[],
): ResultPage<Item, EventCursor> {
	const items = rows.slice(0, PAGE_SIZE);
	const lastItem = rows.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
	return {
		items,
		nextCursor: lastItem ? { occurredAt: lastItem.occurredAt, id: lastItem.id } : null,
	};
}
