import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { summarizeError } from '@/domain/errors';

import type { DevicePlatform } from '../device-platform';
import { createBackupAdapters } from './backup/backup-adapters';
import { createContactAdapters } from './contacts/contact-adapters';
import { expoSqlDriver } from './expo-sql-driver';
import { createLauncherAdapters } from './launcher/launcher-adapters';
import { createLockAdapters } from './lock/lock-adapters';
import { nativeClock } from './native-clock';
import { nativeFileStore } from './native-file-store';
import { nativeLifecycle } from './native-lifecycle';
import { nativeSecretStore } from './native-secret-store';
import { createPdfAdapters } from './pdf/pdf-adapters';
import { createPhotoAdapters } from './photos/photo-adapters';
import { createPlaceAdapters } from './places/place-adapters';
import { getRegionalPreferences } from './regional-preferences';
import { createReminderAdapters } from './reminders/reminder-adapters';
import { createWatchAdapters } from './watch/watch-adapters';

export function createNativePlatform(): DevicePlatform {
	return {
		sqlDriver: expoSqlDriver,
		fileStore: nativeFileStore,
		secretStore: nativeSecretStore,
		clock: nativeClock,
		lifecycle: nativeLifecycle,
		generateUuid: randomUUID,
		getRegionalPreferences,
		// eslint-disable-next-line no-console -- The system log is the only error sink.
		reportError: (error) => console.error(summarizeError(error)),
		setWakeLockEnabled: (isEnabled) =>
			isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake(),
		SheetTextInput: BottomSheetTextInput,
		openSystemSettings: () => Linking.openSettings(),
		...createPhotoAdapters(),
		...createPlaceAdapters(),
		...createContactAdapters(),
		...createLockAdapters(),
		...createLauncherAdapters(),
		...createReminderAdapters(),
		...createWatchAdapters(),
		...createBackupAdapters(),
		...createPdfAdapters(),
	};
}
