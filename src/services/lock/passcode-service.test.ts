import { describe, expect, it, vi } from 'vitest';

import { createTestLockDevice, getOpenJournal, isAppLocked } from '@dev/testing/test-lock-device';

import type { LockSession } from './lock-session';
import { readLockState } from './lock-state';
import {
	createPasscode,
	unlockWithBiometrics,
	updatePrivacyPolicy,
	verifyPasscode,
} from './passcode-service';
import { readPrivacyPolicy } from './privacy-policy';

async function createLockedDevice({ hasBiometricUnlock = false } = {}) {
	const device = createTestLockDevice();
	const lock = await device.launchApp();
	await createPasscode(lock, '1234');
	if (hasBiometricUnlock) await (await verifyPasscode(lock, '1234'))?.enableBiometricUnlock();
	return { ...device, lock: await device.launchApp() };
}

async function failAttempts(lock: LockSession, attemptCount: number) {
	await Promise.all(Array.from({ length: attemptCount }, () => verifyPasscode(lock, '1111')));
}

async function isAccepted(lock: LockSession, passcode = '1234') {
	return (await verifyPasscode(lock, passcode)) !== null;
}

describe('verifyPasscode', () => {
	it('unlocks on the fifth attempt and resets the failure count', async () => {
		const { lock } = await createLockedDevice();
		await failAttempts(lock, 4);
		expect(isAppLocked(lock)).toBe(true);
		await verifyPasscode(lock, '1234');
		expect(isAppLocked(lock)).toBe(false);
		await failAttempts(lock, 4);
		expect(await isAccepted(lock)).toBe(true);
	});

	it('neither evaluates nor counts an attempt during the cooldown, which doubles', async () => {
		const { hardware, lock } = await createLockedDevice();
		await failAttempts(lock, 20);
		hardware.uptimeMs += 29_999;
		expect(await isAccepted(lock)).toBe(false);
		hardware.uptimeMs += 1;
		await failAttempts(lock, 1);
		hardware.uptimeMs += 59_999;
		expect(await isAccepted(lock)).toBe(false);
		hardware.uptimeMs += 1;
		expect(await isAccepted(lock)).toBe(true);
	});

	it.each(['1999-01-01T00:00Z', '2099-01-01T00:00Z'])(
		'keeps the cooldown across a restart with the clock at %s',
		async (instant) => {
			const { platform, hardware, lock, launchApp } = await createLockedDevice();
			await failAttempts(lock, 5);
			platform.clock.setInstant(instant);
			expect(await isAccepted(await launchApp())).toBe(false);
			hardware.uptimeMs += 30_000;
			expect(await isAccepted(await launchApp())).toBe(true);
		},
	);

	it('restarts the cooldown once after a reboot', async () => {
		const { hardware, lock, launchApp } = await createLockedDevice();
		hardware.uptimeMs = 25_000;
		await failAttempts(lock, 5);
		hardware.uptimeMs = 20_000;
		expect(await isAccepted(await launchApp())).toBe(false);
		hardware.uptimeMs = 30_000;
		expect(await isAccepted(await launchApp())).toBe(true);
	});

	it.each(['1234', '1111'])('rejects %s when the attempt cannot be stored', async (passcode) => {
		const { platform, lock } = await createLockedDevice();
		vi.spyOn(platform.secretStore, 'writeSecret').mockRejectedValue(new Error('ENOSPC'));
		await expect(verifyPasscode(lock, passcode)).rejects.toThrow('ENOSPC');
		expect(isAppLocked(lock)).toBe(true);
	});
});

describe('passcode changes', () => {
	it('refuses to create a passcode over an existing one', async () => {
		const { lock } = await createLockedDevice();
		await expect(createPasscode(lock, '9999')).rejects.toThrow('lockState must not exist');
		expect(isAppLocked(lock)).toBe(true);
	});

	it('stores only a hash of the new passcode and keeps the other settings', async () => {
		const { platform, lock } = await createLockedDevice({ hasBiometricUnlock: true });
		await (await verifyPasscode(lock, '1234'))?.changePasscode('987654');
		expect(JSON.parse((await platform.secretStore.readSecret('lockState')) ?? '')).toEqual({
			passcode: {
				hashHex: expect.stringMatching(/^[\da-f]{64}$/),
				saltHex: expect.stringMatching(/^[\da-f]{32}$/),
				iterationCount: 2000,
				digitCount: 6,
			},
			isBiometricUnlockEnabled: true,
			isSearchHidden: true,
			areTitlesHidden: true,
			failedAttemptCount: 0,
			lastFailureUptimeMs: 0,
		});
		expect(await isAccepted(lock, '1234')).toBe(false);
		expect(await isAccepted(lock, '987654')).toBe(true);
	});

	it('disables biometric unlock when the passcode is removed', async () => {
		const { platform, lock } = await createLockedDevice({ hasBiometricUnlock: true });
		await (await verifyPasscode(lock, '1234'))?.removePasscode();
		await createPasscode(lock, '5678');
		expect((await readLockState(platform.secretStore))?.isBiometricUnlockEnabled).toBe(false);
	});

	it('emits privacy after each change to the policy', async () => {
		const { platform, launchApp } = createTestLockDevice();
		const lock = await launchApp();
		const policies: Promise<unknown>[] = [];
		getOpenJournal(lock).changes.subscribe(({ type }) => {
			if (type === 'privacy') policies.push(readPrivacyPolicy(platform.secretStore));
		});
		await createPasscode(lock, '1234');
		await updatePrivacyPolicy(lock, { isSearchHidden: false });
		await (await verifyPasscode(lock, '1234'))?.removePasscode();
		expect(await Promise.all(policies)).toEqual([
			{ isSearchHidden: true, areTitlesHidden: true },
			{ isSearchHidden: false, areTitlesHidden: true },
			{ isSearchHidden: false, areTitlesHidden: false },
		]);
	});
});

describe('unlockWithBiometrics', () => {
	it.each([
		{ hasBiometricUnlock: true, isUserRecognized: true, failureCount: 4, expected: false },
		{ hasBiometricUnlock: true, isUserRecognized: true, failureCount: 5, expected: true },
		{ hasBiometricUnlock: true, isUserRecognized: false, failureCount: 0, expected: true },
		{ hasBiometricUnlock: false, isUserRecognized: true, failureCount: 0, expected: true },
	])(
		'sets isLocked for %j',
		async ({ hasBiometricUnlock, isUserRecognized, failureCount, expected }) => {
			const { hardware, lock } = await createLockedDevice({ hasBiometricUnlock });
			hardware.isUserRecognized = isUserRecognized;
			await failAttempts(lock, failureCount);
			await unlockWithBiometrics(lock);
			expect(isAppLocked(lock)).toBe(expected);
		},
	);
});
