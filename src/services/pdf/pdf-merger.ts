import { concatBytes } from '@noble/hashes/utils.js';
import {
	PDFContext,
	PDFCrossRefSection,
	PDFDocument,
	PDFHexString,
	PDFObjectCopier,
	PDFTrailer,
	PDFTrailerDict,
	typedArrayFor,
	type PDFObject,
	type PDFPage,
	type PDFRef,
} from 'pdf-lib';

import type { FileWriter } from '@/platform/file-store';

import { PdfError } from './pdf-error';

interface PdfMerger {
	/** Rejects an input that is invalid or has fewer than `minPageCount` pages. */
	readonly appendDocument: (pdfBytes: Uint8Array, minPageCount: number) => Promise<void>;
	/** Writes the structures that make the output a valid PDF. */
	readonly finishDocument: (title: string) => Promise<void>;
}

type FilePart = string | Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

function serializeLine(part: FilePart): Uint8Array {
	if (typeof part === 'string') return typedArrayFor(`${part}\n`);
	const bytes = new Uint8Array(part.sizeInBytes() + 1);
	bytes.set(typedArrayFor('\n'), part.copyBytesInto(bytes, 0));
	return bytes;
}

async function parsePages(
	pdfBytes: Uint8Array,
	minPageCount: number,
): Promise<[PDFContext, PDFPage[]]> {
	try {
		const source = await PDFDocument.load(pdfBytes, {
			updateMetadata: false,
			throwOnInvalidObject: true,
		});
		const pages = source.getPages();
		if (pages.length < minPageCount) {
			throw new RangeError(`minPageCount is ${minPageCount}, found ${pages.length} pages`);
		}
		return [source.context, pages];
	} catch (cause) {
		throw new PdfError(
			'renderFailed',
			`pdfBytes (${pdfBytes.length} bytes) is not a complete PDF`,
			{ cause },
		);
	}
}

/**
 * Concatenates PDFs into `writer`. `PDFDocument.copyPages` and `save` would hold the whole result in
 * memory twice; this uses the same copier but writes each input's objects at once, and keeps only
 * their offsets.
 */
export async function createPdfMerger(writer: Pick<FileWriter, 'appendBytes'>): Promise<PdfMerger> {
	const context = PDFContext.create();
	const rootNodeRef = context.nextRef();
	const childNodeRefs: PDFRef[] = [];
	const offsetEntries: [PDFRef, number][] = [];
	let byteOffset = 0;
	let pageCount = 0;

	async function writeLines(...parts: FilePart[]): Promise<void> {
		const bytes = concatBytes(...parts.map(serializeLine));
		byteOffset += bytes.length;
		await writer.appendBytes(bytes);
	}

	async function flushObjects(): Promise<void> {
		for (const [ref, object] of context.enumerateIndirectObjects()) {
			offsetEntries.push([ref, byteOffset]);
			await writeLines(`${ref.objectNumber} 0 obj`, object, 'endobj');
			context.delete(ref);
		}
	}

	await writeLines(context.header);
	return {
		async appendDocument(pdfBytes, minPageCount) {
			const [sourceContext, pages] = await parsePages(pdfBytes, minPageCount);
			const copier = PDFObjectCopier.for(sourceContext, context);
			const nodeRef = context.nextRef();
			const pageRefs = pages.map(({ node }) => {
				const page = copier.copy(node);
				page.setParent(nodeRef);
				return context.register(page);
			});
			context.assign(
				nodeRef,
				context.obj({
					Type: 'Pages',
					Parent: rootNodeRef,
					Kids: pageRefs,
					Count: pages.length,
				}),
			);
			childNodeRefs.push(nodeRef);
			pageCount += pages.length;
			await flushObjects();
		},
		async finishDocument(title) {
			context.assign(
				rootNodeRef,
				context.obj({ Type: 'Pages', Kids: childNodeRefs, Count: pageCount }),
			);
			const trailer = context.obj({
				Root: context.register(context.obj({ Type: 'Catalog', Pages: rootNodeRef })),
				Info: context.register(context.obj({ Title: PDFHexString.fromText(title) })),
				Size: context.largestObjectNumber + 1,
			});
			await flushObjects();
			const crossReferences = PDFCrossRefSection.create();
			offsetEntries.sort(([left], [right]) => left.objectNumber - right.objectNumber);
			for (const [ref, offset] of offsetEntries) crossReferences.addEntry(ref, offset);
			await writeLines(
				crossReferences,
				PDFTrailerDict.of(trailer),
				PDFTrailer.forLastCrossRefSectionOffset(byteOffset),
			);
		},
	};
}
