/** Runs Metro on a private port, behind the server that adds the stand-ins' endpoints. */
import type { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import getPort from 'get-port';
import { createProxyServer } from 'httpxy';

import { startAppServer } from './app-server';
import { spawnExpo } from '../../scripts/expo-process';

const DEFAULT_PORT = 8081;
const POLL_INTERVAL_MS = 250;

async function waitUntilBundled(metroUrl: string): Promise<void> {
	let response: Response | null;
	while (!(response = await fetch(metroUrl).catch(() => null))) await delay(POLL_INTERVAL_MS);
	const bundlePath = /<script src="([^"]+)"/.exec(await response.text())?.[1] ?? '/';
	await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
}

async function main(): Promise<void> {
	const port = Number(process.env.PORT || DEFAULT_PORT);
	const metroPort = await getPort();
	const target = `http://localhost:${metroPort}`;
	const metro = spawnExpo(['start', '--web', '--localhost', '--port', String(metroPort)], 'dev');
	metro.on('exit', (exitCode) => process.exit(exitCode ?? 1));
	process.on('exit', () => metro.kill());
	for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
	// Metro's own address lacks the endpoints, so lines that advertise it are dropped.
	metro.stdout.on('data', (chunk) =>
		process.stdout.write(String(chunk).replace(new RegExp(`.*:${metroPort}.*\n?`, 'g'), '')),
	);

	console.log('Building Daymark. The first start takes about a minute.');
	const firstBundle = waitUntilBundled(target);
	const proxy = createProxyServer({ target });
	const server = await startAppServer(port, (request, response) =>
		firstBundle.then(() => proxy.web(request, response)),
	);
	server.on('upgrade', (request, socket, head) =>
		proxy.ws(request, socket as Socket, {}, head).catch(() => socket.destroy()),
	);
	await firstBundle;
	console.log(`\nDaymark is running at http://localhost:${port}\n`);
}

void main();
