import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';

import { getCalendarDate, getCalendarYear, parseAsUtc, type CalendarDate } from './calendar-date';
import { MAX_YEAR, MIN_YEAR } from './limits';

export interface DayMarker {
	readonly eventCount: number;
	/** Distinct; `null` stands for events without a group. */
	readonly groupColours: readonly (string | null)[];
}

export type DayMarkers = Readonly<Record<CalendarDate, DayMarker>>;

export function getMonthStart(date: CalendarDate): CalendarDate {
	return `${date.slice(0, 7)}-01`;
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function shiftMonth(date: CalendarDate, monthCount: number): CalendarDate {
	return getCalendarDate(
		addMonths(parseAsUtc(getMonthStart(date)), monthCount, { in: utc }).toISOString(),
	);
}

export function isSupportedDate(date: CalendarDate): boolean {
	const year = getCalendarYear(date);
	return year >= MIN_YEAR && year <= MAX_YEAR;
}
