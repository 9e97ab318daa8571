import { z } from 'zod';

import type { SecretStore } from '@/platform/secret-store';

const lockStateSchema = z.object({
	passcode: z.object({
		hashHex: z.hex(),
		saltHex: z.hex(),
		iterationCount: z.int().positive(),
		digitCount: z.int().positive(),
	}),
	isBiometricUnlockEnabled: z.boolean(),
	isSearchHidden: z.boolean(),
	areTitlesHidden: z.boolean(),
	failedAttemptCount: z.int().nonnegative(),
	lastFailureUptimeMs: z.number(),
});

export type LockState = Readonly<z.infer<typeof lockStateSchema>>;

export const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, lastFailureUptimeMs: 0 };

export function createLockState(passcode: LockState['passcode']): LockState {
	return {
		passcode,
		isBiometricUnlockEnabled: false,
		isSearchHidden: true,
		areTitlesHidden: true,
		...NO_FAILED_ATTEMPTS,
	};
}

/** Resolves to `null` without a passcode. Rejects when the store or its value is unreadable. */
export async function readLockState(secretStore: SecretStore): Promise<LockState | null> {
	const json = await secretStore.readSecret('lockState');
	return json === null ? null : lockStateSchema.parse(JSON.parse(json));
}

/** A `state` of `null` removes the passcode. */
export function writeLockState(secretStore: SecretStore, state: LockState | null): Promise<void> {
	return state
		? secretStore.writeSecret('lockState', JSON.stringify(state))
		: secretStore.deleteSecret('lockState');
}
