import type { LockPlatform } from '@/platform/lock-platform';

export const lockStandIns: LockPlatform = {};
