import { TextInput } from 'react-native';

import type { DevicePlatform } from '@/platform/device-platform';

import { browserClock } from './browser-clock';
import { browserLifecycle } from './browser-lifecycle';
import { getBrowserRegionalPreferences } from './browser-regional-preferences';
import { browserSecretStore } from './browser-secret-store';
import { browserSqlDriver } from './browser-sql-driver';
import { originFileStore } from './origin-file-store';
import { backupStandIns } from '../backup/backup-stand-ins';
import { contactStandIns } from '../contacts/contact-stand-ins';
import { launcherStandIns } from '../launcher/launcher-stand-ins';
import { lockStandIns } from '../lock/lock-stand-ins';
import { setPanelOpen } from '../panel/panel-visibility';
import { pdfStandIns } from '../pdf/pdf-stand-ins';
import { photoStandIns } from '../photos/photo-stand-ins';
import { placeStandIns } from '../places/place-stand-ins';
import { reminderStandIns } from '../reminders/reminder-stand-ins';
import { watchStandIns } from '../watch/watch-stand-ins';

export const browserPlatform: DevicePlatform = {
	sqlDriver: browserSqlDriver,
	fileStore: originFileStore,
	secretStore: browserSecretStore,
	clock: browserClock,
	lifecycle: browserLifecycle,
	generateUuid: () => crypto.randomUUID(),
	getRegionalPreferences: getBrowserRegionalPreferences,
	// A desktop browser keeps running a page while the display is off.
	setWakeLockEnabled: async () => undefined,
	reportError: (error) => console.error(error),
	// `BottomSheetTextInput` throws on blur in a browser.
	SheetTextInput: TextInput,
	openSystemSettings: async () => setPanelOpen(true),
	...photoStandIns,
	...placeStandIns,
	...contactStandIns,
	...lockStandIns,
	...launcherStandIns,
	...reminderStandIns,
	...watchStandIns,
	...backupStandIns,
	...pdfStandIns,
};
