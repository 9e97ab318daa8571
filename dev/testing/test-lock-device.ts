import { randomBytes } from 'node:crypto';

import { expect, onTestFinished, vi } from 'vitest';

import type { DevicePlatform } from '@/platform/device-platform';
import type { JournalHandle } from '@/services/journal';
import { createJournalSession } from '@/services/journal-session';
import {
	createLockSession,
	selectIsLocked,
	startLockSession,
	type LockSession,
} from '@/services/lock/lock-session';

import { createTestPlatform } from './test-journal';
import { createInMemoryLauncher } from '../launcher/in-memory-launcher';
import type { NodePlatform } from '../node/node-platform';
import {
	createFakeNotificationScheduler,
	type FakeNotificationScheduler,
} from '../reminders/fake-notification-scheduler';

// Without reconcilers, a test observes only what the lock itself changes on the device.
vi.mock('@/services/journal-tasks', () => ({ startJournalTasks: vi.fn() }));

type TestLockPlatform = {
	readonly notificationScheduler: FakeNotificationScheduler;
} & NodePlatform &
	ReturnType<typeof createInMemoryLauncher> &
	DevicePlatform;

interface TestLockDevice {
	readonly platform: TestLockPlatform;
	readonly hardware: { uptimeMs: number; isUserRecognized: boolean; hasScreenLock: boolean };
	/** Stops the running app, if any, and resolves once the new one has read its lock state. */
	readonly launchApp: () => Promise<LockSession>;
}

export function createTestLockDevice(): TestLockDevice {
	const nodePlatform = createTestPlatform();
	const hardware = { uptimeMs: 3_600_000, isUserRecognized: true, hasScreenLock: true };
	const capabilities: Partial<TestLockPlatform> = {
		...nodePlatform,
		...createInMemoryLauncher(),
		notificationScheduler: createFakeNotificationScheduler(nodePlatform.clock),
		watchTransport: { sendPayload: vi.fn(async () => undefined) },
		authenticator: {
			getBiometricSupport: async () => ({ availability: 'available', method: 'faceId' }),
			hasScreenLock: async () => hardware.hasScreenLock,
			authenticateUser: vi.fn(async () => hardware.isUserRecognized),
		},
		getUptimeMs: () => hardware.uptimeMs,
		generateRandomBytes: randomBytes,
		clearCacheDirectory: vi.fn(async () => undefined),
	};
	const platform = capabilities as TestLockPlatform;
	let stopApp: (() => Promise<void>) | undefined;
	onTestFinished(() => stopApp?.());

	async function launchApp(): Promise<LockSession> {
		await stopApp?.();
		const lock = createLockSession(platform, createJournalSession(platform));
		const stopLockSession = startLockSession(lock);
		stopApp = async () => {
			stopLockSession();
			const journalState = lock.journalSession.store.getState();
			if (journalState.status === 'open') await journalState.journal.close();
		};
		await expect
			.poll(() => lock.store.getState().status, { interval: 5, timeout: 30_000 })
			.not.toBe('loading');
		return lock;
	}

	return { platform, hardware, launchApp };
}

export function isAppLocked(lock: LockSession): boolean {
	return selectIsLocked(lock.store.getState());
}

export function getOpenJournal({ journalSession }: LockSession): JournalHandle {
	const state = journalSession.store.getState();
	if (state.status !== 'open') throw new Error(`status must be open, received ${state.status}`);
	return state.journal;
}
