import type { WatchPlatform } from '@/platform/watch-platform';

import { createPersistedStore } from '../browser/persisted-store';

export const WATCH_CONNECTION_STATES = ['connected', 'disconnected'] as const;

type WatchConnectionState = (typeof WATCH_CONNECTION_STATES)[number];

export const watchStore = createPersistedStore('watch', {
	connectionState: 'connected' as WatchConnectionState,
	sentJson: null as string | null,
	receivedJson: null as string | null,
});

/** Applies `update`, then delivers the latest payload if the watch is connected. */
export function updateWatchState(
	update: { connectionState: WatchConnectionState } | { sentJson: string },
): void {
	watchStore.setState(update);
	const { connectionState, sentJson } = watchStore.getState();
	if (connectionState === 'connected') watchStore.setState({ receivedJson: sentJson });
}

export const watchStandIns: WatchPlatform = {
	watchTransport: { sendPayload: async (sentJson) => updateWatchState({ sentJson }) },
};
