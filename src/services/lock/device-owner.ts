import type { LockPlatform } from '@/platform/lock-platform';

/** Asks for the phone's screen lock. Resolves to `true` without a prompt when it has none. */
export async function confirmDeviceOwner(
	{ authenticator }: Pick<LockPlatform, 'authenticator'>,
	promptText: string,
): Promise<boolean> {
	if (!(await authenticator.hasScreenLock())) return true;
	return authenticator.authenticateUser({
		promptText,
		cancelLabel: 'Cancel',
		isScreenLockAccepted: true,
	});
}
