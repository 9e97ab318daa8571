import { randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { TEMPORARY_DIRECTORY } from '@/platform/file-store';
import { createExportRequest, createNodePdfPlatform } from '@dev/pdf/node-pdf-platform';
import { readPdfContent } from '@dev/pdf/pdf-reader';
import { createTextPdf } from '@dev/pdf/text-pdf';
import { addTestEvent, openTestJournal, writeTestPhoto } from '@dev/testing/test-journal';

import { exportPdf } from './pdf-export';
import { softDeleteEvent } from '../events/event-service';

const PENDING_PROMISE = new Promise(() => undefined);

/** The renderer prints one page per event, with its title only. */
async function createExportFixture(eventCount) {
	const journal = await openTestJournal();
	const eventIds = [];
	while (eventIds.length < eventCount)
		eventIds.push(await addTestEvent(journal, { title: `Event ${eventIds.length}` }));
	const renderHtml = vi.fn((html) =>
		createTextPdf([...html.matchAll(/<h1.*?>(.*)<\/h1>/g)].map(([, title]) => title)),
	);
	const platform = createNodePdfPlatform(journal.platform, renderHtml);
	const sharedPdfs = [];
	vi.spyOn(platform, 'setWakeLockEnabled');
	vi.spyOn(platform.pdfRenderer, 'clearCache');
	vi.spyOn(platform.fileSharer, 'sharePdfFile').mockImplementation(async (path) => {
		sharedPdfs.push(await readPdfContent(await platform.fileStore.readFile(path)));
	});
	return {
		journal,
		platform,
		eventIds,
		renderHtml,
		sharedPdfs,
		runExport: (fields) =>
			exportPdf(journal, platform, { ...createExportRequest(eventIds), ...fields }),
		async expectResourcesReleased() {
			expect(await platform.fileStore.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
			expect(platform.pdfRenderer.clearCache).toHaveBeenCalled();
			expect(platform.setWakeLockEnabled.mock.calls).toEqual([[true], [false]]);
		},
	};
}

async function writeNoisePhoto(journal) {
	const size = { width: 1600, height: 1200 };
	const photo = await writeTestPhoto(journal, size);
	const image = sharp(randomBytes(size.width * size.height), { raw: { ...size, channels: 1 } });
	await journal.platform.fileStore.writeFile(photo.localUri, await image.jpeg().toBuffer());
	return photo;
}

afterEach(() => vi.useRealTimers());

describe('content', () => {
	it('renders in batches, reports progress, shares one PDF and deletes it', async () => {
		const fixture = await createExportFixture(101);
		const completedCounts = [];
		await fixture.runExport({ onProgress: (count) => completedCounts.push(count) });

		const expectedIndexes = [...Array(101).keys()];
		expect(
			fixture.renderHtml.mock.calls.map(([html]) => html.match(/<article>/g).length),
		).toEqual([50, 50, 1]);
		expect(completedCounts).toEqual(expectedIndexes);
		expect(fixture.sharedPdfs).toMatchObject([
			{ pageTexts: expectedIndexes.map((index) => `Event ${index}`) },
		]);
		await fixture.expectResourcesReleased();
	});

	it('ends a batch early when its photos are large', async () => {
		const { journal, eventIds, runExport, renderHtml } = await createExportFixture(0);
		while (eventIds.length < 8)
			eventIds.push(
				await addTestEvent(journal, { photos: [await writeNoisePhoto(journal)] }),
			);
		await runExport();

		expect(renderHtml).toHaveBeenCalledTimes(2);
		expect(renderHtml.mock.calls[0][0].length).toBeLessThan(6_000_000);
	});

	it('embeds the first 4 photos at their printed size and counts the unreadable ones', async () => {
		const { journal, platform, eventIds, runExport, renderHtml } = await createExportFixture(0);
		const [missingPhoto, ...validPhotos] = await Promise.all(
			Array(4).fill(journal).map(writeNoisePhoto),
		);
		const damagedPhoto = await writeTestPhoto(journal);
		eventIds.push(
			await addTestEvent(journal, { photos: [missingPhoto, damagedPhoto, ...validPhotos] }),
		);
		await platform.fileStore.deleteFile(missingPhoto.localUri);

		expect(await runExport()).toEqual({ unreadablePhotoCount: 2 });
		const [html] = renderHtml.mock.calls[0];
		const images = html
			.match(/(?<=image\/jpeg;base64,)[^"]+/g)
			.map((text) => sharp(Buffer.from(text, 'base64')));
		expect(await Promise.all(images.map((image) => image.metadata()))).toMatchObject([
			{ width: 611 },
			{ width: 611 },
		]);
		expect(html.match(/Photo unavailable/g)).toHaveLength(2);
	});

	it('skips a deleted event, and rejects when none is left', async () => {
		const { journal, eventIds, runExport, sharedPdfs } = await createExportFixture(2);
		await softDeleteEvent(journal, eventIds[1]);
		await runExport();
		await softDeleteEvent(journal, eventIds[0]);

		await expect(runExport()).rejects.toMatchObject({ code: 'selectionEmpty' });
		expect(sharedPdfs).toMatchObject([{ pageTexts: ['Event 0'] }]);
	});
});

describe('failure', () => {
	it.each([
		['rejects', () => Promise.reject(new Error('Web view crashed'))],
		['returns no PDF', async () => new Uint8Array(10)],
		['returns fewer pages than events', () => createTextPdf(['Event 50'])],
	])(
		'shares nothing and leaves no file when the second batch %s',
		async (_, renderSecondBatch) => {
			const fixture = await createExportFixture(52);
			fixture.renderHtml
				.mockImplementationOnce(fixture.renderHtml.getMockImplementation())
				.mockImplementationOnce(renderSecondBatch);

			await expect(fixture.runExport()).rejects.toMatchObject({ code: 'renderFailed' });
			expect(fixture.sharedPdfs).toEqual([]);
			await fixture.expectResourcesReleased();
		},
	);

	it('fails instead of omitting a photo when storage is full', async () => {
		const { journal, platform, eventIds, ...fixture } = await createExportFixture(0);
		eventIds.push(await addTestEvent(journal, { photos: [await writeNoisePhoto(journal)] }));
		vi.spyOn(platform.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

		await expect(fixture.runExport()).rejects.toThrow('ENOSPC');
		await fixture.expectResourcesReleased();
	});

	it('leaves no file when the share sheet fails', async () => {
		const { platform, ...fixture } = await createExportFixture(1);
		platform.fileSharer.isReadDeferred = true;
		platform.fileSharer.sharePdfFile.mockRejectedValue(new Error('No activity'));

		await expect(fixture.runExport()).rejects.toMatchObject({ code: 'shareFailed' });
		await fixture.expectResourcesReleased();
	});

	it('times out a batch after 60 seconds in the foreground', async () => {
		const { platform, renderHtml, ...fixture } = await createExportFixture(1);
		renderHtml.mockReturnValue(PENDING_PROMISE);
		vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
		const handleError = vi.fn();
		const completion = fixture.runExport().catch(handleError);
		await vi.waitUntil(() => renderHtml.mock.lastCall, 10_000);

		platform.lifecycle.setState('background');
		expect(vi.getTimerCount()).toBe(0);
		platform.lifecycle.setState('active');
		vi.advanceTimersByTime(59_999);
		expect(vi.getTimerCount()).toBe(1);
		vi.advanceTimersByTime(1);
		await completion;

		expect(handleError.mock.lastCall).toMatchObject([{ code: 'renderTimedOut' }]);
		await fixture.expectResourcesReleased();
	});
});

describe('cancellation', () => {
	it.each(['onProgress', 'renderHtml', 'waitUntilShareable'])(
		'shares nothing and leaves no file after an abort in %s',
		async (stepName) => {
			const fixture = await createExportFixture(2);
			const controller = new AbortController();
			const request = { signal: controller.signal };
			const stepOwner = stepName === 'renderHtml' ? fixture.platform.pdfRenderer : request;
			stepOwner[stepName] = () => {
				queueMicrotask(() => controller.abort());
				return PENDING_PROMISE;
			};

			await expect(fixture.runExport(request)).rejects.toMatchObject({ code: 'cancelled' });
			expect(fixture.sharedPdfs).toEqual([]);
			await fixture.expectResourcesReleased();
		},
	);
});

it('keeps the PDF until the next launch where the receiving app reads it later', async () => {
	const { journal, platform, runExport, expectResourcesReleased } = await createExportFixture(1);
	platform.fileSharer.isReadDeferred = true;
	await runExport({ title: 'Rome / Milan' });
	const [directoryName] = await platform.fileStore.listDirectory(TEMPORARY_DIRECTORY);
	expect(
		await platform.fileStore.listDirectory(`${TEMPORARY_DIRECTORY}/${directoryName}`),
	).toEqual(['Rome Milan.pdf']);

	await journal.close();
	await openTestJournal(journal.platform);
	await expectResourcesReleased();
});
