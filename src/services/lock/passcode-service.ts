import { calculateRemainingCooldownMs } from '@/domain/lockout-policy';

import { emitPrivacyChange, type LockSession } from './lock-session';
import {
	createLockState,
	NO_FAILED_ATTEMPTS,
	readLockState,
	writeLockState,
	type LockState,
} from './lock-state';
import { hashPasscode, isMatchingPasscode } from './passcode-hash';
import type { PrivacyPolicy } from './privacy-policy';

/** The operations that require the current passcode. Only `verifyPasscode` provides them. */
export interface PasscodeAuthorization {
	readonly changePasscode: (newPasscode: string) => Promise<void>;
	readonly removePasscode: () => Promise<void>;
	/** Prompts once, and resolves to `false`, changing nothing, when the user is not recognized. */
	readonly enableBiometricUnlock: () => Promise<boolean>;
}

async function commitLockState(lock: LockSession, lockState: LockState | null): Promise<void> {
	await writeLockState(lock.platform.secretStore, lockState);
	lock.store.setState({ lockState });
}

function runWithLockState<Result>(
	lock: LockSession,
	operation: (lockState: LockState) => Promise<Result>,
): Promise<Result> {
	return lock.mutex.runExclusive(async () => {
		const lockState = await readLockState(lock.platform.secretStore);
		if (!lockState) throw new Error('lockState must exist, found none');
		return operation(lockState);
	});
}

function updateLockState(lock: LockSession, update: Partial<LockState>): Promise<void> {
	return runWithLockState(lock, (lockState) =>
		commitLockState(lock, { ...lockState, ...update }),
	);
}

/** Ignores an authentication that was suspended in the background until after a timeout. */
function markAuthenticated({ store }: LockSession, initialTimeoutCount: number): void {
	if (store.getState().backgroundTimeoutCount === initialTimeoutCount)
		store.setState({ isAuthenticated: true });
}

function promptBiometrics({ platform }: LockSession, cancelLabel: string): Promise<boolean> {
	return platform.authenticator.authenticateUser({
		promptText: 'Unlock Daymark',
		cancelLabel,
		isScreenLockAccepted: false,
	});
}

function createAuthorization(lock: LockSession): PasscodeAuthorization {
	return {
		async changePasscode(newPasscode) {
			const passcode = await hashPasscode(newPasscode, lock.platform.generateRandomBytes);
			await updateLockState(lock, { passcode });
		},
		async removePasscode() {
			await runWithLockState(lock, () => commitLockState(lock, null));
			emitPrivacyChange(lock);
		},
		async enableBiometricUnlock() {
			const isRecognized = await promptBiometrics(lock, 'Cancel');
			if (isRecognized) await updateLockState(lock, { isBiometricUnlockEnabled: true });
			return isRecognized;
		},
	};
}

/** Sets the first passcode and leaves the app unlocked. */
export function createPasscode(lock: LockSession, passcode: string): Promise<void> {
	const { secretStore, generateRandomBytes } = lock.platform;
	const { backgroundTimeoutCount } = lock.store.getState();
	return lock.mutex.runExclusive(async () => {
		if (await readLockState(secretStore))
			throw new Error('lockState must not exist, found one');
		const lockState = createLockState(await hashPasscode(passcode, generateRandomBytes));
		markAuthenticated(lock, backgroundTimeoutCount);
		await commitLockState(lock, lockState);
		emitPrivacyChange(lock);
	});
}

/** Unlocks the app. Resolves to `null` when `passcode` is wrong or a cooldown is running. */
export function verifyPasscode(
	lock: LockSession,
	passcode: string,
): Promise<PasscodeAuthorization | null> {
	const { secretStore, getUptimeMs } = lock.platform;
	const { backgroundTimeoutCount } = lock.store.getState();
	return runWithLockState(lock, async (lockState) => {
		if (calculateRemainingCooldownMs(lockState, getUptimeMs()) > 0) return null;
		const failedState = {
			...lockState,
			failedAttemptCount: lockState.failedAttemptCount + 1,
			lastFailureUptimeMs: getUptimeMs(),
		};
		// The attempt is stored as a failure first, so that killing the app cannot discard it.
		await writeLockState(secretStore, failedState);
		if (!(await isMatchingPasscode(passcode, lockState.passcode))) {
			lock.store.setState({ lockState: failedState });
			return null;
		}
		await commitLockState(lock, { ...lockState, ...NO_FAILED_ATTEMPTS });
		markAuthenticated(lock, backgroundTimeoutCount);
		return createAuthorization(lock);
	});
}

/** Does nothing while biometric unlock is off or a cooldown is running. */
export async function unlockWithBiometrics(lock: LockSession): Promise<void> {
	const { lockState, backgroundTimeoutCount } = lock.store.getState();
	if (!lockState?.isBiometricUnlockEnabled) return;
	if (calculateRemainingCooldownMs(lockState, lock.platform.getUptimeMs()) > 0) return;
	if (!(await promptBiometrics(lock, 'Use passcode'))) return;
	markAuthenticated(lock, backgroundTimeoutCount);
	await updateLockState(lock, NO_FAILED_ATTEMPTS);
}

export function disableBiometricUnlock(lock: LockSession): Promise<void> {
	return updateLockState(lock, { isBiometricUnlockEnabled: false });
}

export async function updatePrivacyPolicy(
	lock: LockSession,
	update: Partial<PrivacyPolicy>,
): Promise<void> {
	await updateLockState(lock, update);
	emitPrivacyChange(lock);
}
