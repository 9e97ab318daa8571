import { millisecondsInDay } from 'date-fns/constants';

import {
	createCalendarDate,
	padTwoDigits,
	parseAsUtc,
	type WallClockDateTime,
} from './calendar-date';

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
	let formatter = formattersByTimeZone.get(timeZone);
	if (!formatter) {
		formatter = new Intl.DateTimeFormat('en-US', {
			timeZone,
			hour12: false,
			year: 'numeric',
			month: '2-digit',
			day: '2-digit',
			hour: '2-digit',
			minute: '2-digit',
			second: '2-digit',
		});
		formattersByTimeZone.set(timeZone, formatter);
	}
	return formatter;
}

/**
 * Returns the wall-clock reading at `epochMs` in the IANA zone `timeZone`.
 *
 * Hermes caches the zone of `Date` and implements `formatToParts` and `longOffset` only in part,
 * so this parses the output of `format`.
 */
export function convertInstantToWallClock(epochMs: number, timeZone: string): WallClockDateTime {
	const [month = 0, day = 0, year = 0, hour = 0, minute = 0, second = 0] = getZoneFormatter(
		timeZone,
	)
		.format(epochMs)
		.split(/\D+/)
		.map(Number);
	// With `hour12: false`, some engines format the hour after midnight as 24.
	const time = [hour % 24, minute, second].map(padTwoDigits).join(':');
	return `${createCalendarDate(year, month, day)}T${time}`;
}

function getZoneOffsetMs(epochMs: number, timeZone: string): number {
	return parseAsUtc(convertInstantToWallClock(epochMs, timeZone)).getTime() - epochMs;
}

/**
 * Returns the instant at which clocks in `timeZone` read `dateTime`. A repeated time resolves to its
 * first occurrence; a skipped time moves forward by the length of the gap.
 */
export function convertWallClockToInstant(dateTime: WallClockDateTime, timeZone: string): number {
	const wallClockMs = parseAsUtc(dateTime).getTime();
	const withPreviousOffset =
		wallClockMs - getZoneOffsetMs(wallClockMs - millisecondsInDay, timeZone);
	const withNextOffset = wallClockMs - getZoneOffsetMs(wallClockMs + millisecondsInDay, timeZone);
	if (withPreviousOffset === withNextOffset) return withPreviousOffset;
	return (
		[withPreviousOffset, withNextOffset].find(
			(epochMs) => convertInstantToWallClock(epochMs, timeZone) === dateTime,
		) ?? withPreviousOffset
	);
}
