import type { Clock } from '@/platform/clock';

import { createPersistedStore } from './persisted-store';

export const clockStore = createPersistedStore('clock', {
	/** Time that has passed in the simulation only. A monotonic clock includes it. */
	skippedMs: 0,
	/** The user's change to the clock. A monotonic clock ignores it. */
	adjustmentMs: 0,
	timeZone: null as string | null,
});

export const browserClock: Clock = {
	getEpochMs: () =>
		Date.now() + clockStore.getState().skippedMs + clockStore.getState().adjustmentMs,
	getTimeZone: () =>
		clockStore.getState().timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
	subscribeToAdjustments: (listener) => clockStore.subscribe(() => listener()),
};

export function skipTime(durationMs: number): void {
	clockStore.setState(({ skippedMs }) => ({ skippedMs: skippedMs + durationMs }));
}

export function setDeviceClock(epochMs: number): void {
	clockStore.setState(({ skippedMs }) => ({ adjustmentMs: epochMs - Date.now() - skippedMs }));
}
