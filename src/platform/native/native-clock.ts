import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';
import { nativeLifecycle } from './native-lifecycle';

const TIME_ZONE_POLL_INTERVAL_MS = 60_000;

/** Reads the zone from the system, because Hermes caches the one that `Date` uses. */
function getTimeZone(): string {
	return getCalendars()[0].timeZone ?? 'UTC';
}

export const nativeClock: Clock = {
	getEpochMs: () => Date.now(),
	getTimeZone,
	subscribeToAdjustments(listener) {
		let knownTimeZone = getTimeZone();
		function notifyListener(): void {
			knownTimeZone = getTimeZone();
			listener();
		}
		// The user changes the clock in another app; the network can change the zone at any time.
		const unsubscribe = nativeLifecycle.subscribe((state) => {
			if (state === 'active') notifyListener();
		});
		const interval = setInterval(() => {
			if (getTimeZone() !== knownTimeZone) notifyListener();
		}, TIME_ZONE_POLL_INTERVAL_MS);
		return () => {
			unsubscribe();
			clearInterval(interval);
		};
	},
};
