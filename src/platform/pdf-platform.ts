export type PdfPlatform = Record<never, never>;
