import { expect, it } from 'vitest';

import { findNextFireTime } from './reminder-schedule';

it.each([
	['once', '2027-01-09', 1, '2027-01-07T12:00', '2027-01-08'],
	['once', '2027-01-08', 1, '2027-01-07T12:00', null],
	['once', '2027-01-08', 1, '2027-01-07T08:59', '2027-01-07'],
	['yearly', '2030-01-05', 10, '2027-01-07T12:00', '2029-12-26'],
	['yearly', '2020-01-05', 10, '2027-12-27T12:00', '2028-12-26'],
	['yearly', '2024-02-29', 0, '2027-01-07T12:00', '2027-02-28'],
	['yearly', '2024-02-29', 1, '2027-03-01T12:00', '2028-02-28'],
	['yearly', '2020-03-01', 1, '2027-03-01T12:00', '2028-02-29'],
	['yearly', '1950-01-07', 0, '2027-01-07T09:00', '2028-01-07'],
])(
	'fires a %s reminder for %s with offset %i, after %s, on %s',
	(kind, date, offsetDays, now, expectedDate) => {
		const rule = { kind, offsetDays, timeOfDay: '09:00', occurredAt: `${date}T18:00:00` };
		expect(findNextFireTime(rule, Date.parse(`${now}+14:00`), 'Pacific/Kiritimati')).toBe(
			expectedDate && Date.parse(`${expectedDate}T09:00+14:00`),
		);
	},
);
