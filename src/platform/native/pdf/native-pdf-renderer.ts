import { File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { PageLayout, PdfRenderer } from '@/platform/pdf-platform';

/** expo-print's output directory inside the cache, on both platforms. */
const PRINT_DIRECTORY = 'Print';

function createPrintOptions(html: string, { width, height, margin }: PageLayout): FilePrintOptions {
	if (Platform.OS === 'ios') {
		const margins = { top: margin, right: margin, bottom: margin, left: margin };
		return { html, width, height, margins };
	}
	// Android ignores `margins`, and applies the system's font scale unless `textZoom` is set.
	const pageStyle = `<style>@page { margin: ${margin}pt; }</style>`;
	return { html: html.replace('</head>', `${pageStyle}</head>`), width, height, textZoom: 100 };
}

export const nativePdfRenderer: PdfRenderer = {
	async renderHtml(html, pageLayout) {
		const { uri } = await printToFileAsync(createPrintOptions(html, pageLayout));
		try {
			return await new File(uri).bytes();
		} finally {
			await deleteAsync(uri, { idempotent: true });
		}
	},
	clearCache: async () =>
		deleteAsync(Paths.join(Paths.cache, PRINT_DIRECTORY), { idempotent: true }),
};
