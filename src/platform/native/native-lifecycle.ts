import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../app-lifecycle';

function convertAppState(status: AppStateStatus | null | undefined): LifecycleState {
	return status === 'background' || status === 'inactive' ? status : 'active';
}

export const nativeLifecycle: AppLifecycle = {
	getState: () => convertAppState(AppState.currentState),
	subscribe(listener) {
		const subscription = AppState.addEventListener('change', (status) =>
			listener(convertAppState(status)),
		);
		return () => subscription.remove();
	},
	interceptBackAction(listener) {
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			listener();
			return true;
		});
		return () => subscription.remove();
	},
};
