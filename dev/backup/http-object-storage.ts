import { BackupError } from '@/domain/backup-errors';

import type { ObjectStorage } from './fake-backup-store';

/** The browser's client of `handleBackupRequest`. */
export function createHttpObjectStorage(getAccountName: () => string): ObjectStorage {
	async function sendRequest(key: string, options?: RequestInit): Promise<Response> {
		const response = await fetch(`/__dev/backup/${getAccountName()}/${key}`, options).catch(
			(cause) => {
				throw new BackupError('offline', 'The dev server is unreachable', { cause });
			},
		);
		if (!response.ok)
			throw new BackupError('retryable', `The dev server returned status ${response.status}`);
		return response;
	}

	return {
		async readObject(key) {
			const response = await sendRequest(key);
			return response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
		},
		writeObject: async (key, bytes) =>
			void (await sendRequest(key, { method: 'PUT', body: new Blob([bytes]) })),
		listKeys: async () => (await sendRequest('')).json(),
		deleteObject: async (key) => void (await sendRequest(key, { method: 'DELETE' })),
	};
}
