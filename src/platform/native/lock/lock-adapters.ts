import { requireNativeModule } from 'expo';
import { getRandomValues } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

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
		async clearCacheDirectory() {
			const entries = Paths.cache.list();
			await Promise.all(entries.map(({ uri }) => deleteAsync(uri, { idempotent: true })));
		},
	};
}
