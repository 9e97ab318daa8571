import { randomUUID } from 'node:crypto';

import type { ObjectStorage } from './fake-backup-store';
import { createDirectoryFileStore } from '../node/directory-file-store';

/** Stores each object as a file. As in a cloud, an object appears only once it is whole. */
export function createDirectoryObjectStorage(directory: string): ObjectStorage {
	const files = createDirectoryFileStore(directory);
	return {
		readObject: (key) =>
			files.readFile(key).catch((error: NodeJS.ErrnoException) => {
				if (error.code === 'ENOENT') return null;
				throw error;
			}),
		async writeObject(key, bytes) {
			const hiddenName = `.${randomUUID()}`;
			await files.writeFile(hiddenName, bytes);
			await files.moveFile(hiddenName, key);
		},
		listKeys: async () =>
			(await files.listDirectory('')).filter((name) => !name.startsWith('.')),
		deleteObject: files.deleteFile,
	};
}
