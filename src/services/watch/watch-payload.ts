import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getNextAnniversary } from '@/domain/anniversary';
import { addCalendarDays, getCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import type { EventSummary } from '@/domain/event';
import { MAX_TITLE_LENGTH } from '@/domain/limits';

import type { CounterItem } from '../events/counter-service';

/** Decoded by targets/watch and targets/wear; documented in docs/watch.md. */
export interface WatchPayload {
	readonly version: 1;
	/** The watch counts down to the first of the ascending `dates` that is not in the past. */
	readonly counters: readonly { title: string; dates: readonly CalendarDate[] }[];
	readonly starred: readonly { title: string; date: CalendarDate }[];
}

interface WatchContent {
	readonly upcomingCounters: readonly CounterItem[];
	readonly starredEvents: readonly EventSummary[];
	readonly areTitlesHidden: boolean;
}

const HIDDEN_TITLE = 'Memory';

/**
 * Limits `title` in UTF-16 code units. A grapheme cluster has no maximum size, and a Wear OS data
 * item holds 100 KB.
 */
function truncateTitle(title: string): string {
	if (title.length <= MAX_TITLE_LENGTH) return title;
	let prefix = '';
	for (const grapheme of splitGraphemes(title)) {
		if (prefix.length + grapheme.length >= MAX_TITLE_LENGTH) break;
		prefix += grapheme;
	}
	return `${prefix}…`;
}

function listTargetDates({
	occurredAt,
	targetDate,
	hasYearlyReminder,
}: CounterItem): CalendarDate[] {
	if (!hasYearlyReminder) return [targetDate];
	const dayAfterTarget = addCalendarDays(targetDate, 1);
	return [targetDate, getNextAnniversary(getCalendarDate(occurredAt), dayAfterTarget)];
}

export function encodeWatchPayload(content: WatchContent): string {
	const encodeTitle = ({ title }: EventSummary): string =>
		content.areTitlesHidden ? HIDDEN_TITLE : truncateTitle(title);
	return JSON.stringify({
		version: 1,
		counters: content.upcomingCounters.map((counter) => ({
			title: encodeTitle(counter),
			dates: listTargetDates(counter),
		})),
		starred: content.starredEvents.map((event) => ({
			title: encodeTitle(event),
			date: getCalendarDate(event.occurredAt),
		})),
	} satisfies WatchPayload);
}
