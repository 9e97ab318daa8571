import { File, Paths } from 'expo-file-system';
// The current API lists, deletes and hashes synchronously, which blocks on large inputs.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from '../file-store';

const WRITE_CHUNK_BYTES = 4 * 1024 * 1024;

export function getFileUri(path: string): string {
	return Paths.join(Paths.document, path);
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareDestinationFile(path: string): File {
	const file = new File(getFileUri(path));
	file.parentDirectory.create({ intermediates: true, idempotent: true });
	return file;
}

export const nativeFileStore: FileStore = {
	readFile: async (path) => new File(getFileUri(path)).bytes(),
	async writeFile(path, bytes) {
		const writer = await nativeFileStore.openWriter(path);
		await writer.appendBytes(bytes).finally(writer.close);
	},
	async openWriter(path) {
		const file = prepareDestinationFile(path);
		file.create({ overwrite: true });
		const handle = file.open();
		return {
			async appendBytes(bytes) {
				for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
					handle.writeBytes(bytes.slice(offset, offset + WRITE_CHUNK_BYTES));
				}
			},
			close: async () => handle.close(),
		};
	},
	moveFile: async (sourcePath, destinationPath) =>
		new File(getFileUri(sourcePath)).move(prepareDestinationFile(destinationPath), {
			overwrite: true,
		}),
	deleteFile: (path) => deleteAsync(getFileUri(path), { idempotent: true }),
	async calculateChecksum(path) {
		const fileInfo = await getInfoAsync(getFileUri(path), { md5: true });
		if (!fileInfo.exists || !fileInfo.md5) throw new Error(`No readable file at path ${path}`);
		return fileInfo.md5;
	},
	async listDirectory(directory) {
		const uri = getFileUri(directory);
		return Paths.info(uri).exists ? readDirectoryAsync(uri) : [];
	},
	deleteDirectory: (directory) => deleteAsync(getFileUri(directory), { idempotent: true }),
	resolveUri: async (path) => getFileUri(path),
};
