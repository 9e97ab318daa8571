import type { IncomingMessage, ServerResponse } from 'node:http';
import { join } from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';

import { createDirectoryObjectStorage } from './directory-object-storage';

/** `/__dev/backup/<account name>/<key>`. Without a key, the path names the account's listing. */
const PATH_PATTERN = /^\/__dev\/backup\/([\w-]+)\/(\w[\w.-]*)?$/;

export function getAccountDirectory(accountName: string): string {
	return join('.dev-data', 'backups', accountName);
}

export async function handleBackupRequest(
	request: IncomingMessage,
	response: ServerResponse,
): Promise<void> {
	const [, accountName, key] = PATH_PATTERN.exec(request.url ?? '') ?? [];
	if (!accountName) {
		response.writeHead(400).end(`The path must match ${PATH_PATTERN}`);
		return;
	}
	const storage = createDirectoryObjectStorage(getAccountDirectory(accountName));
	response
		.setHeader('Cache-Control', 'no-store')
		.setHeader('Content-Type', 'application/octet-stream');
	if (request.method === 'GET') {
		const body = key ? await storage.readObject(key) : JSON.stringify(await storage.listKeys());
		// An absent object is 204, because a browser logs each 404 as a console error.
		response.writeHead(body ? 200 : 204).end(body);
	} else if (request.method === 'PUT' && key) {
		await storage.writeObject(key, new Uint8Array(await readStream(request)));
		response.end();
	} else if (request.method === 'DELETE' && key) {
		await storage.deleteObject(key);
		response.end();
	} else {
		response.writeHead(405).end();
	}
}
