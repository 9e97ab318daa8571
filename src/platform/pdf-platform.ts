/** In points of 1/72 inch. `margin` applies to all four sides of every page. */
export interface PageLayout {
	readonly width: number;
	readonly height: number;
	readonly margin: number;
}

export const FONT_ROLES = ['display', 'label', 'prose'] as const;

export type FontRole = (typeof FONT_ROLES)[number];

export interface PdfRenderer {
	/** `html` must embed its images and fonts, and must have no `@page` rule. Cannot be cancelled. */
	readonly renderHtml: (html: string, pageLayout: PageLayout) => Promise<Uint8Array>;
	/** Deletes the files that a failed or interrupted `renderHtml` left outside the `FileStore`. */
	readonly clearCache: () => Promise<void>;
}

export interface FileSharer {
	/** `path` is a `FileStore` path. Resolves when the share sheet closes, also after a dismissal. */
	readonly sharePdfFile: (path: string) => Promise<void>;
	/** True where the receiving app can read the file after `sharePdfFile` has resolved. */
	readonly isReadDeferred: boolean;
}

export interface PdfPlatform {
	readonly pdfRenderer: PdfRenderer;
	readonly fileSharer: FileSharer;
	/** Returns the TrueType file of one of the app's typefaces. */
	readonly readFontFile: (role: FontRole) => Promise<Uint8Array>;
	/** The ISO 3166-1 alpha-2 code of the device's region setting. */
	readonly getRegionCode: () => string | null;
}
