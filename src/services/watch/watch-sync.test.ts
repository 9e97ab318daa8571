import { expect, it, vi } from 'vitest';

import { addCalendarDays } from '@/domain/calendar-date';
import { addTestEvent, createTestReminder, openTestJournal } from '@dev/testing/test-journal';
import { removeTestPasscode, setTestPasscode } from '@dev/testing/test-passcode';
import { listWatchSections } from '@dev/watch/watch-sections';

import { softDeleteEvent } from '../events/event-service';
import expectedPayload from './fixtures/watch-payload.json';
import { clearWatchPayload, startWatchSync } from './watch-sync';

const EMPTY_PAYLOAD = { version: 1, counters: [], starred: [] };

async function startTestSync() {
	const journal = await openTestJournal();
	const sendPayload = vi.fn(async (_json: string) => undefined);
	const platform = { watchTransport: { sendPayload } };
	const reconciler = startWatchSync(journal, platform);
	async function getSentJson() {
		await reconciler.waitUntilIdle();
		return sendPayload.mock.lastCall?.[0] ?? '';
	}
	const getSentPayload = async () => JSON.parse(await getSentJson());
	return { journal, platform, sendPayload, getSentJson, getSentPayload };
}

function getDateTimeAtOffset(dayOffset: number) {
	return `${addCalendarDays('2027-01-07', dayOffset)}T10:00:00`;
}

it('encodes the documented fixture', async () => {
	const { journal, getSentJson } = await startTestSync();
	for (const values of [
		{
			title: 'Our wedding',
			occurredAt: '2026-12-26T23:30:00',
			starred: true,
			notes: 'Private',
		},
		{ title: 'Flight to 京都', occurredAt: '2027-02-16T00:00:00', starred: true },
		{ title: 'First snow', occurredAt: '2027-01-07T06:00:00', placeName: 'Home' },
		{ title: 'Counter off', occurredAt: '2027-01-08T06:00:00', showCounter: false },
		{
			title: 'Mom’s "leap" birthday',
			occurredAt: '1956-02-29T12:00:00',
			reminders: [createTestReminder()],
		},
	])
		await addTestEvent(journal, values);

	expect(await getSentJson()).toBe(JSON.stringify(expectedPayload));
});

it('sends the 50 most recent starred events', async () => {
	const { journal, getSentPayload } = await startTestSync();
	for (let dayOffset = -52; dayOffset < 0; dayOffset++)
		await addTestEvent(journal, { occurredAt: getDateTimeAtOffset(dayOffset), starred: true });

	const { starred } = await getSentPayload();
	expect(starred).toHaveLength(50);
	expect([starred[0].date, starred[49].date]).toEqual(['2027-01-06', '2026-11-18']);
});

it('sends enough for the watch to select the next five counters on later days', async () => {
	const { journal, getSentJson } = await startTestSync();
	await addTestEvent(journal, {
		occurredAt: '1990-01-07T10:00:00',
		reminders: [createTestReminder()],
	});
	for (let dayOffset = 1; dayOffset <= 6; dayOffset++)
		await addTestEvent(journal, { occurredAt: getDateTimeAtOffset(dayOffset) });
	const json = await getSentJson();
	const listDates = (today: string) =>
		listWatchSections(json, today)[0]
			?.rows.map(({ date }) => date)
			.join(' ');

	expect(listDates('2027-01-07')).toBe('2027-01-07 2027-01-08 2027-01-09 2027-01-10 2027-01-11');
	expect(listDates('2027-01-08')).toBe('2027-01-08 2027-01-09 2027-01-10 2027-01-11 2027-01-12');
	expect(listDates('2027-01-13')).toBe('2027-01-13 2028-01-07');
});

it('omits a soft-deleted event', async () => {
	const { journal, getSentPayload } = await startTestSync();
	const eventId = await addTestEvent(journal, { starred: true });
	expect((await getSentPayload()).starred).toHaveLength(1);

	await softDeleteEvent(journal, eventId);

	expect(await getSentPayload()).toEqual(EMPTY_PAYLOAD);
});

it('hides titles while the privacy policy requires it', async () => {
	const { journal, getSentPayload } = await startTestSync();
	await addTestEvent(journal, { title: 'Secret', starred: true });
	async function getSentTitles() {
		const { counters, starred } = await getSentPayload();
		return [counters[0].title, starred[0].title];
	}

	await setTestPasscode(journal);
	expect(await getSentTitles()).toEqual(['Memory', 'Memory']);
	await setTestPasscode(journal, { areTitlesHidden: false });
	expect(await getSentTitles()).toEqual(['Secret', 'Secret']);
	await setTestPasscode(journal);
	await removeTestPasscode(journal);
	expect(await getSentTitles()).toEqual(['Secret', 'Secret']);
});

it('stays under 100 KB with the longest titles, truncating between grapheme clusters', async () => {
	const { journal, getSentJson } = await startTestSync();
	const familyEmoji = '👨‍👩‍👧‍👦';
	for (let eventIndex = 0; eventIndex < 55; eventIndex++)
		await addTestEvent(journal, { title: familyEmoji.repeat(120), starred: true });

	const json = await getSentJson();
	expect(Buffer.byteLength(json)).toBeLessThan(100_000);
	expect(JSON.parse(json).starred[0].title).toBe(`${familyEmoji.repeat(10)}…`);
});

it('resends on foreground after a failure', async () => {
	const { journal, sendPayload, getSentJson } = await startTestSync();
	await getSentJson();
	const transportError = new Error('putDataItem failed');
	sendPayload.mockRejectedValueOnce(transportError);
	await addTestEvent(journal, { title: 'Retried' });
	await getSentJson();
	sendPayload.mockClear();

	journal.platform.lifecycle.setState('background');
	journal.platform.lifecycle.setState('active');

	expect(await getSentJson()).toContain('Retried');
	expect(journal.platform.reportedErrors).toEqual([transportError]);
});

it('clears the payload after the journal is closed', async () => {
	const { journal, platform, getSentPayload } = await startTestSync();
	await addTestEvent(journal, { starred: true });
	expect((await getSentPayload()).starred).toHaveLength(1);
	await journal.close();

	await clearWatchPayload(platform);

	expect(await getSentPayload()).toEqual(EMPTY_PAYLOAD);
});
