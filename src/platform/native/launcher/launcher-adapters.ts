import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { LauncherPlatform, SystemSearchIndex } from '@/platform/launcher-platform';

import { createLaunchRequestSubscriber } from './launch-request-subscriber';
import { createQuickActionRegistry } from './quick-action-registry';

export function createLauncherAdapters(): LauncherPlatform {
	return {
		subscribeToLaunchRequests: createLaunchRequestSubscriber(),
		quickActionRegistry: createQuickActionRegistry(),
		systemSearchIndex:
			Platform.OS === 'ios' ? requireNativeModule<SystemSearchIndex>('SpotlightIndex') : null,
	};
}
