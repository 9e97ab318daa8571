import {
	createEvent,
	fillNewEvent,
	getButton,
	getEventRow,
	getTextbox,
	getVisibleText,
	openTab,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { loadJournal } from './support/device-actions';
import { expect, test } from './support/fixtures';

test('acceptance 2: a new tag is saved with its event and appears in Manage tags', async ({
	app,
}) => {
	await createEvent(app, { title: 'Beach day', tags: ['summer'] });
	await pressButton(app, 'summer');
	await expect(getEventRow(app, 'Beach day')).toBeVisible();
	await openTab(app, 'Settings');
	await pressButton(app, 'Manage tags');
	await expect(getButton(app, 'summer 1 memory')).toBeVisible();
});

test('acceptance 7: a long press opens the group editor, and a new name shows everywhere', async ({
	app,
	page,
}) => {
	await loadJournal(page, 'sample journal');
	await openTab(app, 'Groups');
	await getButton(app, 'Travel, 3 memories').click({ delay: 1200 });
	await getTextbox(app, 'Group name').fill('FAMILY');
	await pressButton(app, 'Save');
	await expect(app.getByRole('alert')).toHaveText('You already have a group with this name.');
	await getTextbox(app, 'Group name').fill('Trips');
	await pressButton(app, 'Save');
	await pressButton(app, 'Trips, 3 memories');
	await getEventRow(app, 'Flight to Kyoto').click();
	await expect(getButton(app, 'Edit')).toBeVisible();
	await expect(getVisibleText(app, 'Trips')).toBeVisible();
});

test('creates a group in the editor and deletes it from its timeline', async ({ app }) => {
	await fillNewEvent(app, { title: 'Ferry' });
	await pressButton(app, /^Group/);
	await pressButton(app, 'New group');
	await getTextbox(app, 'Group name').fill('Travel');
	await pressButton(app, 'Create group');
	await expect(getButton(app, 'Group Travel')).toBeVisible();
	await saveEditor(app);
	await pressButton(app, 'Back');
	await openTab(app, 'Groups');
	await pressButton(app, 'Travel, 1 memory');
	await pressButton(app, 'Edit group');
	await pressButton(app, 'Delete group');
	await expect(app.getByRole('dialog')).toContainText('1 memory will move to “No group”');
	await pressButton(app, 'Delete');
	await pressButton(app, 'No group, 1 memory');
	await expect(getEventRow(app, 'Ferry')).toBeVisible();
});

test('merges and deletes tags after asking', async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await pressButton(app, 'summer');
	await openTab(app, 'Settings');
	await pressButton(app, 'Manage tags');
	await pressButton(app, 'summer 2 memories');
	await getTextbox(app, 'Tag name').fill('Family');
	await pressButton(app, 'Save');
	await pressButton(app, 'Merge');
	await pressButton(app, 'family 4 memories');
	await pressButton(app, 'Delete tag');
	await pressButton(app, 'Delete');
	await expect(getVisibleText(app, 'No tags yet')).toBeVisible();
	await pressButton(app, 'Back');
	await openTab(app, 'Timeline');
	await expect(getEventRow(app, 'First snow')).toBeVisible();
});
