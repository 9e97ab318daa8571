import { and, asc, between, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events } from '@/db/schema';
import type { EventValues } from '@/domain/event';
import { normalizeSearchText } from '@/domain/search-normalization';

import type { JournalHandle } from '../journal';

export type SavedPlace = Pick<EventValues, 'placeName' | 'coordinates'>;

const MAX_RESULT_COUNT = 5;
const MAX_CODE_POINT = '\u{10FFFF}';

/** Reads the place from the newest event with that name, preferring one that has coordinates. */
async function selectSavedPlace(
	executor: QueryExecutor,
	normalizedName: string,
): Promise<SavedPlace[]> {
	const rows = await executor
		.select({
			placeName: sql<string>`${events.placeName}`,
			latitude: events.latitude,
			longitude: events.longitude,
		})
		.from(events)
		.where(and(IS_ACTIVE_EVENT, eq(events.normalizedPlaceName, normalizedName)))
		.orderBy(sql`${events.latitude} is null`, desc(events.occurredAt))
		.limit(1);
	return rows.map(({ placeName, latitude, longitude }) => ({
		placeName,
		coordinates: latitude === null || longitude === null ? null : { latitude, longitude },
	}));
}

/** Each query follows the order of an index, so that it stops at its fifth name. */
async function selectMatchingNames(executor: QueryExecutor, searchText: string): Promise<string[]> {
	const name = events.normalizedPlaceName;
	async function selectNames(condition: SQL | undefined, order: SQL): Promise<string[]> {
		const rows = await executor
			.selectDistinct({ name: sql<string>`${name}` })
			.from(events)
			.where(and(IS_ACTIVE_EVENT, condition))
			.orderBy(order)
			.limit(MAX_RESULT_COUNT);
		return rows.map((row) => row.name);
	}

	// The unary plus keeps the query planner from using the index on the name.
	if (!searchText) return selectNames(sql`+${name} <> ''`, desc(events.occurredAt));
	const names = await selectNames(
		between(name, searchText, searchText + MAX_CODE_POINT),
		asc(name),
	);
	if (names.length === MAX_RESULT_COUNT) return names;
	const isInnerMatch = and(isNotNull(name), sql`instr(${name}, ${searchText}) > 1`);
	return [...names, ...(await selectNames(isInnerMatch, asc(name)))].slice(0, MAX_RESULT_COUNT);
}

/**
 * Finds up to five places of active events whose name contains `text`, ignoring case and accents.
 * Prefix matches come first. An empty `text` selects the places of the newest events.
 */
export function searchSavedPlaces(journal: JournalHandle, text: string): Promise<SavedPlace[]> {
	return journal.database.runQuery(async (executor) => {
		const places: SavedPlace[] = [];
		for (const normalizedName of await selectMatchingNames(executor, normalizeSearchText(text)))
			places.push(...(await selectSavedPlace(executor, normalizedName)));
		return places;
	});
}
