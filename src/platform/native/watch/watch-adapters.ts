import type { WatchPlatform } from '@/platform/watch-platform';

export function createWatchAdapters(): WatchPlatform {
	return {};
}
