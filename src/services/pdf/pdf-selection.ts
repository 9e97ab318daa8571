import type { TimelineFilter } from '@/domain/timeline-filter';

import { selectTimelineKeys } from '../events/timeline-service';
import type { JournalHandle } from '../journal';

export const MAX_PRINTED_PHOTO_COUNT = 4;
const LARGE_EXPORT_EVENT_COUNT = 200;

export interface PdfSelection {
	/** The document's title, from which the file name is derived. */
	readonly title: string;
	/** In page order. */
	readonly eventIds: readonly string[];
}

/** A large export starts only after a warning. */
export function isLargeExport({ eventIds }: PdfSelection): boolean {
	return eventIds.length > LARGE_EXPORT_EVENT_COUNT;
}

/** Returns the ids of the matching events, oldest first. */
export async function listExportEventIds(
	journal: JournalHandle,
	filter: TimelineFilter,
): Promise<string[]> {
	const keys = await journal.database.runQuery((executor) =>
		selectTimelineKeys(executor, filter, null, -1),
	);
	return keys.map(({ id }) => id).reverse();
}
