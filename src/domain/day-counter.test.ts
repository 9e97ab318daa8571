import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { getCalendarDate } from './calendar-date';
import { calculateDayCounter } from './day-counter';
import { convertInstantToWallClock } from './time-zone';

const TIME_ZONES = [
	'UTC',
	'Pacific/Kiritimati',
	'America/Santiago',
	'Australia/Lord_Howe',
	'Pacific/Apia',
	'Asia/Kathmandu',
];

/** Fliegel and Van Flandern's integer formula, which shares no code with the implementation. */
function calculateJulianDay(date: string) {
	const [year, month, day] = date.split('-').map(Number);
	const shift = Math.trunc((month - 14) / 12);
	return (
		Math.trunc((1461 * (year + 4800 + shift)) / 4) +
		Math.trunc((367 * (month - 2 - 12 * shift)) / 12) -
		Math.trunc((3 * Math.trunc((year + 4900 + shift) / 100)) / 4) +
		day
	);
}

function createInstantArbitrary(firstYear: number, lastYear: number) {
	return fc.noBias(
		fc.integer({ min: Date.UTC(firstYear, 0), max: Date.UTC(lastYear + 1, 0) - 1 }),
	);
}

afterEach(() => vi.unstubAllEnvs());

describe('calculateDayCounter', () => {
	it.each([
		['2027-01-07T23:59:59', 'Today'],
		['2027-01-08T00:00:00', 'in 1 day'],
		['2027-01-06T23:59:59', '1 day ago'],
		['2027-02-16T10:00:00', 'in 40 days'],
		['1950-03-14T10:00:00', '28,058 days ago'],
	])('formats %s as "%s"', (occurredAt, expectedText) => {
		expect(
			calculateDayCounter({ occurredAt, hasYearlyReminder: false }, '2027-01-07'),
		).toMatchObject({ text: expectedText, anniversaryText: null });
	});

	it.each([
		['2026-12-26', '2027-01-07', '353 days to anniversary'],
		['2020-01-08', '2027-01-07', '1 day to anniversary'],
		['2020-01-07', '2027-01-07', 'Anniversary today'],
		['2024-02-29', '2027-02-28', 'Anniversary today'],
		['2024-02-29', '2028-02-28', '1 day to anniversary'],
		['2024-02-29', '2027-03-01', '365 days to anniversary'],
		['2096-02-29', '2100-02-28', 'Anniversary today'],
		['2027-01-07', '2027-01-07', null],
		['2030-01-07', '2027-01-07', null],
	])('reports the anniversary of %s on %s as %s', (date, today, expectedText) => {
		const event = { occurredAt: `${date}T12:00:00`, hasYearlyReminder: true };
		expect(calculateDayCounter(event, today).anniversaryText).toBe(expectedText);
	});

	it.each(TIME_ZONES)('equals the difference of Julian day numbers in %s', (timeZone) => {
		vi.stubEnv('TZ', timeZone);
		fc.assert(
			fc.property(
				createInstantArbitrary(1990, 2040),
				createInstantArbitrary(1900, 2200),
				(nowMs, eventMs) => {
					const now = new Date(nowMs);
					const occurredAt = new Date(eventMs).toISOString().slice(0, 19);
					const expectedOffset =
						calculateJulianDay(occurredAt.slice(0, 10)) -
						calculateJulianDay(
							`${now.getFullYear()}-${now.getMonth() + 1}-${now.getDate()}`,
						);
					const today = getCalendarDate(convertInstantToWallClock(nowMs, timeZone));
					const { text } = calculateDayCounter(
						{ occurredAt, hasYearlyReminder: false },
						today,
					);
					expect(Number(text.replace(/\D/g, '')) * (text.endsWith('ago') ? -1 : 1)).toBe(
						expectedOffset,
					);
				},
			),
			{ seed: 7, numRuns: 1000 },
		);
	});

	it.each([
		['America/Santiago', '2026-09-05', '2026-09-06'],
		['Australia/Lord_Howe', '2026-10-04', '2026-10-05'],
		['Pacific/Kiritimati', '1994-12-31', '1995-01-01'],
		['Pacific/Apia', '2011-12-29', '2011-12-30'],
	])('counts one day across the transition in %s', (timeZone, today, date) => {
		vi.stubEnv('TZ', timeZone);
		expect(
			calculateDayCounter({ occurredAt: `${date}T00:00:00`, hasYearlyReminder: false }, today)
				.text,
		).toBe('in 1 day');
	});
});
