import type { StoreApi } from 'zustand/vanilla';

import type { PermissionState } from '@/platform/permission';

import { browserLifecycle } from './browser-lifecycle';
import { createPersistedStore } from './persisted-store';

export interface SimulatedPermission {
	readonly store: StoreApi<{ permission: PermissionState }>;
	readonly getPermission: () => Promise<PermissionState>;
	/** Grants an undetermined permission, as if the user accepted the prompt. */
	readonly requestPermission: () => Promise<PermissionState>;
}

export function createSimulatedPermission(name: string): SimulatedPermission {
	const store = createPersistedStore(name, { permission: 'undetermined' as PermissionState });
	const getPermission = async (): Promise<PermissionState> => store.getState().permission;
	// On a phone, a permission changes in a prompt or in the system settings, outside the app.
	store.subscribe(() => {
		browserLifecycle.setState('inactive');
		browserLifecycle.setState('active');
	});
	return {
		store,
		getPermission,
		requestPermission() {
			if (store.getState().permission === 'undetermined')
				store.setState({ permission: 'granted' });
			return getPermission();
		},
	};
}
