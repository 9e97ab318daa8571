import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '@/platform/backup-platform';

export async function isInternetReachable(): Promise<boolean> {
	return (await getNetworkStateAsync()).isInternetReachable !== false;
}

export const nativeNetworkMonitor: NetworkMonitor = {
	subscribeToReconnection(listener) {
		const subscription = addNetworkStateListener((state) => {
			if (state.isInternetReachable) listener();
		});
		return () => subscription.remove();
	},
};
