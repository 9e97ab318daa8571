import type { WatchPlatform } from '@/platform/watch-platform';

export const watchStandIns: WatchPlatform = {};
