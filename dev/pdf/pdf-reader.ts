import { PDFDocument, PDFName, PDFStream, type PDFPage } from 'pdf-lib';
import { extractText, getDocumentProxy, getMeta } from 'unpdf';

interface PdfContent {
	readonly title: string;
	/** Of the first page: width and height, rounded to points. */
	readonly pageSize: number[];
	readonly pageTexts: string[];
	readonly imageCounts: number[];
}

function countJpegImages({ node }: PDFPage): number {
	const objects = node.normalizedEntries().XObject;
	return objects
		.keys()
		.map((name) => objects.lookup(name, PDFStream).dict.get(PDFName.of('Filter')))
		.filter((filterName) => filterName === PDFName.of('DCTDecode')).length;
}

/** Reads the pages and their text with PDF.js, which shares no code with the library that wrote them. */
export async function readPdfContent(bytes: Uint8Array): Promise<PdfContent> {
	// PDF.js detaches the buffer that it is given.
	const pdf = await getDocumentProxy(new Uint8Array(bytes), { stopAtErrors: true });
	return {
		title: (await getMeta(pdf)).info.Title,
		pageSize: (await pdf.getPage(1)).view.slice(2).map(Math.round),
		pageTexts: (await extractText(pdf)).text,
		imageCounts: (await PDFDocument.load(bytes)).getPages().map(countJpegImages),
	};
}
