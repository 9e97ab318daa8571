import { describe, expect, it, vi } from 'vitest';

import { events } from '@/db/schema';
import { addTestEvent, createTestReminder, writeTestPhoto } from '@dev/testing/test-journal';
import { createTestLockDevice, getOpenJournal, isAppLocked } from '@dev/testing/test-lock-device';

import { eraseJournal, type LockSession } from './lock-session';
import { createPasscode } from './passcode-service';
import { startNotificationSync } from '../reminders/notification-sync';
import { startSystemSearchSync } from '../system-search/system-search-sync';

const INJECTED_ERROR = new Error('Injected failure');

function listEventTitles(lock: LockSession) {
	return getOpenJournal(lock).database.runQuery((executor) =>
		executor.select({ title: events.title }).from(events),
	);
}

async function createPopulatedDevice() {
	const { platform, launchApp } = createTestLockDevice();
	const { fileStore, secretStore, notificationScheduler } = platform;
	const journal = getOpenJournal(await launchApp());
	await addTestEvent(journal, {
		title: 'Our wedding',
		starred: true,
		photos: [await writeTestPhoto(journal)],
		reminders: [createTestReminder()],
	});
	for (const path of ['temporary/export.pdf', 'recovered/daymark.db'])
		await fileStore.writeFile(path, new Uint8Array(1));
	await secretStore.writeSecret('installationId', 'previous-installation');
	await startSystemSearchSync(journal, platform).waitUntilIdle();
	await startNotificationSync(journal, notificationScheduler).waitUntilIdle();
	notificationScheduler.store.setState(({ pending }) => ({ delivered: pending.slice(0, 1) }));
	expect(notificationScheduler.store.getState().delivered).toHaveLength(1);
	await createPasscode(await launchApp(), '1234');
	expect(platform.listIndexedItems()).toHaveLength(1);

	async function expectErased(lock: LockSession) {
		await lock.mutex.waitForUnlock();
		expect(isAppLocked(lock)).toBe(false);
		expect(await listEventTitles(lock)).toEqual([]);
		expect(await fileStore.listDirectory('')).toEqual(['daymark.db']);
		expect(await secretStore.readSecret('lockState')).toBeNull();
		expect(await secretStore.readSecret('installationId')).toBeNull();
		expect(notificationScheduler.store.getState()).toEqual({ pending: [], delivered: [] });
		expect(platform.listIndexedItems()).toEqual([]);
		expect(platform.listQuickActions()).toHaveLength(3);
		expect(platform.watchTransport.sendPayload).toHaveBeenLastCalledWith(
			expect.not.stringContaining('Our wedding'),
		);
		expect(platform.clearCacheDirectory).toHaveBeenCalled();
	}
	return { platform, launchApp, expectErased, lock: await launchApp() };
}

describe('eraseJournal', () => {
	it('deletes all local data and opens an empty, unlocked journal', async () => {
		const { lock, expectErased } = await createPopulatedDevice();
		await eraseJournal(lock);
		await expectErased(lock);
	});

	it('keeps events that are created after it', async () => {
		const { lock, launchApp } = await createPopulatedDevice();
		await eraseJournal(lock);
		await addTestEvent(getOpenJournal(lock), { title: 'First snow' });
		expect(await listEventTitles(await launchApp())).toEqual([{ title: 'First snow' }]);
	});

	it.each([
		['notificationScheduler', 'cancelAll', true],
		['notificationScheduler', 'dismissDelivered', true],
		['sqlDriver', 'deleteDatabase', true],
		['fileStore', 'deleteDirectory', true],
		['secretStore', 'deleteSecret', true],
		['fileStore', 'deleteFile', false],
	] as const)(
		'finishes at the next launch after %s.%s fails',
		async (name, method, hasPasscode) => {
			const { platform, lock, launchApp, expectErased } = await createPopulatedDevice();
			const capability = platform[name] as unknown as Record<
				typeof method,
				() => Promise<void>
			>;
			vi.spyOn(capability, method).mockRejectedValueOnce(INJECTED_ERROR);
			await eraseJournal(lock);
			expect(lock.journalSession.store.getState()).toMatchObject({
				status: 'failed',
				error: { code: 'eraseIncomplete' },
			});
			expect((await platform.secretStore.readSecret('lockState')) !== null).toBe(hasPasscode);
			await expectErased(await launchApp());
		},
	);

	it('completes when the watch is unreachable', async () => {
		const { platform, lock, expectErased } = await createPopulatedDevice();
		vi.mocked(platform.watchTransport.sendPayload).mockRejectedValue(INJECTED_ERROR);
		await eraseJournal(lock);
		await expectErased(lock);
		expect(platform.reportedErrors).toEqual([INJECTED_ERROR]);
	});

	it('changes nothing when the marker cannot be written', async () => {
		const { platform, lock } = await createPopulatedDevice();
		vi.spyOn(platform.fileStore, 'writeFile').mockRejectedValue(INJECTED_ERROR);
		await expect(eraseJournal(lock)).rejects.toBe(INJECTED_ERROR);
		expect(isAppLocked(lock)).toBe(true);
		expect(await listEventTitles(lock)).toEqual([{ title: 'Our wedding' }]);
	});
});
