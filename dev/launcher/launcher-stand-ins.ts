import type { LauncherPlatform } from '@/platform/launcher-platform';

export const launcherStandIns: LauncherPlatform = {};
