import type { RegionalPreferences } from '@/domain/date-format';

import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { FileStore } from './file-store';
import type { SecretStore } from './secret-store';
import type { SqlDriver } from './sql-driver';

/** The capabilities that every service may use. */
export interface CorePlatform {
	readonly sqlDriver: SqlDriver;
	readonly fileStore: FileStore;
	readonly secretStore: SecretStore;
	readonly clock: Clock;
	readonly lifecycle: AppLifecycle;
	readonly generateUuid: () => string;
	readonly getRegionalPreferences: () => RegionalPreferences;
	/** While enabled, the screen does not turn off, which would suspend the app. */
	readonly setWakeLockEnabled: (isEnabled: boolean) => Promise<void>;
	/** Logs a failure that no screen reports. Nothing leaves the device. */
	readonly reportError: (error: unknown) => void;
}
