import { expect, it } from 'vitest';

import { addTestEvent, openTestJournal } from '@dev/testing/test-journal';

import { countExportEvents, isLargeExport, listExportEventIds } from './pdf-selection';
import { softDeleteEvent } from '../events/event-service';

it('lists the active events of a date range oldest first, with both ends included', async () => {
	const journal = await openTestJournal();
	const lastId = await addTestEvent(journal, { occurredAt: '2026-06-30T23:59:59' });
	const firstId = await addTestEvent(journal, { occurredAt: '2026-06-01T00:00:00' });
	await addTestEvent(journal, { occurredAt: '2026-05-31T23:59:59' });
	await addTestEvent(journal, { occurredAt: '2026-07-01T00:00:00' });
	await softDeleteEvent(
		journal,
		await addTestEvent(journal, { occurredAt: '2026-06-15T12:00:00' }),
	);

	const filter = { type: 'dateRange', startDate: '2026-06-01', endDate: '2026-06-30' };
	expect(await listExportEventIds(journal, filter)).toEqual([firstId, lastId]);
	expect(await countExportEvents(journal, filter)).toBe(2);
	expect(await countExportEvents(journal, { type: 'all' })).toBe(4);
});

it('classifies an export as large from 201 events', () => {
	expect([200, 201].map(isLargeExport)).toEqual([false, true]);
});
