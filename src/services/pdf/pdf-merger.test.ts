import { expect, it } from 'vitest';

import { readPdfContent } from '@dev/pdf/pdf-reader';
import { createTextPdf } from '@dev/pdf/text-pdf';

import { createPdfMerger } from './pdf-merger';

async function createRecordingMerger() {
	const chunks = [];
	const merger = await createPdfMerger({ appendBytes: async (bytes) => void chunks.push(bytes) });
	return { ...merger, getOutput: () => Buffer.concat(chunks) };
}

async function mergeDocuments(...documents) {
	const merger = await createRecordingMerger();
	for (const pageTexts of documents)
		await merger.appendDocument(await createTextPdf(pageTexts), 1);
	await merger.finishDocument('京都 (2024) 🎉');
	return merger.getOutput();
}

it('concatenates the pages in order and sets the title', async () => {
	expect(await readPdfContent(await mergeDocuments(['A', 'B'], ['C'], ['D', 'E']))).toMatchObject(
		{
			title: '京都 (2024) 🎉',
			pageTexts: ['A', 'B', 'C', 'D', 'E'],
		},
	);
});

// PDF readers silently repair wrong offsets, so reading the pages does not check them.
it('records the offset of every object in the cross-reference table', async () => {
	const output = (await mergeDocuments(['A', 'B'], ['C'])).toString('latin1');
	const table = output.slice(Number(/startxref\n(\d+)\n%%EOF\n$/.exec(output)[1]));
	const expectedOffsets = [];
	for (const match of output.matchAll(/^(\d+) 0 obj$/gm))
		expectedOffsets[match[1] - 1] = match.index;

	expect(table.split('\n', 2)).toEqual(['xref', `0 ${expectedOffsets.length + 1}`]);
	expect(table.match(/\d{10}(?= 00000 n)/g).map(Number)).toEqual(expectedOffsets);
});

it('writes the pages of each input before the document is finished', async () => {
	const merger = await createRecordingMerger();
	await merger.appendDocument(await createTextPdf(['A', 'B']), 2);
	expect(
		merger
			.getOutput()
			.toString('latin1')
			.match(/\/Type \/Page\n/g),
	).toHaveLength(2);
});

it('rejects an input that is not a PDF or has no pages', async () => {
	const merger = await createRecordingMerger();
	for (const bytes of [new Uint8Array(), Buffer.from('%PDF-1.4\n'), await createTextPdf([])]) {
		await expect(merger.appendDocument(bytes, 1)).rejects.toMatchObject({
			code: 'renderFailed',
		});
	}
});
