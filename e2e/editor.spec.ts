import {
	createEvent,
	fillNewEvent,
	getButton,
	getEventRow,
	getEventRows,
	getTextbox,
	getVisibleText,
	pickDate,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { expect, test } from './support/fixtures';

test('saves every field and keeps it after a reload', async ({ app, page }) => {
	await fillNewEvent(app, {
		title: 'Born',
		notes: 'Line 1\nLine 2',
		tags: [' Summer ', '#summer'],
	});
	await pressButton(app, /^Date/);
	await pickDate(app, '1900-01-01');
	await getTextbox(app, 'Hour').fill('25');
	await expect(app.getByRole('alert')).toContainText('Enter an hour from 0 to 23');
	await getTextbox(app, 'Hour').fill('7');
	await getTextbox(app, 'Minute').fill('5');
	await pressButton(app, 'Done');
	await pressButton(app, /^Tags/);
	await getTextbox(app, 'Tag name').pressSequentially('Unconfirmed');
	await page.keyboard.press('Escape');
	await saveEditor(app);
	await page.reload();
	await expect(getVisibleText(app, /1 January 1900 · 07:05$/)).toBeVisible();
	await expect(getVisibleText(app, '46,392 days ago')).toBeVisible();
	await expect(getVisibleText(app, 'summer, unconfirmed')).toBeVisible();
	await expect(getVisibleText(app, 'Line 1 Line 2')).toBeVisible();
});

test('edits an event and returns to its detail', async ({ app }) => {
	await createEvent(app, { title: 'Time capsule', date: '2200-12-31' });
	await getEventRow(app, 'Time capsule').click();
	await pressButton(app, 'Edit');
	await getTextbox(app, 'Title').fill('Open the capsule');
	await app.getByRole('switch', { name: 'Show day counter' }).click();
	await pressButton(app, /^Date/);
	await app.getByRole('switch', { name: 'All day' }).click();
	await pressButton(app, 'Done');
	await saveEditor(app);
	await expect(getVisibleText(app, /31 December 2200$/)).toBeVisible();
	await pressButton(app, 'Back');
	await expect(getEventRows(app)).toHaveAccessibleName('Open the capsule, 31 Dec 2200');
});

test('refuses a blank or overlong title without truncating it', async ({ app }) => {
	await fillNewEvent(app, { title: '   ' });
	await pressButton(app, 'Save');
	await expect(app.getByRole('alert')).toHaveText('Give this memory a title.');
	await getTextbox(app, 'Title').fill('👨‍👩‍👧'.repeat(121));
	await pressButton(app, 'Save');
	await expect(app.getByRole('alert')).toHaveText('1 character too long');
	await getTextbox(app, 'Title').fill('👨‍👩‍👧'.repeat(120));
	await saveEditor(app);
});

test('creates one event after a double tap on Save', async ({ app }) => {
	await fillNewEvent(app, { title: 'Once' });
	await getButton(app, 'Save').evaluate((button: HTMLElement) => {
		button.click();
		button.click();
	});
	await pressButton(app, 'Back');
	await expect(getEventRows(app)).toHaveCount(1);
});

test('asks before discarding, and a discarded draft creates no tag', async ({ app }) => {
	await fillNewEvent(app, { title: 'Mistake', tags: ['unused'] });
	await pressButton(app, 'Cancel');
	await pressButton(app, 'Keep editing');
	await expect(getTextbox(app, 'Title')).toHaveValue('Mistake');
	await pressButton(app, 'Cancel');
	await pressButton(app, 'Discard');
	await expect(getVisibleText(app, 'No memories yet')).toBeVisible();
	await expect(app.getByText(/Mistake|unused/)).toHaveCount(0);
});

test('asks before discarding on system back', async ({ app, page }) => {
	await fillNewEvent(app, { title: 'Mistake' });
	await page.goBack();
	await pressButton(app, 'Keep editing');
	await expect(getTextbox(app, 'Title')).toHaveValue('Mistake');
});

test('offers each draft after the app was killed', async ({ app, page }) => {
	await fillNewEvent(app, { title: 'First draft', notes: 'Unsaved notes', date: '2020-02-29' });
	await page.goto('/');
	await fillNewEvent(app, { title: 'Second draft', date: '2021-03-01' });
	await page.reload();
	await expect(getTextbox(app, 'Title')).toHaveValue('Second draft');
	await saveEditor(app);
	await pressButton(app, 'Back');
	await expect(getVisibleText(app, /^Draft: /)).toHaveText(['Draft: First draft']);
	await pressButton(app, 'Continue');
	await expect(getTextbox(app, 'Notes')).toHaveValue('Unsaved notes');
	await saveEditor(app);
	await pressButton(app, 'Back');
	await expect(getEventRows(app)).toHaveCount(2);
});
