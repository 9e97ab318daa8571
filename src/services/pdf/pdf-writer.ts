import { createDateFormatter } from '@/domain/date-format';
import type { CorePlatform } from '@/platform/core-platform';
import type { FileWriter } from '@/platform/file-store';
import type { PdfPlatform } from '@/platform/pdf-platform';
import type { PhotoPlatform } from '@/platform/photo-platform';

import { rejectOnAbort, rejectOnForegroundTimeout, throwIfCancelled } from './interruption';
import { selectPaperSize } from './paper-size';
import { PdfError } from './pdf-error';
import { createDocumentHtml, createEventHtml } from './pdf-html';
import { createStyleSheet } from './pdf-styles';
import { embedPhotos } from './photo-embedding';
import { findEvent } from '../events/event-detail-query';
import type { JournalHandle } from '../journal';

export type PdfExportPlatform = CorePlatform & PdfPlatform & Pick<PhotoPlatform, 'imageResizer'>;

export interface PdfJob {
	/** The document's title, from which the file name is derived. */
	readonly title: string;
	/** In page order. */
	readonly eventIds: readonly string[];
	readonly signal: AbortSignal;
	readonly onProgress: (completedCount: number) => void;
}

export interface PdfSummary {
	/** The number of photos that were printed as an empty frame. */
	readonly unreadablePhotoCount: number;
}

const MAX_BATCH_EVENT_COUNT = 50;
/** A batch ends with the event that reaches this length, most of which is embedded photos. */
const MAX_BATCH_HTML_LENGTH = 4_000_000;
const RENDER_TIMEOUT_MS = 60_000;

async function createBatchRenderer(
	platform: PdfExportPlatform,
	signal: AbortSignal,
): Promise<(bodyHtml: string) => Promise<Uint8Array>> {
	const styleSheet = await createStyleSheet(platform.readFontFile);
	const paperSize = selectPaperSize(platform.getRegionCode());
	const { locale } = platform.getRegionalPreferences();
	return (bodyHtml) => {
		throwIfCancelled(signal);
		const html = createDocumentHtml(bodyHtml, styleSheet, locale);
		const rendering = platform.pdfRenderer.renderHtml(html, paperSize).catch((cause) => {
			throw new PdfError(
				'renderFailed',
				`renderHtml failed for html of length ${html.length}`,
				{ cause },
			);
		});
		return rejectOnForegroundTimeout(
			rejectOnAbort(rendering, signal),
			RENDER_TIMEOUT_MS,
			platform.lifecycle,
		);
	};
}

/** Renders the events in batches into `writer`. An event that was deleted meanwhile is skipped. */
export async function writePdf(
	journal: JournalHandle,
	platform: PdfExportPlatform,
	{ title, eventIds, signal, onProgress }: PdfJob,
	{
		writer,
		workingDirectory,
	}: { readonly writer: FileWriter; readonly workingDirectory: string },
): Promise<PdfSummary> {
	// pdf-lib is large, so it is evaluated at the first export instead of at launch.
	const { createPdfMerger } = await import('./pdf-merger');
	const merger = await createPdfMerger(writer);
	const renderBatch = await createBatchRenderer(platform, signal);
	const formatDate = createDateFormatter(platform.getRegionalPreferences());
	let batch = { html: '', eventCount: 0 };
	let printedEventCount = 0;
	let unreadablePhotoCount = 0;

	async function flushBatch(): Promise<void> {
		await merger.appendDocument(await renderBatch(batch.html), batch.eventCount);
		printedEventCount += batch.eventCount;
		batch = { html: '', eventCount: 0 };
	}

	for (const [eventIndex, eventId] of eventIds.entries()) {
		throwIfCancelled(signal);
		onProgress(eventIndex);
		const event = await findEvent(journal, eventId);
		if (!event) continue;
		const photoRows = await embedPhotos(platform, event.photos, workingDirectory);
		unreadablePhotoCount += photoRows.flat().filter(({ photo }) => photo === null).length;
		batch.eventCount++;
		batch.html += createEventHtml(event, photoRows, formatDate);
		if (
			batch.eventCount >= MAX_BATCH_EVENT_COUNT ||
			batch.html.length >= MAX_BATCH_HTML_LENGTH
		) {
			await flushBatch();
		}
	}
	if (batch.eventCount > 0) await flushBatch();
	if (printedEventCount === 0) {
		throw new PdfError(
			'selectionEmpty',
			`None of ${eventIds.length} eventIds is an active event`,
		);
	}
	await merger.finishDocument(title);
	return { unreadablePhotoCount };
}
