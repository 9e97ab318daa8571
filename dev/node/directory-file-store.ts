import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/platform/file-store';

export function createDirectoryFileStore(rootDirectory: string): FileStore {
	const resolvePath = (path: string): string => join(rootDirectory, path);

	async function prepareDestination(path: string): Promise<string> {
		await mkdir(dirname(resolvePath(path)), { recursive: true });
		return resolvePath(path);
	}

	return {
		readFile: async (path) => new Uint8Array(await readFile(resolvePath(path))),
		writeFile: async (path, bytes) => writeFile(await prepareDestination(path), bytes),
		async openWriter(path) {
			const handle = await open(await prepareDestination(path), 'w');
			return {
				appendBytes: (bytes) => handle.appendFile(bytes),
				close: () => handle.close(),
			};
		},
		moveFile: async (sourcePath, destinationPath) =>
			rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
		deleteFile: (path) => rm(resolvePath(path), { force: true }),
		listDirectory: async (directory) =>
			existsSync(resolvePath(directory)) ? readdir(resolvePath(directory)) : [],
		deleteDirectory: (directory) =>
			rm(resolvePath(directory), { recursive: true, force: true }),
		resolveUri: async (path) => pathToFileURL(resolvePath(path)).href,
	};
}
