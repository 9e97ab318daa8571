import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { z } from 'zod';

import { runWithChromiumPrinter } from './chromium-printer';

const pointsSchema = z.coerce.number().positive();
const pageLayoutSchema = z.object({
	width: pointsSchema,
	height: pointsSchema,
	margin: pointsSchema,
});

/** `POST ?width=&height=&margin=`, in points, with an HTML body. Responds with the printed PDF. */
export async function handlePdfRequest(
	request: IncomingMessage,
	response: ServerResponse,
): Promise<void> {
	if (request.method !== 'POST') {
		response.writeHead(405, { Allow: 'POST' }).end();
		return;
	}
	const { searchParams } = new URL(request.url ?? '', 'http://localhost');
	const pageLayout = pageLayoutSchema.safeParse(Object.fromEntries(searchParams));
	if (!pageLayout.success) {
		response.writeHead(400).end(z.prettifyError(pageLayout.error));
		return;
	}
	const html = await readText(request);
	const pdfBytes = await runWithChromiumPrinter((renderHtml) =>
		renderHtml(html, pageLayout.data),
	);
	response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
}
