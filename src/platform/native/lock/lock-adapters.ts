import { requireNativeModule } from 'expo';
import { getRandomValues } from 'expo-crypto';

import type { LockPlatform } from '@/platform/lock-platform';

import { nativeAuthenticator } from './native-authenticator';
import { nativeScreenCaptureBlocker } from './native-screen-capture-blocker';

export function createLockAdapters(): LockPlatform {
	const monotonicClock = requireNativeModule<Pick<LockPlatform, 'getUptimeMs'>>('MonotonicClock');
	return {
		authenticator: nativeAuthenticator,
		screenCaptureBlocker: nativeScreenCaptureBlocker,
		getUptimeMs: () => monotonicClock.getUptimeMs(),
		generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
	};
}
