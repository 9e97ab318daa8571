import type { CalendarDate } from '@/domain/calendar-date';
import type { WatchPayload } from '@/services/watch/watch-payload';

interface WatchSection {
	readonly heading: string;
	readonly rows: WatchPayload['starred'];
}

const VISIBLE_COUNTER_COUNT = 5;

/** Selects the rows that the watch apps in targets/ show. Sections without rows are omitted. */
export function listWatchSections(json: string, today: CalendarDate): WatchSection[] {
	const { counters, starred } = JSON.parse(json) as WatchPayload;
	const nextCounters = counters
		.flatMap(({ title, dates }) => {
			const date = dates.find((targetDate) => targetDate >= today);
			return date ? { title, date } : [];
		})
		.sort((left, right) => left.date.localeCompare(right.date))
		.slice(0, VISIBLE_COUNTER_COUNT);
	return [
		{ heading: 'Coming up', rows: nextCounters },
		{ heading: 'Starred', rows: starred },
	].filter(({ rows }) => rows.length > 0);
}
