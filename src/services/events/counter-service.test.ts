import { expect, it } from 'vitest';

import { generateJournal } from '@dev/sample-data/journal-generator';
import {
	addTestEvent,
	collectPages,
	createTestReminder,
	openTestJournal,
} from '@dev/testing/test-journal';

import { listCounterPage } from './counter-service';
import { softDeleteEvent } from './event-service';
import { listTimelinePage } from './timeline-service';

it('orders today, then upcoming dates and anniversaries, then past dates', async () => {
	const journal = await openTestJournal();
	const expectedOrder = [
		['2020-01-07T08:00:00', true],
		['2027-01-07T09:00:00', false],
		['1950-01-09T09:00:00', true],
		['2027-02-01T09:00:00', true],
		['2024-02-29T09:00:00', true],
		['2027-01-06T09:00:00', true],
		['2030-01-01T09:00:00', false],
		['2027-01-05T09:00:00', false],
		['2001-01-08T09:00:00', false],
	];
	for (const [occurredAt, isYearly] of expectedOrder.toReversed()) {
		await addTestEvent(journal, {
			occurredAt,
			reminders: isYearly ? [createTestReminder({ enabled: false })] : [],
		});
	}
	await addTestEvent(journal, { showCounter: false });
	await softDeleteEvent(journal, await addTestEvent(journal));
	const { items } = await listCounterPage(journal, '2027-01-07', null);
	expect(items.map(({ occurredAt }) => occurredAt)).toEqual(
		expectedOrder.map(([occurredAt]) => occurredAt),
	);
});

it('lists each counter exactly once across pages', async () => {
	const journal = await openTestJournal();
	await generateJournal(journal, { eventCount: 2000, seed: 5 });
	const counters = await collectPages((cursor) => listCounterPage(journal, '2027-01-07', cursor));
	const allEvents = await collectPages((cursor) =>
		listTimelinePage(journal, { type: 'all' }, cursor),
	);
	const targetDates = counters.map(({ targetDate }) => targetDate);
	expect(counters.map(({ id }) => id).sort()).toEqual(
		allEvents
			.filter(({ showCounter }) => showCounter)
			.map(({ id }) => id)
			.sort(),
	);
	expect(targetDates).toEqual([
		...targetDates.filter((date) => date >= '2027-01-07').sort(),
		...targetDates
			.filter((date) => date < '2027-01-07')
			.sort()
			.reverse(),
	]);
});
