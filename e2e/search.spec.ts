import {
	createEvent,
	fillNewEvent,
	getButton,
	getEventRows,
	getTextbox,
	getVisibleText,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { loadJournal, selectPanelOption } from './support/device-actions';
import { expect, test } from './support/fixtures';

test('acceptance 8: "rivera" lists the event with Sam Rivera under Contacts', async ({
	app,
	page,
}) => {
	await createEvent(app, { title: 'Breakfast' });
	await createEvent(app, { title: 'Lunch' });
	await fillNewEvent(app, { title: 'Dinner' });
	await pressButton(app, /^People/);
	await pressButton(app, 'Choose from contacts');
	await pressButton(page.getByRole('dialog', { name: 'Contacts' }), 'Sam Rivera');
	await pressButton(app, 'Done');
	await saveEditor(app);
	await pressButton(app, 'Back');
	await pressButton(app, 'Search memories');
	await page.keyboard.type('rivera');
	await expect(app.getByRole('heading')).toHaveText(['Contacts']);
	await expect(getEventRows(app)).toHaveAccessibleName(/^Dinner, .*Sam Rivera$/);
});

test('explains a denied contacts permission and still finds stored names', async ({
	app,
	page,
}) => {
	await loadJournal(page, 'sample journal');
	await selectPanelOption(page, 'Contacts permission', 'denied');
	await pressButton(app, 'New memory');
	await pressButton(app, /^People/);
	await expect(app.getByText("Daymark isn't allowed to see your contacts")).toBeVisible();
	await expect(getButton(app, 'Choose from contacts')).toHaveCount(0);
	await pressButton(app, 'Done');
	await pressButton(app, 'Cancel');
	await pressButton(app, 'Search memories');
	await getTextbox(app, 'Search memories').fill('RIVER');
	await expect(app.getByRole('heading')).toHaveText(['Title', 'Contacts']);
	await getTextbox(app, 'Search memories').fill('lodz');
	await expect(app.getByRole('heading')).toHaveText(['Place']);
	await getTextbox(app, 'Search memories').fill('%');
	await expect(getVisibleText(app, 'Nothing found')).toBeVisible();
});

test('shows the result of the last keystroke and expands a section', async ({ app, page }) => {
	await loadJournal(page, '5,000 events');
	await pressButton(app, 'Search memories');
	await page.keyboard.type('picnicx');
	await page.keyboard.press('Backspace');
	await expect(getEventRows(app)).toHaveText(Array(5).fill(/picnic/));
	await pressButton(app, 'More in Title');
	await expect(getEventRows(app).nth(6)).toContainText('picnic');
});
