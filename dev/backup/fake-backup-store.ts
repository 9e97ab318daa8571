import { assertNotAborted, BackupError, type BackupErrorCode } from '@/domain/backup-errors';
import type { BackupStore } from '@/platform/backup-platform';
import type { FileStore } from '@/platform/file-store';

export const STORE_MODES = [
	'working',
	'slow',
	'offline',
	'failing',
	'full',
	'full for photos',
	'signed out',
] as const;

export type StoreMode = (typeof STORE_MODES)[number];

export interface ObjectStorage {
	readonly readObject: (key: string) => Promise<Uint8Array<ArrayBuffer> | null>;
	readonly writeObject: (key: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
	readonly listKeys: () => Promise<string[]>;
	readonly deleteObject: (key: string) => Promise<void>;
}

const SLOW_DELAY_MS = 1500;
const ERROR_CODES_BY_MODE: Partial<Record<StoreMode, BackupErrorCode>> = {
	offline: 'offline',
	failing: 'retryable',
	'signed out': 'signedOut',
};

export function createFakeBackupStore(
	storage: ObjectStorage,
	fileStore: FileStore,
	getMode: () => StoreMode,
): BackupStore {
	async function simulateRequest(signal: AbortSignal, uploadedKey?: string): Promise<void> {
		if (getMode() === 'slow')
			await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
		assertNotAborted(signal);
		const mode = getMode();
		const isOverQuota =
			uploadedKey &&
			(mode === 'full' || (mode === 'full for photos' && uploadedKey.startsWith('photo.')));
		const code = isOverQuota ? 'quotaExceeded' : ERROR_CODES_BY_MODE[mode];
		if (code) throw new BackupError(code, `The fake store's mode is "${mode}"`);
	}

	return {
		async put(key, sourcePath, signal) {
			await simulateRequest(signal, key);
			await storage.writeObject(key, await fileStore.readFile(sourcePath));
		},
		async get(key, destinationPath, signal) {
			await simulateRequest(signal);
			const bytes = await storage.readObject(key);
			if (bytes) await fileStore.writeFile(destinationPath, bytes);
			return bytes !== null;
		},
		list: (signal) => simulateRequest(signal).then(storage.listKeys),
		delete: (key, signal) => simulateRequest(signal).then(() => storage.deleteObject(key)),
	};
}
