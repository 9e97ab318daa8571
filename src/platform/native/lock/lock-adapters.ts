import type { LockPlatform } from '@/platform/lock-platform';

export function createLockAdapters(): LockPlatform {
	return {};
}
