import { expect, it } from 'vitest';

import { createTimeInput, parseTimeInput } from './time-input';

it.each([
	['7', '5', null, '07:05'],
	[' ９', '３０', null, '09:30'],
	['12', '00', 'AM', '00:00'],
	['12', '00', 'PM', '12:00'],
	['18', '30', 'AM', '18:30'],
	['24', '00', null, null],
	['9', '60', null, null],
	['', '00', null, null],
])('parses %j:%j %s as %s', (hourText, minuteText, dayPeriod, expectedTime) => {
	expect(parseTimeInput({ hourText, minuteText, dayPeriod })).toBe(expectedTime);
});

it.each(['00:00', '11:59', '12:00', '23:59'])('round-trips %s on a 12-hour clock', (time) => {
	expect(parseTimeInput(createTimeInput(time, false))).toBe(time);
});
