import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';

import { handleBackupRequest } from '../backup/backup-request-handler';
import { handlePdfRequest } from '../pdf/pdf-request-handler';

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => unknown;

const HANDLERS_BY_PREFIX: Record<string, RequestHandler> = {
	'/__dev/backup': handleBackupRequest,
	'/__dev/pdf': handlePdfRequest,
};

/** False for a request from another site's page, directly or through DNS rebinding. */
function isLocalRequest({ headers: { host = '', origin } }: IncomingMessage): boolean {
	return (
		/^(localhost|127\.0\.0\.1)(:\d+)?$/.test(host) && (!origin || origin === `http://${host}`)
	);
}

/** Serves the stand-ins' endpoints, and every other path from `serveApp`, on loopback only. */
export async function startAppServer(port: number, serveApp: RequestHandler): Promise<Server> {
	const server = createServer(async (request, response) => {
		const handleEndpoint = Object.entries(HANDLERS_BY_PREFIX).find(([prefix]) =>
			request.url?.startsWith(prefix),
		)?.[1];
		if (handleEndpoint && !isLocalRequest(request)) {
			response.writeHead(403).end('Host and Origin must name this loopback server');
			return;
		}
		try {
			await (handleEndpoint ?? serveApp)(request, response);
		} catch (error) {
			if (!response.headersSent) response.writeHead(500);
			response.end(String(error));
		}
	});
	await once(server.listen(port, '127.0.0.1'), 'listening');
	return server;
}
