import type { Unsubscribe } from '@/domain/emitter';

/**
 * A flat collection of immutable objects in the user's cloud account. Keys match `[\w.-]+`, and
 * paths are `FileStore` paths. A failure of the store is a `BackupError` with the code `offline`,
 * `retryable`, `quotaExceeded`, `signedOut` or `accessDenied`.
 */
export interface BackupStore {
	/** Resolves once the cloud holds the file. A key may be repeated only with the same content. */
	readonly put: (key: string, sourcePath: string, signal: AbortSignal) => Promise<void>;
	/** Resolves to `false` when `key` is absent. A rejection can leave a partial file. */
	readonly get: (key: string, destinationPath: string, signal: AbortSignal) => Promise<boolean>;
	readonly list: (signal: AbortSignal) => Promise<string[]>;
	/** Succeeds when `key` is absent. */
	readonly delete: (key: string, signal: AbortSignal) => Promise<void>;
}

export interface CloudAccountPicker {
	readonly hasAccount: () => boolean;
	/** Shows the sign-in prompt. Resolves to `false` when the user cancels it. */
	readonly chooseAccount: () => Promise<boolean>;
}

export interface CloudStorage {
	/** The name that the user knows the service by. */
	readonly serviceName: string;
	readonly store: BackupStore;
	/** `null` when the account is chosen in the system settings. */
	readonly accountPicker: CloudAccountPicker | null;
}

export interface NetworkMonitor {
	/** A notification does not guarantee that the store is reachable. */
	readonly subscribeToReconnection: (listener: () => void) => Unsubscribe;
}

export interface BackupPlatform {
	/** `null` in a build that has no cloud configured. */
	readonly cloudStorage: CloudStorage | null;
	readonly networkMonitor: NetworkMonitor;
}
