import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/platform/file-store';

/** Returns the absolute form of `path` after creating its parent directories. */
export async function prepareDestinationPath(rootDirectory: string, path: string): Promise<string> {
	const absolutePath = join(rootDirectory, path);
	await mkdir(dirname(absolutePath), { recursive: true });
	return absolutePath;
}

export function createDirectoryFileStore(rootDirectory: string): FileStore {
	const resolvePath = (path: string): string => join(rootDirectory, path);

	return {
		readFile: async (path) => new Uint8Array(await readFile(resolvePath(path))),
		writeFile: async (path, bytes) =>
			writeFile(await prepareDestinationPath(rootDirectory, path), bytes),
		async openWriter(path) {
			const handle = await open(await prepareDestinationPath(rootDirectory, path), 'w');
			return {
				appendBytes: (bytes) => handle.appendFile(bytes),
				close: () => handle.close(),
			};
		},
		moveFile: async (sourcePath, destinationPath) =>
			rename(
				resolvePath(sourcePath),
				await prepareDestinationPath(rootDirectory, destinationPath),
			),
		deleteFile: (path) => rm(resolvePath(path), { force: true }),
		calculateChecksum: async (path) =>
			createHash('md5')
				.update(await readFile(resolvePath(path)))
				.digest('hex'),
		listDirectory: async (directory) =>
			existsSync(resolvePath(directory)) ? readdir(resolvePath(directory)) : [],
		deleteDirectory: (directory) =>
			rm(resolvePath(directory), { recursive: true, force: true }),
		resolveUri: async (path) => pathToFileURL(resolvePath(path)).href,
	};
}
