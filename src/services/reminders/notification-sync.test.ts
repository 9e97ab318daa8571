import { expect, it, vi } from 'vitest';

import { reminders } from '@/db/schema';
import { createFakeNotificationScheduler } from '@dev/reminders/fake-notification-scheduler';
import { addTestEvent, createTestReminder, openTestJournal } from '@dev/testing/test-journal';
import { removeTestPasscode, setTestPasscode } from '@dev/testing/test-passcode';

import { startNotificationSync } from './notification-sync';
import { softDeleteEvent, updateEvent } from '../events/event-service';

function startSync(journal) {
	const scheduler = createFakeNotificationScheduler(journal.platform.clock);
	const reconciler = startNotificationSync(journal, scheduler);
	async function listPending() {
		await reconciler.waitUntilIdle();
		expect(journal.platform.reportedErrors).toEqual([]);
		return scheduler.store.getState().pending;
	}
	const listFireTimes = async () =>
		(await listPending()).map(({ fireAtMs }) => new Date(fireAtMs).toISOString().slice(0, 16));
	return { scheduler, listPending, listFireTimes };
}

async function setUpReminder(kind = 'once') {
	const journal = await openTestJournal();
	const eventId = await addTestEvent(journal, {
		title: 'Concert',
		occurredAt: '2027-01-09T20:00:00',
		reminders: [createTestReminder({ kind, offsetDays: 1 })],
	});
	const sync = startSync(journal);
	await sync.listPending();
	return { journal, eventId, clock: journal.platform.clock, ...sync };
}

it('keeps the earliest 60 of 500 yearly reminders and changes only what differs', async () => {
	const journal = await openTestJournal();
	const expectedTimes = [];
	for (let eventIndex = 0; eventIndex < 100; eventIndex++) {
		const [month, day] = [eventIndex % 12, 1 + (eventIndex % 28)];
		const offsets = [0, 3, 10, 17, 30];
		await addTestEvent(journal, {
			occurredAt: new Date(Date.UTC(1990, month, day)).toISOString().slice(0, 19),
			reminders: offsets.map((offsetDays) => createTestReminder({ offsetDays })),
		});
		expectedTimes.push(
			...offsets.map((offsetDays) =>
				new Date(Date.UTC(2027, month, day - offsetDays, 9)).toISOString().slice(0, 16),
			),
		);
	}
	const { scheduler, listPending, listFireTimes } = startSync(journal);
	expect(await listFireTimes()).toEqual(
		expectedTimes
			.filter((time) => time > '2027-01-07T12')
			.sort()
			.slice(0, 60),
	);

	const [{ eventId }] = await listPending();
	const [schedule, cancel] = [vi.spyOn(scheduler, 'schedule'), vi.spyOn(scheduler, 'cancel')];
	await updateEvent(journal, eventId, { title: 'Renamed' });
	const pending = await listPending();
	const renamedCount = pending.filter((notification) => notification.eventId === eventId).length;
	expect(new Set(pending.map(({ id }) => id)).size).toBe(60);
	expect([schedule.mock.calls.length, cancel.mock.calls.length]).toEqual([
		renamedCount,
		renamedCount,
	]);
});

it('follows an edit, a time zone change and a deletion', async () => {
	const { journal, eventId, clock, listPending, listFireTimes } = await setUpReminder();
	const readStoredId = async () =>
		(await journal.database.runQuery((executor) => executor.select().from(reminders)))[0]
			.notificationId;
	expect(await listFireTimes()).toEqual(['2027-01-08T09:00']);
	await updateEvent(journal, eventId, { occurredAt: '2027-03-01T20:00:00' });
	expect(await listFireTimes()).toEqual(['2027-02-28T09:00']);
	clock.setTimeZone('Asia/Tokyo');
	expect(await listFireTimes()).toEqual(['2027-02-28T00:00']);
	expect(await listPending()).toMatchObject([{ id: await readStoredId() }]);
	await softDeleteEvent(journal, eventId);
	expect(await listPending()).toEqual([]);
	expect(await readStoredId()).toBeNull();
});

it('plans again only after a save that involves a reminder', async () => {
	const { journal, scheduler, listPending } = await setUpReminder();
	const listPendingSpy = vi.spyOn(scheduler, 'listPending');
	const eventId = await addTestEvent(journal, { occurredAt: '2027-05-01T12:00:00' });
	await listPending();
	expect(listPendingSpy).not.toHaveBeenCalled();
	await updateEvent(journal, eventId, { reminders: [createTestReminder({ kind: 'once' })] });
	expect(await listPending()).toHaveLength(2);
});

it('schedules further years ahead and replenishes them after firing', async () => {
	const { clock, scheduler, listPending, listFireTimes } = await setUpReminder('yearly');
	expect((await listFireTimes()).slice(0, 3)).toEqual([
		'2027-01-08T09:00',
		'2028-01-08T09:00',
		'2029-01-08T09:00',
	]);
	clock.setInstant('2032-06-01T00:00:00Z');
	scheduler.deliverDueNotifications();
	expect(scheduler.store.getState().delivered).toHaveLength(6);
	expect(await listFireTimes()).toContain('2037-01-08T09:00');
	expect((await listPending())[0].body).toBe('Tomorrow · 6 years');
});

it('keeps a delayed notification pending, and does not repeat a delivered one', async () => {
	const { clock, scheduler, listPending } = await setUpReminder();
	clock.setInstant('2027-01-08T09:20:00Z');
	expect(await listPending()).toHaveLength(1);
	scheduler.deliverDueNotifications();
	expect(await listPending()).toEqual([]);
});

it('cancels the notifications of a replaced journal at launch', async () => {
	const { journal, scheduler } = await setUpReminder();
	await journal.close();
	await startNotificationSync(await openTestJournal(), scheduler).waitUntilIdle();
	expect(await scheduler.listPending()).toEqual([]);
});

it('hides titles and removes delivered notifications while a passcode is set', async () => {
	const { journal, clock, scheduler, listPending } = await setUpReminder('yearly');
	clock.setInstant('2027-02-01T00:00:00Z');
	scheduler.deliverDueNotifications();
	await setTestPasscode(journal);
	expect((await listPending())[0].title).toBe('Daymark');
	expect(JSON.stringify(scheduler.store.getState())).not.toContain('Concert');
	await removeTestPasscode(journal);
	expect((await listPending())[0].title).toBe('Concert');
});
