import {
	createEvent,
	fillNewEvent,
	getButton,
	getEventRow,
	getEventRows,
	getVisibleText,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { loadJournal, selectPanelOption, setDeviceDateTime } from './support/device-actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh installation shows "No memories yet" and Add', async ({ app }) => {
	await expect(getVisibleText(app, 'No memories yet')).toBeVisible();
	await expect(app.getByRole('tab')).toHaveText([
		'Timeline',
		'Calendar',
		'Map',
		'Groups',
		'Settings',
	]);
	await pressButton(app, 'Add');
	await expect(app.getByRole('heading', { name: 'New memory' })).toBeVisible();
});

test('acceptance 4: "in 10 days" becomes "Today" when the device date advances', async ({
	app,
	page,
}) => {
	await createEvent(app, { title: 'Concert', date: '2027-01-17' });
	await expect(getVisibleText(app, 'in 10 days')).toBeVisible();
	await setDeviceDateTime(page, '2027-01-17T08:00');
	await expect(getVisibleText(app, 'Today')).toBeVisible();
});

test('updates counters at midnight while the app is open', async ({ app, page }) => {
	await createEvent(app, { title: 'Lunch' });
	await page.clock.install();
	await setDeviceDateTime(page, '2027-01-07T23:59');
	await expect(getVisibleText(app, 'Today')).toBeVisible();
	await page.clock.fastForward(61_000);
	await expect(getVisibleText(app, '1 day ago')).toBeVisible();
});

test('keeps the date and time after a time zone change and a reload', async ({ app, page }) => {
	await createEvent(app, { title: 'Skipped day', date: '1994-12-31' });
	await selectPanelOption(page, 'Time zone', 'Pacific/Kiritimati');
	await page.reload();
	await getEventRow(app, 'Skipped day').click();
	await expect(getVisibleText(app, /^Saturday,? 31 December 1994 · 12:0\d$/)).toBeVisible();
	await expect(getVisibleText(app, '11,696 days ago')).toBeVisible();
});

test('groups rows under headings and filters them by chip', async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await expect(app.getByRole('heading')).toContainText(['Timeline', 'Upcoming', '2027', '2026']);
	await expect(getEventRow(app, 'Our wedding')).toContainText('353 days to anniversary');
	await pressButton(app, 'Starred');
	await expect(getEventRows(app)).toHaveCount(2);
	await pressButton(app, 'summer');
	await expect(getEventRow(app, 'Bilbao by the river')).toBeVisible();
	await expect(getEventRow(app, 'Our wedding')).toHaveCount(0);
});

test("orders Today's counters by today, upcoming and past", async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await pressButton(app, "Today's counters");
	await expect(getEventRows(app)).toContainText([
		'First snow',
		'Mom’s birthday',
		'Flight to Kyoto',
		'Keys to the new flat',
		'Bilbao by the river',
		'Our wedding',
		'Beach day',
	]);
});

test('loads further pages while scrolling', async ({ app, page }) => {
	await loadJournal(page, '5,000 events');
	await getEventRows(app).first().hover();
	await expect(async () => {
		await page.mouse.wheel(0, 4000);
		expect(await getEventRows(app).filter({ hasText: / 2025/ }).count()).toBeGreaterThan(0);
	}).toPass({ intervals: [100] });
	expect(await getEventRows(app).count()).toBeLessThan(40);
});

test('keeps the scroll position after returning from an edited event', async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	const row = getEventRow(app, 'Graduation');
	await getEventRows(app).first().hover();
	await page.mouse.wheel(0, 2000);
	await expect(row).toBeInViewport();
	await row.click();
	await pressButton(app, 'Star');
	await pressButton(app, 'Back');
	await expect(row).toHaveAccessibleName(/starred$/);
	await expect(row).toBeInViewport();
});

test('loads a Timeline that starts below another screen once it is shown', async ({
	app,
	page,
}) => {
	await loadJournal(page, '5,000 events');
	await page.goto('/tags');
	await expect(getButton(app, /^beach/)).toBeVisible();
	await expect(app.getByTestId('event-row')).toHaveCount(0);
	await pressButton(app, 'Back');
	await expect(getEventRows(app).first()).toBeVisible();
	expect(await getEventRows(app).count()).toBeLessThan(25);
});

test('stars, deletes and undeletes an event', async ({ app }) => {
	await fillNewEvent(app, { title: 'Picnic' });
	await saveEditor(app);
	await pressButton(app, 'Star');
	await expect(getButton(app, 'Star')).toHaveAttribute('aria-pressed', 'true');
	await pressButton(app, 'Delete');
	await pressButton(app.getByRole('dialog'), 'Delete');
	await expect(getVisibleText(app, 'No memories yet')).toBeVisible();
	await expect(app.getByText('Memory not found')).toHaveCount(0);
	await pressButton(app, 'Undo');
	await expect(getEventRow(app, 'Picnic')).toHaveAccessibleName(/starred$/);
});

test('opens in a second tab once the first is closed', async ({ context, page }) => {
	const secondPage = await context.newPage();
	await secondPage.goto('/');
	await expect(secondPage.getByText('Daymark is open in another tab')).toBeVisible();
	await page.close();
	await expect(secondPage.getByText('No memories yet')).toBeVisible();
});
