import { padTwoDigits, type TimeOfDay } from './calendar-date';

export type DayPeriod = 'AM' | 'PM';

export interface TimeInput {
	readonly hourText: string;
	readonly minuteText: string;
	/** `null` on a 24-hour clock. */
	readonly dayPeriod: DayPeriod | null;
}

export function createTimeInput(time: TimeOfDay, is24HourClock: boolean): TimeInput {
	const [hourText = '', minuteText = ''] = time.split(':');
	if (is24HourClock) return { hourText, minuteText, dayPeriod: null };
	const hour = Number(hourText);
	return { hourText: String(hour % 12 || 12), minuteText, dayPeriod: hour < 12 ? 'AM' : 'PM' };
}

function parseTimeComponent(text: string, maximum: number): number | null {
	const digits = text.normalize('NFKC').trim();
	return /^\d{1,2}$/.test(digits) && Number(digits) <= maximum ? Number(digits) : null;
}

/** Returns `null` for invalid input. Hours 0 and 13..23 are unambiguous and ignore `dayPeriod`. */
export function parseTimeInput({ hourText, minuteText, dayPeriod }: TimeInput): TimeOfDay | null {
	let hour = parseTimeComponent(hourText, 23);
	const minute = parseTimeComponent(minuteText, 59);
	if (hour === null || minute === null) return null;
	if (dayPeriod && hour >= 1 && hour <= 12) hour = (hour % 12) + (dayPeriod === 'PM' ? 12 : 0);
	return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}
