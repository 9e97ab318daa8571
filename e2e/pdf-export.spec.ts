import {
	createEvent,
	fillNewEvent,
	getButton,
	getEventRow,
	getEventRows,
	getVisibleText,
	openTab,
	pickDate,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { loadJournal } from './support/device-actions';
import { expect, test } from './support/fixtures';
import { backgroundApp, expectLocked, setPasscode, unlockApp } from './support/lock-actions';
import {
	downloadPdf,
	listTemporaryEntries,
	openExportScreen,
	PRINT_ENDPOINT,
} from './support/pdf-actions';

test('acceptance 11: the PDF of group "Trips" has one section per event', async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await openTab(app, 'Groups');
	await getButton(app, /^Travel/).click({ delay: 700 });
	await app.getByRole('dialog').getByRole('textbox').fill('Trips');
	await pressButton(app, /^Save/);
	await openExportScreen(app);
	await pressButton(app, 'One group');
	await pressButton(app, /^Group/);
	await app.getByRole('radio', { name: 'Trips' }).click();
	await expect(getVisibleText(app, '3 memories')).toBeVisible();

	const pdf = await downloadPdf(app, 'Export PDF');
	expect(pdf).toMatchObject({
		fileName: 'Trips.pdf',
		title: 'Trips',
		pageSize: [595, 842],
		eventTitles: ['Bilbao by the river', 'Northern lights', 'Flight to Kyoto'],
		imageCounts: [2, 1, 0],
	});
	expect(pdf.pageTexts[0]?.split('\n')).toEqual([
		'Sunday, 2 June 2024 · 10:14',
		'Bilbao by the river',
		'Bilbao',
		'We walked from the old town to the museum and stayed until dark.',
		'summer',
	]);
});

test('shares one event with its markup, accents, CJK and emoji as text', async ({ app, page }) => {
	const noteLines = ['<script>alert(1)</script> &amp;', 'Crème brûlée in Łódź', '京都の桜', '🎉'];
	await fillNewEvent(app, {
		title: '<b>Café</b> 1/2',
		notes: noteLines.join('\n'),
		tags: ['<i>'],
	});
	await saveEditor(app);

	const pdf = await downloadPdf(app, 'Share as PDF');
	expect(pdf.fileName).toBe('b Café b 1 2.pdf');
	expect(pdf.pageTexts.map((text) => text.split('\n').slice(1))).toEqual([
		['<b>Café</b> 1/2', ...noteLines, '<i>'],
	]);

	expect(await listTemporaryEntries(page)).toHaveLength(1);
	await page.reload();
	await expect(getButton(app, 'Share as PDF')).toBeVisible();
	expect(await listTemporaryEntries(page)).toEqual([]);
});

test('continues long notes on further pages and starts the next event on a new one', async ({
	app,
}) => {
	const noteLines = Array.from({ length: 80 }, (_, lineIndex) => `Line ${lineIndex + 1}`);
	await createEvent(app, {
		title: 'Long',
		date: '2026-03-01',
		notes: noteLines.join('\n') + '\n'.repeat(80),
	});
	await createEvent(app, { title: 'Short' });
	await openExportScreen(app);

	const { fileName, pageTexts, eventTitles } = await downloadPdf(app, 'Export PDF');
	expect(fileName).toBe('Daymark 2027-01-07.pdf');
	expect(pageTexts.slice(0, 3).join('\n').split('\n').slice(1)).toEqual(['Long', ...noteLines]);
	expect(eventTitles.slice(3)).toEqual(['Short']);
});

test('exports a date range with both ends, and says when a selection is empty', async ({
	app,
	page,
}) => {
	await openExportScreen(app);
	await expect(getVisibleText(app, 'Nothing to export')).toBeVisible();
	await loadJournal(page, 'sample journal');
	await openExportScreen(app);
	await pressButton(app, 'Date range');
	await pressButton(app, /^First day/);
	await pickDate(app, '2028-05-01');
	await expect(getButton(app, /^Last day/)).toContainText('1 May 2028');
	await expect(getVisibleText(app, /^There are no memories on these days/)).toBeVisible();
	await expect(getButton(app, 'Export PDF')).toBeDisabled();

	await pressButton(app, /^First day/);
	await pickDate(app, '2026-08-14');
	await pressButton(app, /^Last day/);
	await pickDate(app, '2026-12-26');
	expect(await downloadPdf(app, 'Export PDF')).toMatchObject({
		fileName: 'Daymark 2026-08-14 to 2026-12-26.pdf',
		eventTitles: ['Beach day', 'Our wedding'],
	});
});

test('warns about a large export, shows its progress and cancels it', async ({ app, page }) => {
	const downloads: unknown[] = [];
	page.on('download', (download) => downloads.push(download));
	await loadJournal(page, '5,000 events');
	await expect(getEventRows(app).nth(5)).toBeVisible();
	await openExportScreen(app);
	await pressButton(app, 'Export PDF');
	await expect(getVisibleText(app, 'Export 5,000 memories?')).toBeVisible();
	await pressButton(app, 'Cancel');
	expect(await listTemporaryEntries(page)).toEqual([]);

	await pressButton(app, 'Export PDF');
	await pressButton(app, 'Export');
	await expect(app.getByRole('progressbar', { name: /^Memory \d{2,} of 5,000$/ })).toBeVisible({
		timeout: 60_000,
	});
	expect(await listTemporaryEntries(page)).toHaveLength(1);
	await pressButton(app, 'Cancel');

	await expect.poll(() => listTemporaryEntries(page)).toEqual([]);
	await expect(app.getByRole('dialog').or(app.getByRole('status'))).toHaveCount(0);
	expect(downloads).toEqual([]);
});

test('reports a failure, leaves no file and succeeds on the next attempt', async ({
	app,
	page,
}) => {
	await createEvent(app, { title: 'Beach day' });
	await getEventRow(app, 'Beach day').click();
	await page.route(PRINT_ENDPOINT, (route) => route.fulfill({ body: 'Not a PDF' }), { times: 1 });
	await pressButton(app, 'Share as PDF');

	await expect(app.getByRole('status')).toContainText("Couldn't export the PDF");
	expect(await listTemporaryEntries(page)).toEqual([]);
	expect((await downloadPdf(app, 'Share as PDF')).eventTitles).toEqual(['Beach day']);
});

test('shares a PDF that finishes behind the lock only after unlocking', async ({ app, page }) => {
	const downloads: unknown[] = [];
	page.on('download', (download) => downloads.push(download));
	await createEvent(app, { title: 'Beach day' });
	await setPasscode(app);
	await page.route(PRINT_ENDPOINT, async (route) => {
		await backgroundApp(page);
		await route.continue();
	});
	await pressButton(app, /^Export as PDF/);
	await pressButton(app, 'Export PDF');
	await page.waitForResponse(PRINT_ENDPOINT);
	// Nothing observable marks the end of the merge, which is much shorter than this delay.
	await page.waitForTimeout(2000);
	await expectLocked(app);
	expect(downloads).toEqual([]);

	await unlockApp(app);
	await expect.poll(() => downloads.length).toBe(1);
});

test.describe('in the United States', () => {
	test.use({ locale: 'en-US' });

	test('prints on Letter paper', async ({ app }) => {
		await fillNewEvent(app, { title: 'Beach day' });
		await saveEditor(app);
		expect((await downloadPdf(app, 'Share as PDF')).pageSize).toEqual([612, 792]);
	});
});
