import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { startAppServer } from './app-server';

export interface ExportServer {
	readonly url: string;
	readonly close: () => void;
}

/** Serves the output of `npm run build:web` on a free port. */
export async function startExportServer(): Promise<ExportServer> {
	const server = await startAppServer(0, sirv('dist/web', { single: true, etag: true }));
	return {
		url: `http://localhost:${(server.address() as AddressInfo).port}`,
		close: () => server.close().closeAllConnections(),
	};
}
