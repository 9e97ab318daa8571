import type * as WatchConnectivity from 'react-native-watch-connectivity';

import type { WatchTransport } from '@/platform/watch-platform';

type WatchConnectivityLibrary = Pick<
	typeof WatchConnectivity,
	'updateApplicationContext' | 'watchEvents'
>;

const RETRY_DELAYS_MS = [1000, 5000, 30_000];

/**
 * `updateApplicationContext` fails until the session is activated and the watch app is installed.
 * It reports a failure by event only, and activation has no event, so the latest payload is retried.
 */
export function createAppleWatchTransport({
	updateApplicationContext,
	watchEvents,
}: WatchConnectivityLibrary): WatchTransport {
	let latestJson: string | null = null;
	let retryCount = 0;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;

	function sendLatestPayload(): void {
		clearTimeout(retryTimer);
		retryTimer = undefined;
		if (latestJson !== null) updateApplicationContext({ payload: latestJson });
	}

	watchEvents.addListener('application-context-error', () => {
		if (retryTimer !== undefined || retryCount >= RETRY_DELAYS_MS.length) return;
		retryTimer = setTimeout(sendLatestPayload, RETRY_DELAYS_MS[retryCount++]);
	});
	watchEvents.addListener('installed', (isInstalled) => {
		if (isInstalled) sendLatestPayload();
	});

	return {
		async sendPayload(json) {
			latestJson = json;
			retryCount = 0;
			sendLatestPayload();
		},
	};
}
