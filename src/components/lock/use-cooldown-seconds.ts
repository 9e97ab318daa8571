import { useSyncExternalStore } from 'react';

import { calculateRemainingCooldownMs } from '@/domain/lockout-policy';
import { usePlatform } from '@/providers/platform-provider';
import type { LockState } from '@/services/lock/lock-state';

const POLL_INTERVAL_MS = 200;

function subscribeToInterval(listener: () => void): () => void {
	const interval = setInterval(listener, POLL_INTERVAL_MS);
	return () => clearInterval(interval);
}

/** The remaining cooldown, rounded up; 0 when an attempt is allowed. */
export function useCooldownSeconds(lockState: LockState): number {
	const { getUptimeMs } = usePlatform();
	return useSyncExternalStore(subscribeToInterval, () =>
		Math.ceil(calculateRemainingCooldownMs(lockState, getUptimeMs()) / 1000),
	);
}
