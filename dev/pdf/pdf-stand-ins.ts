import type { PdfPlatform } from '@/platform/pdf-platform';

export const pdfStandIns: PdfPlatform = {};
