import { addCalendarDays, getCalendarYear, type CalendarDate } from './calendar-date';

/** 29 February falls on 28 February in common years. */
export function getAnniversaryInYear(eventDate: CalendarDate, year: number): CalendarDate {
	const monthAndDay = eventDate.slice(5);
	return monthAndDay === '02-29'
		? addCalendarDays(`${year}-03-01`, -1)
		: `${year}-${monthAndDay}`;
}

/** Returns the first anniversary on or after `today`. `eventDate` is not its own anniversary. */
export function getNextAnniversary(eventDate: CalendarDate, today: CalendarDate): CalendarDate {
	const year = Math.max(getCalendarYear(today), getCalendarYear(eventDate) + 1);
	const anniversary = getAnniversaryInYear(eventDate, year);
	return anniversary >= today ? anniversary : getAnniversaryInYear(eventDate, year + 1);
}
