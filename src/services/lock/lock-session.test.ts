import { describe, expect, it, vi } from 'vitest';

import { createTestLockDevice, getOpenJournal, isAppLocked } from '@dev/testing/test-lock-device';

import { refreshLockSession } from './lock-session';
import { createPasscode, verifyPasscode } from './passcode-service';

async function createUnlockedDevice() {
	const device = createTestLockDevice();
	const lock = await device.launchApp();
	await createPasscode(lock, '1234');
	function suspendApp(state: 'background' | 'inactive', durationMs: number) {
		device.platform.lifecycle.setState(state);
		device.hardware.uptimeMs += durationMs;
	}
	const resumeApp = () => device.platform.lifecycle.setState('active');
	return { ...device, lock, suspendApp, resumeApp };
}

describe('launch', () => {
	it('is locked only with a passcode', async () => {
		const { launchApp } = createTestLockDevice();
		const lock = await launchApp();
		expect(isAppLocked(lock)).toBe(false);
		await createPasscode(lock, '1234');
		expect(isAppLocked(lock)).toBe(false);
		expect(isAppLocked(await launchApp())).toBe(true);
	});

	it('is unlocked after a reinstallation that kept the keychain', async () => {
		const { platform, launchApp } = await createUnlockedDevice();
		await platform.sqlDriver.deleteDatabase();
		expect(isAppLocked(await launchApp())).toBe(false);
	});

	it('stays locked while the secret store is unreadable, and emits privacy on recovery', async () => {
		const { platform, launchApp } = createTestLockDevice();
		const readSecret = vi
			.spyOn(platform.secretStore, 'readSecret')
			.mockRejectedValue(new Error('Injected failure'));
		const lock = await launchApp();
		expect(lock.store.getState().status).toBe('unreadable');
		expect(isAppLocked(lock)).toBe(true);

		const listener = vi.fn();
		getOpenJournal(lock).changes.subscribe(listener);
		readSecret.mockRestore();
		await refreshLockSession(lock);
		expect(isAppLocked(lock)).toBe(false);
		expect(listener.mock.calls).toEqual([[{ type: 'privacy' }]]);
	});
});

describe('background timeout', () => {
	it.each([
		['background', 59_999, false],
		['background', 60_000, true],
		['inactive', 600_000, false],
	] as const)('%s for %i ms results in isLocked %s', async (state, durationMs, expected) => {
		const { lock, suspendApp, resumeApp } = await createUnlockedDevice();
		suspendApp(state, durationMs);
		resumeApp();
		expect(isAppLocked(lock)).toBe(expected);
	});

	it('restarts only when the app becomes active', async () => {
		const { lock, suspendApp, resumeApp } = await createUnlockedDevice();
		for (const durationMs of [40_000, 40_000]) {
			suspendApp('background', durationMs);
			resumeApp();
		}
		expect(isAppLocked(lock)).toBe(false);
		for (const state of ['background', 'inactive', 'background'] as const)
			suspendApp(state, 20_000);
		resumeApp();
		expect(isAppLocked(lock)).toBe(true);
	});

	it('ignores the wall clock', async () => {
		const { platform, lock, suspendApp, resumeApp } = await createUnlockedDevice();
		suspendApp('background', 120_000);
		platform.clock.advanceTime(-120_000);
		resumeApp();
		expect(isAppLocked(lock)).toBe(true);
	});

	it('is not undone by a verification that started before it', async () => {
		const { lock, suspendApp, resumeApp } = await createUnlockedDevice();
		const verification = verifyPasscode(lock, '1234');
		suspendApp('background', 60_000);
		resumeApp();
		await verification;
		expect(isAppLocked(lock)).toBe(true);
	});
});

describe('reopening the journal', () => {
	it('never locks an unlocked app', async () => {
		const { lock } = await createUnlockedDevice();
		const observedValues = new Set<boolean>();
		lock.store.subscribe(() => observedValues.add(isAppLocked(lock)));
		await lock.journalSession.reopen();
		await lock.mutex.waitForUnlock();
		expect([...observedValues]).toEqual([false]);
	});

	it('does not unlock a locked app', async () => {
		const lock = await (await createUnlockedDevice()).launchApp();
		await lock.journalSession.reopen();
		await lock.mutex.waitForUnlock();
		expect(isAppLocked(lock)).toBe(true);
	});
});
