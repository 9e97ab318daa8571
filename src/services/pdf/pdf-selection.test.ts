import { expect, it } from 'vitest';

import { addTestEvent, openTestJournal } from '@dev/testing/test-journal';

import { isLargeExport, listExportEventIds } from './pdf-selection';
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

	expect(
		await listExportEventIds(journal, {
			type: 'dateRange',
			startDate: '2026-06-01',
			endDate: '2026-06-30',
		}),
	).toEqual([firstId, lastId]);
});

it('classifies an export as large from 201 events', () => {
	expect(isLargeExport({ title: '', eventIds: Array(200).fill('') })).toBe(false);
	expect(isLargeExport({ title: '', eventIds: Array(201).fill('') })).toBe(true);
});
