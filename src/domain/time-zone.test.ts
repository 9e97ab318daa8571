import { expect, it } from 'vitest';

import { convertInstantToWallClock, convertWallClockToInstant } from './time-zone';

it('formats the hour after midnight as 00', () => {
	expect(
		convertInstantToWallClock(Date.parse('2027-01-07T10:05:00Z'), 'Pacific/Kiritimati'),
	).toBe('2027-01-08T00:05:00');
});

it.each([
	['an ordinary time', 'Asia/Kathmandu', '2027-01-08T09:00:00', '2027-01-08T03:15:00Z'],
	['a skipped time', 'America/New_York', '2027-03-14T02:30:00', '2027-03-14T07:30:00Z'],
	['a time after a gap', 'America/New_York', '2027-03-14T09:00:00', '2027-03-14T13:00:00Z'],
	['a repeated time', 'America/New_York', '2027-11-07T01:30:00', '2027-11-07T05:30:00Z'],
	['a skipped half hour', 'Australia/Lord_Howe', '2027-10-03T02:15:00', '2027-10-02T15:45:00Z'],
])('resolves %s', (_name, timeZone, dateTime, expectedInstant) => {
	expect(convertWallClockToInstant(dateTime, timeZone)).toBe(Date.parse(expectedInstant));
});
