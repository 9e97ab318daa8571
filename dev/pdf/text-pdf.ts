import { PDFDocument } from 'pdf-lib';

/** Creates a PDF with one page per text, for tests that need no browser. */
export async function createTextPdf(pageTexts: readonly string[]): Promise<Uint8Array> {
	const pdf = await PDFDocument.create();
	for (const text of pageTexts) pdf.addPage().drawText(text, { x: 50, y: 50 });
	return pdf.save({ addDefaultPage: false });
}
