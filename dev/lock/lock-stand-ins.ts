import { createStore } from 'zustand/vanilla';

import type { LockPlatform } from '@/platform/lock-platform';

import { lockDeviceStore } from './lock-device-store';
import { showSimulatedPrompt } from './simulated-prompt';
import { clockStore } from '../browser/browser-clock';

/** What the app has asked of the system since its launch. */
export const lockRequestStore = createStore(() => ({ isPreviewHidden: false, promptCount: 0 }));

export const lockStandIns: LockPlatform = {
	authenticator: {
		async getBiometricSupport() {
			const { biometrics } = lockDeviceStore.getState();
			const isEnrolled = biometrics === 'succeed' || biometrics === 'fail';
			return { availability: isEnrolled ? 'available' : biometrics, method: 'unspecified' };
		},
		hasScreenLock: async () => lockDeviceStore.getState().screenLock !== 'absent',
		async authenticateUser({ promptText, isScreenLockAccepted }) {
			const { biometrics, screenLock } = lockDeviceStore.getState();
			const mode = isScreenLockAccepted ? screenLock : biometrics;
			if (mode === 'absent' || mode === 'unenrolled') return false;
			lockRequestStore.setState(({ promptCount }) => ({ promptCount: promptCount + 1 }));
			await showSimulatedPrompt(
				`${isScreenLockAccepted ? 'Screen lock' : 'Biometric'} prompt: ${promptText}`,
			);
			return mode === 'succeed';
		},
	},
	screenCaptureBlocker: {
		setEnabled: async (isPreviewHidden) => lockRequestStore.setState({ isPreviewHidden }),
	},
	getUptimeMs: () =>
		performance.timeOrigin +
		performance.now() +
		clockStore.getState().skippedMs -
		lockDeviceStore.getState().bootTimeMs,
	generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
	// The browser's stand-ins write nothing outside the `FileStore`.
	clearCacheDirectory: async () => undefined,
};
