import { expect, it } from 'vitest';

import { createDateFormatter } from '@/domain/date-format';
import { createEventValues } from '@/domain/event';

import { createEventHtml } from './pdf-html';

const formatDate = createDateFormatter({ locale: 'en-GB', is24HourClock: true, firstWeekday: 1 });

function renderEvent(values) {
	return createEventHtml(
		{ ...createEventValues('2024-06-02T10:14:05'), ...values },
		[],
		formatDate,
	);
}

it('escapes markup in the title, place, notes and tags', () => {
	const markup = '<b a="1">&amp;';
	const html = renderEvent({
		title: markup,
		placeName: markup,
		notes: markup,
		tagNames: [markup],
	});
	expect(html.match(/&lt;b a=&quot;1&quot;&gt;&amp;amp;/g)).toHaveLength(4);
	expect(html).not.toContain('<b ');
});

it('prints coordinates only for a place without a name', () => {
	const coordinates = { latitude: 43.263, longitude: -2.935 };
	expect(renderEvent({ coordinates })).toContain('43.2630° N, 2.9350° W');
	expect(renderEvent({ coordinates, placeName: 'Home' })).not.toContain('43.26');
});

it('omits the time of an all-day event', () => {
	expect(renderEvent({})).toContain('2 June 2024 · 10:14<');
	expect(renderEvent({ allDay: true })).toContain('2 June 2024<');
});
