import {
	getButton,
	getEventRow,
	getEventRows,
	getTextbox,
	openTab,
	pickDate,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { loadJournal } from './support/device-actions';
import { expect, test } from './support/fixtures';

test('swipes to a month, lists a day and returns to today', async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await openTab(app, 'Calendar');
	await getButton(app, '12 January 2027').dragTo(getButton(app, '16 January 2027'), { steps: 8 });
	await pressButton(app, '26 December 2026, 1 memory');
	await expect(getEventRows(app)).toHaveText([/Our wedding/]);
	await pressButton(app, 'Go to today');
	await expect(getEventRows(app)).toHaveText([/First snow/]);
});

test('jumps to a year and presets the selected day in the editor', async ({ app }) => {
	await openTab(app, 'Calendar');
	await pickDate(app, '1950-03-14');
	await pressButton(app, 'Add memory on 14 March 1950');
	await getTextbox(app, 'Title').fill('Birthday');
	await saveEditor(app);
	await pressButton(app, 'Back');
	await expect(getButton(app, '14 March 1950, 1 memory')).toBeVisible();
	await expect(getEventRow(app, 'Birthday')).toContainText('28,058');
});

for (const [locale, expectedWeekday] of [
	['en-GB', 'Mon'],
	['en-US', 'Sun'],
]) {
	test.describe(locale, () => {
		test.use({ locale });
		test(`starts the week on ${expectedWeekday}`, async ({ app }) => {
			await openTab(app, 'Calendar');
			await expect(app.getByText(/^(Mon|Sun)$/).first()).toHaveText(expectedWeekday);
			const weekdayBox = await app.getByText('Thu', { exact: true }).boundingBox();
			const dayBox = await app.getByRole('button', { pressed: true }).boundingBox();
			expect(dayBox.x).toBeCloseTo(weekdayBox.x, 0);
		});
	});
}
