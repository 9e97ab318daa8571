import { requireNativeModule } from 'expo';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { LaunchRequest } from '@/domain/navigation-intent';
import type { LauncherPlatform } from '@/platform/launcher-platform';

/** Implemented in modules/launcher. */
interface LaunchRequestBufferModule {
	/** Returns and clears the latest quick action or Spotlight tap. */
	readonly takeRequest: () => LaunchRequest | null;
	/** Android only. True when the app was reopened from its icon or from the recent apps. */
	readonly isRelaunch?: () => boolean;
	readonly addListener: (eventName: 'onRequest', listener: () => void) => { remove: () => void };
}

/**
 * Native code stores each request before it emits an event. Reading only the stored value, and
 * clearing it, delivers a request once whether it arrived before or after the subscription.
 */
export function createLaunchRequestSubscriber(): LauncherPlatform['subscribeToLaunchRequests'] {
	const buffer = requireNativeModule<LaunchRequestBufferModule>('LaunchRequestBuffer');
	return (listener) => {
		function drainRequests(): void {
			const url = getLinkingURL();
			if (url) clearInitialURL();
			const request = buffer.takeRequest();
			// A recreated Android activity receives the intent that first started its task again.
			if (buffer.isRelaunch?.()) return;
			if (url) listener({ source: 'link', value: url });
			if (request) listener(request);
		}

		const subscriptions = [
			addEventListener('url', drainRequests),
			buffer.addListener('onRequest', drainRequests),
		];
		drainRequests();
		return () => subscriptions.forEach((subscription) => subscription.remove());
	};
}
