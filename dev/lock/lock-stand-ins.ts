import type { LockPlatform } from '@/platform/lock-platform';

import { clockStore } from '../browser/browser-clock';
import { createPersistedStore } from '../browser/persisted-store';

export const BIOMETRIC_MODES = ['absent', 'unenrolled', 'succeed', 'fail'] as const;
export const SCREEN_LOCK_MODES = ['absent', 'succeed', 'fail'] as const;

export const lockDeviceStore = createPersistedStore('lock', {
	biometrics: 'succeed' as (typeof BIOMETRIC_MODES)[number],
	screenLock: 'succeed' as (typeof SCREEN_LOCK_MODES)[number],
});

export const lockStandIns: LockPlatform = {
	authenticator: {
		async getBiometricSupport() {
			const { biometrics } = lockDeviceStore.getState();
			const isEnrolled = biometrics === 'succeed' || biometrics === 'fail';
			return { availability: isEnrolled ? 'available' : biometrics, method: 'unspecified' };
		},
		hasScreenLock: async () => lockDeviceStore.getState().screenLock !== 'absent',
		async authenticateUser({ isScreenLockAccepted }) {
			const { biometrics, screenLock } = lockDeviceStore.getState();
			return (isScreenLockAccepted ? screenLock : biometrics) === 'succeed';
		},
	},
	screenCaptureBlocker: { setEnabled: async () => undefined },
	getUptimeMs: () => performance.timeOrigin + performance.now() + clockStore.getState().skippedMs,
	generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
