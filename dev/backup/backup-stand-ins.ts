import { createEmitter } from '@/domain/emitter';
import type { BackupPlatform, CloudStorage } from '@/platform/backup-platform';

import { createFakeBackupStore, type StoreMode } from './fake-backup-store';
import { createHttpObjectStorage } from './http-object-storage';
import { originFileStore } from '../browser/origin-file-store';
import { createPersistedStore } from '../browser/persisted-store';

export const cloudDeviceStore = createPersistedStore('cloud', {
	mode: 'working' as StoreMode,
	accountName: '',
	isConfigured: true,
});

// Each browser profile has its own account, which keeps parallel tests apart.
if (!cloudDeviceStore.getState().accountName)
	cloudDeviceStore.setState({ accountName: crypto.randomUUID().slice(0, 8) });

export const cloudObjectStorage = createHttpObjectStorage(
	() => cloudDeviceStore.getState().accountName,
);

const reconnections = createEmitter<undefined>();
addEventListener('online', () => reconnections.emit(undefined));
cloudDeviceStore.subscribe(({ mode }, previous) => {
	if (previous.mode === 'offline' && mode !== 'offline') reconnections.emit(undefined);
});

const simulatedCloudStorage: CloudStorage = {
	serviceName: 'Test Cloud',
	store: createFakeBackupStore(cloudObjectStorage, originFileStore, () =>
		navigator.onLine ? cloudDeviceStore.getState().mode : 'offline',
	),
	accountPicker: {
		// The mode `signed out` simulates revoked access, which only a request reveals.
		hasAccount: () => true,
		async chooseAccount() {
			if (cloudDeviceStore.getState().mode === 'signed out')
				cloudDeviceStore.setState({ mode: 'working' });
			return true;
		},
	},
};

export const backupStandIns: BackupPlatform = {
	cloudStorage: cloudDeviceStore.getState().isConfigured ? simulatedCloudStorage : null,
	networkMonitor: { subscribeToReconnection: reconnections.subscribe },
};
