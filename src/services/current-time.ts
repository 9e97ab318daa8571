import { getCalendarDate, type CalendarDate, type WallClockDateTime } from '@/domain/calendar-date';
import { convertInstantToWallClock } from '@/domain/time-zone';
import type { Clock } from '@/platform/clock';

/** Returns an ISO 8601 instant in UTC. */
export function getCurrentInstant(clock: Clock): string {
	return new Date(clock.getEpochMs()).toISOString();
}

export function getCurrentDateTime(clock: Clock): WallClockDateTime {
	return convertInstantToWallClock(clock.getEpochMs(), clock.getTimeZone());
}

export function getCurrentDate(clock: Clock): CalendarDate {
	return getCalendarDate(getCurrentDateTime(clock));
}
