import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { BackupPlatform } from './backup-platform';
import type { ContactPlatform } from './contact-platform';
import type { CorePlatform } from './core-platform';
import type { LauncherPlatform } from './launcher-platform';
import type { LockPlatform } from './lock-platform';
import type { PdfPlatform } from './pdf-platform';
import type { PhotoPlatform } from './photo-platform';
import type { PlacePlatform } from './place-platform';
import type { ReminderPlatform } from './reminder-platform';
import type { WatchPlatform } from './watch-platform';

/** Every device capability that the app uses. Each entry point passes one to `registerApp`. */
export interface DevicePlatform
	extends
		CorePlatform,
		PhotoPlatform,
		PlacePlatform,
		ContactPlatform,
		LockPlatform,
		LauncherPlatform,
		ReminderPlatform,
		WatchPlatform,
		BackupPlatform,
		PdfPlatform {
	/** A text input that keeps its bottom sheet above the keyboard. */
	readonly SheetTextInput: ComponentType<TextInputProps>;
	/** Opens this app's page in the system settings. */
	readonly openSystemSettings: () => Promise<void>;
}
