import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readStream } from 'node:stream/consumers';

/** Drive may return fewer files than `pageSize`. */
const PAGE_FILE_COUNT = 3;

interface DriveReply {
	readonly status: number;
	readonly body?: object;
	readonly headers?: Record<string, string>;
}

interface DriveFile {
	readonly id: string;
	readonly name: string;
	readonly parents?: string[];
	readonly content: Buffer;
}

export interface DriveTestServer {
	readonly origin: string;
	readonly files: DriveFile[];
	accessToken: string;
	/** Replaces the reply to an authorized request. `'disconnect'` drops the connection. */
	interceptRequest?: (request: IncomingMessage) => DriveReply | 'disconnect' | undefined;
	readonly close: () => void;
}

export function createDriveError(status: number, reason: string): DriveReply {
	return {
		status,
		body: { error: { code: status, message: reason, errors: [{ domain: 'global', reason }] } },
	};
}

function listFiles(files: readonly DriveFile[], query: URLSearchParams): DriveReply {
	if (query.get('spaces') !== 'appDataFolder') return createDriveError(403, 'insufficientScopes');
	const name = /^name = '([^'\\]+)'$/.exec(query.get('q') ?? '')?.[1];
	if (query.has('q') && !name) return createDriveError(400, 'invalid');
	const matches = files.filter((file) => !name || file.name === name);
	if (query.get('orderBy') === 'modifiedTime desc') matches.reverse();
	const offset = Number(query.get('pageToken'));
	const endOffset = offset + PAGE_FILE_COUNT;
	const hasPageToken =
		endOffset < matches.length && query.get('fields')?.includes('nextPageToken');
	return {
		status: 200,
		body: {
			files: matches
				.slice(offset, endOffset)
				.map((file) => ({ id: file.id, name: file.name })),
			...(hasPageToken && { nextPageToken: String(endOffset) }),
		},
	};
}

/** Serves the part of the Drive v3 API that the app uses, for a token with the `drive.appdata` scope. */
export async function startDriveTestServer(): Promise<DriveTestServer> {
	const uploadSessions = new Map<string, Omit<DriveFile, 'content'>>();
	const files: DriveFile[] = [];

	function routeRequest(
		method: string,
		{ pathname, searchParams }: URL,
		content: Buffer,
	): DriveReply {
		const route = `${method} ${pathname}`;
		if (route === 'GET /drive/v3/files') return listFiles(files, searchParams);
		if (
			route === 'POST /upload/drive/v3/files' &&
			searchParams.get('uploadType') === 'resumable'
		) {
			const metadata: Omit<DriveFile, 'content'> = {
				...JSON.parse(String(content)),
				id: randomUUID(),
			};
			if (metadata.parents?.[0] !== 'appDataFolder')
				return createDriveError(403, 'insufficientScopes');
			uploadSessions.set(metadata.id, metadata);
			return {
				status: 200,
				headers: { Location: `${drive.origin}${pathname}?upload_id=${metadata.id}` },
			};
		}
		const session = uploadSessions.get(searchParams.get('upload_id') ?? '');
		if (route === 'PUT /upload/drive/v3/files' && session) {
			files.push({ ...session, content });
			return { status: 200, body: session };
		}
		const file = files.find(({ id }) => pathname === `/drive/v3/files/${id}`);
		if (!file) return createDriveError(404, 'notFound');
		if (method === 'GET')
			return {
				status: 200,
				body: searchParams.get('alt') === 'media' ? file.content : { id: file.id },
			};
		files.splice(files.indexOf(file), 1);
		return { status: 204 };
	}

	const server = createServer(async (request, response) => {
		const content = await readStream(request);
		const reply =
			request.headers.authorization === `Bearer ${drive.accessToken}`
				? (drive.interceptRequest?.(request) ??
					routeRequest(
						request.method ?? '',
						new URL(request.url ?? '', drive.origin),
						content,
					))
				: createDriveError(401, 'authError');
		if (reply === 'disconnect') response.destroy();
		else
			response
				.writeHead(reply.status, reply.headers)
				.end(Buffer.isBuffer(reply.body) ? reply.body : JSON.stringify(reply.body));
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const drive: DriveTestServer = {
		files,
		origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		accessToken: randomUUID(),
		close: () => server.close().closeAllConnections(),
	};
	return drive;
}
