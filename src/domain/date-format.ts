import { parseAsUtc, type CalendarDate, type WallClockDateTime } from './calendar-date';

export interface RegionalPreferences {
	/** BCP 47 language tag. */
	readonly locale: string;
	readonly is24HourClock: boolean;
	/** 0 is Sunday, 6 is Saturday. */
	readonly firstWeekday: number;
}

const OPTIONS_BY_STYLE = {
	/** 2 Jun 2024 */
	mediumDate: { day: 'numeric', month: 'short', year: 'numeric' },
	/** 2 June 2024 */
	longDate: { day: 'numeric', month: 'long', year: 'numeric' },
	/** Sunday, 2 June 2024 */
	fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
	monthAndYear: { month: 'long', year: 'numeric' },
	shortMonth: { month: 'short' },
	shortWeekday: { weekday: 'short' },
	time: { hour: 'numeric', minute: '2-digit' },
	timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof OPTIONS_BY_STYLE;

export type DateFormatter = (value: CalendarDate | WallClockDateTime, style: DateStyle) => string;

function createIntlFormatter(
	preferences: RegionalPreferences,
	style: DateStyle,
): Intl.DateTimeFormat {
	const options: Intl.DateTimeFormatOptions = {
		...OPTIONS_BY_STYLE[style],
		timeZone: 'UTC',
		// Month grids and year headings are Gregorian, so formatted dates must agree with them.
		calendar: 'gregory',
	};
	if (options.hour) {
		options.hour = preferences.is24HourClock ? '2-digit' : 'numeric';
		options.hourCycle = preferences.is24HourClock ? 'h23' : 'h12';
	}
	return new Intl.DateTimeFormat(preferences.locale, options);
}

/** The result formats wall-clock values as they are, independently of the device's time zone. */
export function createDateFormatter(preferences: RegionalPreferences): DateFormatter {
	const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
	return (value, style) =>
		(formatters[style] ??= createIntlFormatter(preferences, style)).format(parseAsUtc(value));
}

export function formatEventDateTime(
	event: { readonly occurredAt: WallClockDateTime; readonly allDay: boolean },
	formatDate: DateFormatter,
): string {
	const date = formatDate(event.occurredAt, 'fullDate');
	return event.allDay ? date : `${date} · ${formatDate(event.occurredAt, 'time')}`;
}
