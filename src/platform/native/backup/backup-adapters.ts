import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { BackupPlatform, CloudStorage } from '@/platform/backup-platform';

import { getFileUri } from '../native-file-store';
import { createGoogleDriveStorage } from './google-drive-storage';
import { createICloudBackupStore, type ICloudContainerModule } from './icloud-backup-store';
import { isInternetReachable, nativeNetworkMonitor } from './native-network-monitor';

function createICloudStorage(): CloudStorage {
	return {
		serviceName: 'iCloud',
		accountPicker: null,
		store: createICloudBackupStore({
			container: requireNativeModule<ICloudContainerModule>('ICloudContainer'),
			getFileUri,
			isInternetReachable,
			waitForDelay: (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
		}),
	};
}

function createCloudStorage(): CloudStorage | null {
	const { iCloudContainerId, isGoogleDriveEnabled } = Constants.expoConfig?.extra ?? {};
	if (Platform.OS === 'ios') return iCloudContainerId ? createICloudStorage() : null;
	if (!isGoogleDriveEnabled) return null;
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- Google Sign-In is linked on Android only.
	const { GoogleSignin } = require('@react-native-google-signin/google-signin');
	return createGoogleDriveStorage(GoogleSignin);
}

export function createBackupAdapters(): BackupPlatform {
	return { cloudStorage: createCloudStorage(), networkMonitor: nativeNetworkMonitor };
}
