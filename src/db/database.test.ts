import { expect, it } from 'vitest';

import { openTestJournal } from '@dev/testing/test-journal';

it('runs a priority query after the open transaction and before queued queries', async () => {
	const { database } = await openTestJournal();
	const order = [];
	await Promise.all([
		database.runTransaction(async () => order.push('transaction')),
		database.runQuery(async () => order.push('queued')),
		database.runPriorityQuery(async () => order.push('priority')),
	]);
	expect(order).toEqual(['transaction', 'priority', 'queued']);
});
