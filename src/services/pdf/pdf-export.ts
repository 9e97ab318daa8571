import { Mutex } from 'async-mutex';

import { TEMPORARY_DIRECTORY } from '@/platform/file-store';

import { rejectOnAbort } from './interruption';
import { PdfError } from './pdf-error';
import { createPdfFileName } from './pdf-file-name';
import { writePdf, type PdfExportPlatform, type PdfJob, type PdfSummary } from './pdf-writer';
import type { JournalHandle } from '../journal';

export interface PdfExportRequest extends PdfJob {
	/** Resolves when the share sheet may open. The system draws that sheet above the lock screen. */
	readonly waitUntilShareable: () => Promise<void>;
}

/** A cancelled export must finish clearing the renderer's cache before the next one uses it. */
const rendererMutex = new Mutex();

function runWithRenderer<Result>(
	{ pdfRenderer, setWakeLockEnabled, reportError }: PdfExportPlatform,
	operation: () => Promise<Result>,
): Promise<Result> {
	return rendererMutex.runExclusive(async () => {
		await setWakeLockEnabled(true).catch(reportError);
		try {
			return await operation();
		} finally {
			await pdfRenderer.clearCache().catch(reportError);
			await setWakeLockEnabled(false).catch(reportError);
		}
	});
}

/**
 * Creates one PDF and opens the share sheet for it. Deletes its files afterwards, unless the
 * receiving app may still read the PDF; that one is deleted with `TEMPORARY_DIRECTORY` at the next launch.
 */
export async function exportPdf(
	journal: JournalHandle,
	platform: PdfExportPlatform,
	request: PdfExportRequest,
): Promise<PdfSummary> {
	const { fileStore, fileSharer, generateUuid, reportError } = platform;
	const workingDirectory = `${TEMPORARY_DIRECTORY}/pdf-${generateUuid()}`;
	const outputPath = `${workingDirectory}/${createPdfFileName(request.title)}`;
	let isFileInUse = false;
	try {
		const summary = await runWithRenderer(platform, async () => {
			const writer = await fileStore.openWriter(outputPath);
			return writePdf(journal, platform, request, { writer, workingDirectory }).finally(
				writer.close,
			);
		});
		await rejectOnAbort(request.waitUntilShareable(), request.signal);
		await fileSharer.sharePdfFile(outputPath).catch((cause) => {
			throw new PdfError('shareFailed', 'sharePdfFile rejected', { cause });
		});
		isFileInUse = fileSharer.isReadDeferred;
		return summary;
	} finally {
		if (!isFileInUse) await fileStore.deleteDirectory(workingDirectory).catch(reportError);
	}
}
