import { expect, it, vi } from 'vitest';

import { createInMemoryLauncher } from '@dev/launcher/in-memory-launcher';
import { addTestEvent, openTestJournal } from '@dev/testing/test-journal';
import { removeTestPasscode, setTestPasscode } from '@dev/testing/test-passcode';

import { clearSystemSearchIndex, startSystemSearchSync } from './system-search-sync';
import { softDeleteEvent, updateEvent } from '../events/event-service';

const FIXED_TITLES = ['New memory', 'Search', "Today's counters"];

/** The journal has one event, "Today", on the current date, 2027-01-07. */
async function startSync(maxShortcutCount: number | null, hasSearchIndex = false) {
	const journal = await openTestJournal();
	const eventId = await addTestEvent(journal, { title: 'Today' });
	const launcher = createInMemoryLauncher(maxShortcutCount);
	const { waitUntilIdle } = startSystemSearchSync(
		journal,
		hasSearchIndex ? launcher : { ...launcher, systemSearchIndex: null },
	);
	await waitUntilIdle();
	async function listTitles() {
		await waitUntilIdle();
		return launcher.listQuickActions().map(({ title }) => title);
	}
	return { journal, eventId, launcher, listTitles };
}

it('publishes only the three quick actions where the menu lists no events', async () => {
	const { listTitles } = await startSync(null);
	expect(await listTitles()).toEqual(FIXED_TITLES);
});

it('alternates nearest and starred events up to maxShortcutCount', async () => {
	const { journal, listTitles } = await startSync(8);
	for (const [title, date, starred] of [
		['Next year', '2028-01-07', false],
		['In two days', '2027-01-09', false],
		['Yesterday', '2027-01-06', true],
		['Two days ago', '2027-01-05', false],
		['Wedding', '2015-05-01', true],
	] as const)
		await addTestEvent(journal, { title, occurredAt: `${date}T10:00:00`, starred });
	expect(await listTitles()).toEqual([
		...FIXED_TITLES,
		'Today',
		'Yesterday',
		'Wedding',
		'In two days',
		'Two days ago',
	]);
});

it('follows a rename, a change of date and a deletion', async () => {
	const { journal, eventId, listTitles } = await startSync(4);
	const tripId = await addTestEvent(journal, {
		title: 'Trip',
		occurredAt: '2027-03-01T10:00:00',
	});
	await updateEvent(journal, eventId, { title: 'Picnic' });
	expect(await listTitles()).toEqual([...FIXED_TITLES, 'Picnic']);
	journal.platform.clock.setInstant('2027-02-20T12:00:00Z');
	expect(await listTitles()).toEqual([...FIXED_TITLES, 'Trip']);
	await softDeleteEvent(journal, tripId);
	expect(await listTitles()).toEqual([...FIXED_TITLES, 'Picnic']);
});

it('does not republish an unchanged menu', async () => {
	const { journal, eventId, launcher, listTitles } = await startSync(5);
	const replaceActions = vi.spyOn(launcher.quickActionRegistry, 'replaceActions');
	await updateEvent(journal, eventId, { notes: 'Sunny' });
	await listTitles();
	expect(replaceActions).not.toHaveBeenCalled();
});

it('removes the event shortcuts while a passcode is set', async () => {
	const { journal, listTitles } = await startSync(5);
	await setTestPasscode(journal);
	expect(await listTitles()).toEqual(FIXED_TITLES);
	await removeTestPasscode(journal);
	expect(await listTitles()).toEqual([...FIXED_TITLES, 'Today']);
});

it('repeats on foreground a call that the system ignored in the background', async () => {
	const { journal, launcher, listTitles } = await startSync(5);
	journal.platform.lifecycle.setState('background');
	vi.spyOn(launcher.quickActionRegistry, 'replaceActions').mockResolvedValueOnce();
	await setTestPasscode(journal);
	expect(await listTitles()).toEqual([...FIXED_TITLES, 'Today']);
	journal.platform.lifecycle.setState('active');
	expect(await listTitles()).toEqual(FIXED_TITLES);
});

it('clears the index and the event shortcuts without an open journal', async () => {
	const { journal, launcher, listTitles } = await startSync(5, true);
	expect(launcher.listIndexedItems()).toHaveLength(1);
	await journal.close();
	await clearSystemSearchIndex(launcher);
	expect(launcher.listIndexedItems()).toEqual([]);
	expect(await listTitles()).toEqual(FIXED_TITLES);
});
