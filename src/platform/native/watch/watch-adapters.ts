import { requireOptionalNativeModule } from 'expo';
import { Platform, TurboModuleRegistry } from 'react-native';

import type { WatchPlatform, WatchTransport } from '@/platform/watch-platform';

import { createAppleWatchTransport } from './apple-watch-transport';

/** Returns `null` in a build with `DAYMARK_WATCH=0`, which links neither native module. */
function findLinkedTransport(): WatchTransport | null {
	if (Platform.OS === 'android') {
		const dataLayer = requireOptionalNativeModule<WatchTransport>('WearDataLayer');
		return dataLayer && { sendPayload: (json) => dataLayer.sendPayload(json) };
	}
	if (!TurboModuleRegistry.get('WatchConnectivity')) return null;
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- It throws where it is not linked.
	return createAppleWatchTransport(require('react-native-watch-connectivity'));
}

export function createWatchAdapters(): WatchPlatform {
	return { watchTransport: findLinkedTransport() ?? { sendPayload: async () => undefined } };
}
