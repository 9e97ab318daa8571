import { readFile } from 'node:fs/promises';

import type { CorePlatform } from '@/platform/core-platform';
import type { FontRole, PdfRenderer } from '@/platform/pdf-platform';
import type { PdfExportRequest } from '@/services/pdf/pdf-export';
import type { PdfExportPlatform } from '@/services/pdf/pdf-writer';

import { createNodeImageResizer } from '../photos/node-image-resizer';

const FONT_PATHS_BY_ROLE: Record<FontRole, string> = {
	display:
		require.resolve('@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf'),
	label: require.resolve('@expo-google-fonts/google-sans-flex/400Regular/GoogleSansFlex_400Regular.ttf'),
	prose: require.resolve('@expo-google-fonts/libre-baskerville/400Regular/LibreBaskerville_400Regular.ttf'),
};

/** Adds what an export needs to `platform`. The share sheet is dismissed at once. */
export function createNodePdfPlatform(
	platform: CorePlatform,
	renderHtml: PdfRenderer['renderHtml'],
): PdfExportPlatform {
	return {
		...platform,
		imageResizer: createNodeImageResizer(platform.fileStore),
		pdfRenderer: { renderHtml, clearCache: async () => undefined },
		fileSharer: { sharePdfFile: async () => undefined, isReadDeferred: false },
		readFontFile: (role) => readFile(FONT_PATHS_BY_ROLE[role]),
		getRegionCode: () => 'GB',
	};
}

export function createExportRequest(eventIds: readonly string[]): PdfExportRequest {
	return {
		title: 'Journal',
		eventIds,
		signal: new AbortController().signal,
		onProgress: () => undefined,
		waitUntilShareable: async () => undefined,
	};
}
