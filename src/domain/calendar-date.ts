import { utc } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** `YYYY-MM-DD`, without a time zone. Lexicographic order is chronological order. */
export type CalendarDate = string;

/** `YYYY-MM-DDTHH:mm:ss`, as read from a wall clock. Never converted between time zones. */
export type WallClockDateTime = string;

/** `HH:mm`, 24-hour. */
export type TimeOfDay = string;

export function padTwoDigits(value: number): string {
	return String(value).padStart(2, '0');
}

/** `month` is 1-based. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
	return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function getCalendarDate(dateTime: WallClockDateTime): CalendarDate {
	return dateTime.slice(0, 10);
}

export function getTimeOfDay(dateTime: WallClockDateTime): TimeOfDay {
	return dateTime.slice(11, 16);
}

export function getCalendarYear(date: CalendarDate): number {
	return Number(date.slice(0, 4));
}

/** Returns a 1-based month. */
export function getCalendarMonth(date: CalendarDate): number {
	return Number(date.slice(5, 7));
}

export function replaceCalendarDate(
	dateTime: WallClockDateTime,
	date: CalendarDate,
): WallClockDateTime {
	return date + dateTime.slice(10);
}

export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): WallClockDateTime {
	return `${date}T${time}:00`;
}

/** Returns the `Date` whose UTC fields equal `value`. UTC has no skipped or repeated times. */
export function parseAsUtc(value: CalendarDate | WallClockDateTime): Date {
	return new Date(value.length === 10 ? `${value}T00:00:00Z` : `${value}Z`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
	return getCalendarDate(addDays(parseAsUtc(date), dayCount, { in: utc }).toISOString());
}

/** Positive when `date` is after `today`. */
export function calculateDayOffset(today: CalendarDate, date: CalendarDate): number {
	return differenceInCalendarDays(parseAsUtc(date), parseAsUtc(today), { in: utc });
}
