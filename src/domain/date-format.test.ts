import { expect, it } from 'vitest';

import { createDateFormatter, formatEventDateTime } from './date-format';

it.each([
	['en-US', false, 'Sunday, March 10, 2024 · 12:30 AM'],
	['en-US', true, 'Sunday, March 10, 2024 · 00:30'],
	['de-DE', true, 'Sonntag, 10. März 2024 · 00:30'],
])('follows locale %s with is24HourClock %s', (locale, is24HourClock, expectedText) => {
	const formatDate = createDateFormatter({ locale, is24HourClock, firstWeekday: 0 });
	const text = formatEventDateTime(
		{ occurredAt: '2024-03-10T00:30:00', allDay: false },
		formatDate,
	);
	expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});
