import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { FileStore } from '@/platform/file-store';

/** Keeps the app's files apart from SQLite's, which are in the same file system. */
const ROOT_DIRECTORY = 'files';
const objectUrlsByPath = new Map<string, string>();

async function resolveParent(
	path: string,
	create = false,
): Promise<[FileSystemDirectoryHandle, string]> {
	const segments = [ROOT_DIRECTORY, ...path.split('/').filter(Boolean)];
	const entryName = segments.pop() ?? ROOT_DIRECTORY;
	let directory = await navigator.storage.getDirectory();
	for (const segment of segments)
		directory = await directory.getDirectoryHandle(segment, { create });
	return [directory, entryName];
}

async function openFile(path: string): Promise<File> {
	const [directory, fileName] = await resolveParent(path);
	return (await directory.getFileHandle(fileName)).getFile();
}

function ignoreNotFoundError(error: unknown): undefined {
	if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
	throw error;
}

async function deleteEntry(path: string): Promise<void> {
	objectUrlsByPath.delete(path);
	await resolveParent(path)
		.then(([directory, entryName]) => directory.removeEntry(entryName, { recursive: true }))
		.catch(ignoreNotFoundError);
}

/** A `FileStore` on the origin-private file system. */
export const originFileStore: FileStore = {
	readFile: async (path) => new Uint8Array(await (await openFile(path)).arrayBuffer()),
	async writeFile(path, bytes) {
		const writer = await originFileStore.openWriter(path);
		await writer.appendBytes(bytes);
		await writer.close();
	},
	async openWriter(path) {
		const [directory, fileName] = await resolveParent(path, true);
		const stream = await (
			await directory.getFileHandle(fileName, { create: true })
		).createWritable();
		return {
			appendBytes: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
			async close() {
				await stream.close();
				objectUrlsByPath.delete(path);
			},
		};
	},
	async moveFile(sourcePath, destinationPath) {
		await originFileStore.writeFile(
			destinationPath,
			await originFileStore.readFile(sourcePath),
		);
		await deleteEntry(sourcePath);
	},
	deleteFile: deleteEntry,
	deleteDirectory: deleteEntry,
	calculateChecksum: async (path) => bytesToHex(md5(await originFileStore.readFile(path))),
	async listDirectory(path) {
		const directory = await resolveParent(path)
			.then(([parent, directoryName]) => parent.getDirectoryHandle(directoryName))
			.catch(ignoreNotFoundError);
		return directory ? Array.fromAsync(directory.keys()) : [];
	},
	async resolveUri(path) {
		const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await openFile(path));
		objectUrlsByPath.set(path, objectUrl);
		return objectUrl;
	},
};
