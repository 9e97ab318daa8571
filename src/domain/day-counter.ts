import { getNextAnniversary } from './anniversary';
import { calculateDayOffset, getCalendarDate, type CalendarDate } from './calendar-date';
import type { EventSummary } from './event';
import { formatCount, formatInteger, selectPluralForm } from './number-format';

export interface DayCounter {
	/** The complete phrase, such as "in 40 days". */
	readonly text: string;
	/** The three parts of `text`, for typesetting. An absent part is an empty string. */
	readonly prefix: string;
	readonly value: string;
	readonly suffix: string;

	readonly anniversaryText: string | null;
}

function formatAnniversary(eventDate: CalendarDate, today: CalendarDate): string {
	const dayCount = calculateDayOffset(today, getNextAnniversary(eventDate, today));
	return dayCount === 0 ? 'Anniversary today' : `${formatCount(dayCount, 'day')} to anniversary`;
}

function formatCounterParts(dayOffset: number): [prefix: string, value: string, suffix: string] {
	if (dayOffset === 0) return ['', 'Today', ''];
	const dayCount = Math.abs(dayOffset);
	const unit = selectPluralForm(dayCount, 'day');
	return dayOffset > 0
		? ['in', formatInteger(dayCount), unit]
		: ['', formatInteger(dayCount), `${unit} ago`];
}

export function calculateDayCounter(
	event: Pick<EventSummary, 'occurredAt' | 'hasYearlyReminder'>,
	today: CalendarDate,
): DayCounter {
	const eventDate = getCalendarDate(event.occurredAt);
	const dayOffset = calculateDayOffset(today, eventDate);
	const [prefix, value, suffix] = formatCounterParts(dayOffset);
	return {
		text: `${prefix} ${value} ${suffix}`.trim(),
		prefix,
		value,
		suffix,

		anniversaryText:
			event.hasYearlyReminder && dayOffset < 0 ? formatAnniversary(eventDate, today) : null,
	};
}
