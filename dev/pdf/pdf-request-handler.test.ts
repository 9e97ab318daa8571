import { expect, it, onTestFinished } from 'vitest';

import { readPdfContent } from './pdf-reader';
import { startAppServer } from '../server/app-server';

async function startTestServer() {
	const requestedPaths = [];
	const server = await startAppServer(0, (request, response) => {
		requestedPaths.push(request.url);
		response.end();
	});
	onTestFinished(() => server.close().closeAllConnections());
	const origin = `http://127.0.0.1:${server.address().port}`;
	return {
		origin,
		requestedPaths,
		printUrl: `${origin}/__dev/pdf?width=612&height=792&margin=56`,
	};
}

it('prints on the requested paper with scripts and network access off', async () => {
	const { origin, requestedPaths, printUrl } = await startTestServer();
	const body = `<link rel="stylesheet" href="${origin}/style.css"><p>Static text</p>
		<img src="${origin}/image.png"><script>document.write('Scripted text')</script>`;
	const response = await fetch(printUrl, { method: 'POST', body });

	expect(await readPdfContent(new Uint8Array(await response.arrayBuffer()))).toMatchObject({
		pageSize: [612, 792],
		pageTexts: ['Static text'],
	});
	expect(requestedPaths).toEqual([]);
});

it('refuses a wrong method, a missing page layout and another origin', async () => {
	const { origin, printUrl } = await startTestServer();
	const responses = await Promise.all([
		fetch(printUrl),
		fetch(`${origin}/__dev/pdf?width=wide`, { method: 'POST' }),
		fetch(printUrl, { method: 'POST', headers: { Origin: 'null' } }),
	]);
	expect(responses.map(({ status }) => status)).toEqual([405, 400, 403]);
});
