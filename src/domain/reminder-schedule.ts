import { millisecondsInDay } from 'date-fns/constants';

import { getAnniversaryInYear } from './anniversary';
import {
	combineDateAndTime,
	getCalendarDate,
	getCalendarYear,
	parseAsUtc,
	type CalendarDate,
	type WallClockDateTime,
} from './calendar-date';
import type { EventReminder } from './event';
import { convertWallClockToInstant } from './time-zone';

export interface ReminderRule extends Pick<EventReminder, 'kind' | 'offsetDays' | 'timeOfDay'> {
	readonly occurredAt: WallClockDateTime;
}

export interface ReminderOccurrence<Rule> {
	readonly rule: Rule;
	/** The event's date or the anniversary that the notification announces. */
	readonly targetDate: CalendarDate;
	readonly fireAtMs: number;
}

export interface ScheduleWindow {
	/** Exclusive. */
	readonly startMs: number;
	readonly timeZone: string;
	/** The least number of future occurrences to generate for each yearly rule. */
	readonly yearCount: number;
}

function listTargetDates(rule: ReminderRule, startYear: number, yearCount: number): CalendarDate[] {
	const eventDate = getCalendarDate(rule.occurredAt);
	if (rule.kind === 'once') return [eventDate];
	const firstYear = Math.max(startYear, getCalendarYear(eventDate));
	const targetDates: CalendarDate[] = [];
	// In December, the occurrences for this year and for next January can both be past.
	for (let year = firstYear; year < firstYear + yearCount + 2; year++)
		targetDates.push(getAnniversaryInYear(eventDate, year));
	return targetDates;
}

/**
 * Yields the occurrences of `rules` in wall-clock order. Time zone conversion is slow, so it runs
 * only for the occurrences that the caller consumes.
 */
export function* iterateOccurrences<Rule extends ReminderRule>(
	rules: readonly Rule[],
	{ startMs, timeZone, yearCount }: ScheduleWindow,
): Generator<ReminderOccurrence<Rule>, undefined> {
	// A wall-clock reading, parsed as UTC, is less than a day away from its instant.
	const minimumWallClockMs = startMs - millisecondsInDay;
	const startYear = new Date(minimumWallClockMs).getUTCFullYear();
	const candidates: { rule: Rule; targetDate: CalendarDate; wallClockMs: number }[] = [];
	for (const rule of rules) {
		for (const targetDate of listTargetDates(rule, startYear, yearCount)) {
			const wallClockMs =
				parseAsUtc(combineDateAndTime(targetDate, rule.timeOfDay)).getTime() -
				rule.offsetDays * millisecondsInDay;
			if (wallClockMs > minimumWallClockMs)
				candidates.push({ rule, targetDate, wallClockMs });
		}
	}
	candidates.sort((left, right) => left.wallClockMs - right.wallClockMs);
	for (const { rule, targetDate, wallClockMs } of candidates) {
		const fireAtMs = convertWallClockToInstant(
			new Date(wallClockMs).toISOString().slice(0, 19),
			timeZone,
		);
		if (fireAtMs > startMs) yield { rule, targetDate, fireAtMs };
	}
}

/** Returns `null` for a once-reminder that has passed. */
export function findNextFireTime(
	rule: ReminderRule,
	startMs: number,
	timeZone: string,
): number | null {
	return (
		iterateOccurrences([rule], { startMs, timeZone, yearCount: 1 }).next().value?.fireAtMs ??
		null
	);
}
