import { resolveFontUri } from '@/platform/native/pdf/font-assets';
import type { PdfPlatform } from '@/platform/pdf-platform';

import { getBrowserRegionalPreferences } from '../browser/browser-regional-preferences';
import { originFileStore } from '../browser/origin-file-store';

async function fetchBytes(url: string, options?: RequestInit): Promise<Uint8Array> {
	const response = await fetch(url, options);
	if (!response.ok)
		throw new Error(`${url} responded with ${response.status}: ${await response.text()}`);
	return new Uint8Array(await response.arrayBuffer());
}

export const pdfStandIns: PdfPlatform = {
	pdfRenderer: {
		renderHtml: (html, { width, height, margin }) =>
			fetchBytes(`/__dev/pdf?width=${width}&height=${height}&margin=${margin}`, {
				method: 'POST',
				body: html,
			}),
		// The dev server prints in memory.
		clearCache: async () => undefined,
	},
	fileSharer: {
		async sharePdfFile(path) {
			const link = document.createElement('a');
			link.href = await originFileStore.resolveUri(path);
			link.download = path.slice(path.lastIndexOf('/') + 1);
			link.click();
		},
		// The download reads the file after the click.
		isReadDeferred: true,
	},
	readFontFile: async (role) => fetchBytes(await resolveFontUri(role)),
	getRegionCode: () => new Intl.Locale(getBrowserRegionalPreferences().locale).region ?? null,
};
