import { expect, it } from 'vitest';

import { events } from '@/db/schema';
import { generateJournal } from '@dev/sample-data/journal-generator';
import { collectPages, openTestJournal } from '@dev/testing/test-journal';

import { findEvent } from './event-detail-query';
import { softDeleteEvent, updateEvent } from './event-service';
import { listTimelinePage } from './timeline-service';
import { listUsedTags } from '../tags/tag-list-service';

it('pages each filter to its end, newest first, through equal timestamps', async () => {
	const journal = await openTestJournal();
	await generateJournal(journal, { eventCount: 250, seed: 3 });
	const eventIds = (
		await journal.database.runQuery((executor) => executor.select().from(events))
	).map(({ id }) => id);
	for (const eventId of eventIds.slice(0, 110))
		await updateEvent(journal, eventId, { occurredAt: '2010-06-30T23:59:59' });
	for (const eventId of eventIds.slice(100, 120)) await softDeleteEvent(journal, eventId);
	const activeEvents = (await Promise.all(eventIds.map((eventId) => findEvent(journal, eventId))))
		.filter((event) => event !== null)
		.sort((left, right) => (left.occurredAt + left.id < right.occurredAt + right.id ? 1 : -1));
	const tagId = (await listUsedTags(journal)).find(({ name }) => name === 'family').id;
	const { groupId } = activeEvents.find((event) => event.groupId);

	expect(activeEvents).toHaveLength(230);
	for (const [filter, isExpected] of [
		[{ type: 'all' }, () => true],
		[{ type: 'starred' }, (event) => event.starred],
		[{ type: 'tag', tagId }, (event) => event.tagNames.includes('family')],
		[{ type: 'group', groupId }, (event) => event.groupId === groupId],
		[{ type: 'group', groupId: null }, (event) => event.groupId === null],
		[
			{ type: 'dateRange', startDate: '2010-06-01', endDate: '2010-06-30' },
			(event) => event.occurredAt.startsWith('2010-06'),
		],
	]) {
		const actualEvents = await collectPages((cursor) =>
			listTimelinePage(journal, filter, cursor),
		);
		expect(
			actualEvents.map(({ id }) => id),
			filter.type,
		).toEqual(activeEvents.filter(isExpected).map(({ id }) => id));
	}
});
