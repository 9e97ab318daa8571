import { expect, it } from 'vitest';

import { addTestEvent, openTestJournal } from '@dev/testing/test-journal';

import { listDayMarkers } from './calendar-service';
import { softDeleteEvent } from './event-service';
import { saveGroup } from '../groups/group-service';

it('marks the days of one month with their distinct group colours', async () => {
	const journal = await openTestJournal();
	await saveGroup(journal, 'travel', { name: 'Travel', colour: '#3B7BB0' });
	for (const occurredAt of [
		'2024-01-31T23:59:59',
		'2024-02-01T00:00:00',
		'2024-02-01T10:00:00',
		'2024-02-29T23:59:59',
		'2024-03-01T00:00:00',
	]) {
		await addTestEvent(journal, { occurredAt, groupId: 'travel' });
	}
	await addTestEvent(journal, { occurredAt: '2024-02-01T12:00:00' });
	await softDeleteEvent(
		journal,
		await addTestEvent(journal, { occurredAt: '2024-02-10T12:00:00' }),
	);
	expect(await listDayMarkers(journal, '2024-02-14')).toEqual({
		'2024-02-01': { eventCount: 3, groupColours: [null, '#3B7BB0'] },
		'2024-02-29': { eventCount: 1, groupColours: ['#3B7BB0'] },
	});
});
