import type { LauncherPlatform } from '@/platform/launcher-platform';

export function createLauncherAdapters(): LauncherPlatform {
	return {};
}
