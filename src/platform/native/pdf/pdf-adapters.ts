import type { PdfPlatform } from '@/platform/pdf-platform';

export function createPdfAdapters(): PdfPlatform {
	return {};
}
