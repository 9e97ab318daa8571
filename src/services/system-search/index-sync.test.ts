import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events, taskCheckpoints } from '@/db/schema';
import { createInMemoryLauncher } from '@dev/launcher/in-memory-launcher';
import { generateJournal } from '@dev/sample-data/journal-generator';
import { addTestEvent, openTestJournal, type TestJournal } from '@dev/testing/test-journal';
import { removeTestPasscode, setTestPasscode } from '@dev/testing/test-passcode';

import { softDeleteEvent, undeleteEvent, updateEvent } from '../events/event-service';
import { commitChange } from '../journal';
import { startIndexSync } from './index-sync';

/** `applyBatch` records the calls of this launch only. */
function startSync(journal: TestJournal, launcher = createInMemoryLauncher()) {
	const index = launcher.systemSearchIndex;
	const applyBatch = vi.fn(index.applyBatch);
	const { waitUntilIdle } = startIndexSync(journal, { ...index, applyBatch });
	return {
		journal,
		launcher,
		applyBatch,
		waitUntilIdle,
		getBatchSizes: () => applyBatch.mock.calls.map(([batch]) => batch.upsertedItems.length),
		/** Runs `operation` after the next batch was read and before the index accepts it. */
		interceptNextBatch(operation: () => Promise<unknown>) {
			applyBatch.mockImplementationOnce((batch) =>
				operation().then(() => index.applyBatch(batch)),
			);
		},
		async listTitles() {
			await waitUntilIdle();
			return launcher
				.listIndexedItems()
				.map(({ title }) => title)
				.sort();
		},
	};
}

/** `beforeSync` changes the journal while nothing is indexing it. */
async function restartSync(
	{ journal, launcher }: ReturnType<typeof startSync>,
	beforeSync?: (journal: TestJournal) => Promise<unknown>,
) {
	await journal.close();
	const reopenedJournal = await openTestJournal(journal.platform);
	await beforeSync?.(reopenedJournal);
	return startSync(reopenedJournal, launcher);
}

async function startSyncWithEvent() {
	const journal = await openTestJournal();
	const eventId = await addTestEvent(journal, {
		title: 'Beach day',
		occurredAt: '2024-06-02T23:30:00',
		placeName: 'Bilbao',
	});
	const sync = startSync(journal);
	await sync.waitUntilIdle();
	return { ...sync, eventId };
}

async function startSyncWithGeneratedEvents(eventCount: number) {
	const journal = await openTestJournal();
	await generateJournal(journal, { eventCount, seed: 1 });
	return startSync(journal);
}

describe('changes', () => {
	it('indexes the title, date and place, and nothing else', async () => {
		const { launcher, eventId } = await startSyncWithEvent();
		expect(launcher.listIndexedItems()).toEqual([
			{
				eventId,
				title: 'Beach day',
				subtitle: '2 June 2024 · Bilbao',
				keywords: ['2 June 2024', 'Bilbao'],
			},
		]);
	});

	it('follows an edit, a deletion and an undo', async () => {
		const { journal, launcher, eventId, listTitles } = await startSyncWithEvent();
		await updateEvent(journal, eventId, { title: 'Picnic', placeName: '' });
		expect(await listTitles()).toEqual(['Picnic']);
		expect(launcher.listIndexedItems()[0]?.subtitle).toBe('2 June 2024');
		await softDeleteEvent(journal, eventId);
		expect(await listTitles()).toEqual([]);
		await undeleteEvent(journal, eventId);
		expect(await listTitles()).toEqual(['Picnic']);
	});

	it('builds the index in batches and then writes one item per save', async () => {
		const sync = await startSyncWithGeneratedEvents(450);
		await sync.waitUntilIdle();
		await addTestEvent(sync.journal);
		expect(await sync.listTitles()).toHaveLength(451);
		expect(sync.getBatchSizes()).toEqual([200, 200, 50, 1]);
	});

	it('repeats a failed batch on the next foreground', async () => {
		const { journal, eventId, applyBatch, listTitles } = await startSyncWithEvent();
		applyBatch.mockRejectedValueOnce(new Error('Index unavailable'));
		await softDeleteEvent(journal, eventId);
		expect(await listTitles()).toEqual(['Beach day']);
		expect(journal.platform.reportedErrors).toHaveLength(1);
		journal.platform.lifecycle.setState('background');
		journal.platform.lifecycle.setState('active');
		expect(await listTitles()).toEqual([]);
	});

	it('equals the active events after any sequence of changes, failures and restarts', async () => {
		const operationArbitrary = fc.constantFrom(
			'add',
			'rename',
			'delete',
			'fail',
			'restart',
			'idle',
		);
		await fc.assert(
			fc.asyncProperty(
				fc.array(operationArbitrary, { minLength: 20 }),
				async (operations) => {
					let sync = startSync(await openTestJournal());
					const eventIds: string[] = [];
					for (const [stepIndex, operation] of operations.entries()) {
						const { journal } = sync;
						const title = `Step ${stepIndex}`;
						if (operation === 'idle') await sync.waitUntilIdle();
						else if (operation === 'restart') sync = await restartSync(sync);
						else if (operation === 'fail')
							sync.applyBatch.mockRejectedValueOnce(new Error());
						else if (operation === 'add' || !eventIds[0])
							eventIds.push(await addTestEvent(journal, { title }));
						else if (operation === 'rename')
							await updateEvent(journal, eventIds[0], { title });
						else await softDeleteEvent(journal, eventIds.shift() ?? '');
					}
					sync = await restartSync(sync);
					const rows = await sync.journal.database.runQuery((executor) =>
						executor.select().from(events).where(IS_ACTIVE_EVENT).orderBy(events.title),
					);
					expect(await sync.listTitles()).toEqual(rows.map(({ title }) => title));
				},
			),
			{ seed: 1, numRuns: 20 },
		);
	});
});

describe('launch', () => {
	it('writes nothing when the index is current', async () => {
		const sync = await startSyncWithEvent();
		await addTestEvent(sync.journal, { title: 'Picnic' });
		await commitChange(sync.journal, { type: 'groups' }, async () => undefined);
		await sync.waitUntilIdle();
		const restartedSync = await restartSync(sync);
		expect(await restartedSync.listTitles()).toEqual(['Beach day', 'Picnic']);
		expect(restartedSync.getBatchSizes()).toEqual([]);
	});

	it('repairs commits that were never indexed, despite a purge and a clock set back', async () => {
		const sync = await restartSync(await startSyncWithEvent(), async (journal) => {
			journal.platform.clock.setInstant('2020-01-01T00:00:00Z');
			await journal.database.runQuery((executor) => executor.delete(events));
			await addTestEvent(journal, { title: 'Picnic' });
		});
		expect(await sync.listTitles()).toEqual(['Picnic']);
	});

	it('rebuilds after a restore of a journal with the same revision', async () => {
		const sync = await restartSync(await startSyncWithEvent(), ({ database }) =>
			database.runTransaction(async (executor) => {
				await executor.update(events).set({ id: 'restored-id', title: 'Restored' });
				await executor.delete(taskCheckpoints);
			}),
		);
		expect(await sync.listTitles()).toEqual(['Restored']);
	});

	it('rebuilds an index that the system has lost', async () => {
		const sync = await startSyncWithEvent();
		const restartedSync = await restartSync(
			sync,
			sync.launcher.systemSearchIndex.deleteAllItems,
		);
		expect(await restartedSync.listTitles()).toEqual(['Beach day']);
	});

	it('rewrites the dates after a change of locale', async () => {
		const sync = await startSyncWithEvent();
		const { platform } = sync.journal;
		const preferences = { ...platform.getRegionalPreferences(), locale: 'en-US' };
		vi.spyOn(platform, 'getRegionalPreferences').mockReturnValue(preferences);
		await (await restartSync(sync)).waitUntilIdle();
		expect(sync.launcher.listIndexedItems()[0]?.subtitle).toBe('June 2, 2024 · Bilbao');
	});
});

describe('during a rebuild', () => {
	it('stops when the journal closes and resumes at the next launch', async () => {
		const sync = await startSyncWithGeneratedEvents(450);
		sync.interceptNextBatch(async () => void sync.journal.close());
		expect(await sync.listTitles()).toHaveLength(200);
		const restartedSync = await restartSync(sync);
		expect(await restartedSync.listTitles()).toHaveLength(450);
		expect(restartedSync.getBatchSizes()).toEqual([200, 50]);
	});

	it('leaves the database free for a save and indexes it with the next batch', async () => {
		const sync = await startSyncWithGeneratedEvents(450);
		sync.interceptNextBatch(() =>
			addTestEvent(sync.journal, {
				title: 'Time capsule',
				occurredAt: '2200-01-01T00:00:00',
			}),
		);
		expect(await sync.listTitles()).toContain('Time capsule');
		expect(sync.getBatchSizes()).toEqual([200, 201, 50]);
	});

	it('stops and empties the index when a passcode is set', async () => {
		const sync = await startSyncWithGeneratedEvents(450);
		sync.interceptNextBatch(() => setTestPasscode(sync.journal));
		expect(await sync.listTitles()).toEqual([]);
		expect(sync.getBatchSizes()).toEqual([200]);
	});
});

it.each([
	['the passcode is removed', removeTestPasscode],
	[
		'isSearchHidden is turned off',
		(journal: TestJournal) => setTestPasscode(journal, { isSearchHidden: false }),
	],
])('indexes nothing behind a passcode until %s', async (_description, revealEvents) => {
	const sync = await startSyncWithEvent();
	await setTestPasscode(sync.journal);
	expect(await sync.listTitles()).toEqual([]);
	const restartedSync = await restartSync(sync);
	await addTestEvent(restartedSync.journal, { title: 'Picnic' });
	await restartedSync.waitUntilIdle();
	expect(restartedSync.getBatchSizes()).toEqual([]);
	await revealEvents(restartedSync.journal);
	expect(await restartedSync.listTitles()).toEqual(['Beach day', 'Picnic']);
});
