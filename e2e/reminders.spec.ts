import {
	fillNewEvent,
	getButton,
	getVisibleText,
	openTab,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { operatePanel, pressPanelButton, selectPanelOption } from './support/device-actions';
import { expect, test } from './support/fixtures';

const EXPECTED_NOTIFICATION = '2027-01-08 09:00 Concert: Tomorrow';

async function saveEventWithReminder(app) {
	await fillNewEvent(app, { title: 'Concert', date: '2027-01-09' });
	await pressButton(app, /^Reminder/);
	await pressButton(app, 'Add reminder');
	await pressButton(app, 'One day earlier');
	await pressButton(app, 'Done');
	await saveEditor(app);
}

function expectPendingNotifications(page, expectedTexts) {
	return operatePanel(page, (panel) =>
		expect(
			panel.getByRole('list', { name: 'Pending notifications' }).getByRole('listitem'),
		).toHaveText(expectedTexts),
	);
}

test('acceptance 9: a reminder one day before is pending for tomorrow at 09:00', async ({
	app,
	page,
}) => {
	await saveEventWithReminder(app);
	await expect(getButton(app, 'Once, 1 day before Next: 8 Jan 2027, 09:00')).toBeVisible();
	await expectPendingNotifications(page, [EXPECTED_NOTIFICATION]);
});

test('opens the event from its notification and flags the reminder as passed', async ({
	app,
	page,
}) => {
	await saveEventWithReminder(app);
	await pressButton(app, 'Back');
	await pressPanelButton(page, 'Skip 1 day');
	await pressPanelButton(page, EXPECTED_NOTIFICATION);
	await expect(getVisibleText(app, 'Passed')).toBeVisible();
	await expectPendingNotifications(page, []);
});

test('saves a reminder disabled without permission and offers to turn it on', async ({
	app,
	page,
}) => {
	await selectPanelOption(page, 'Notification permission', 'denied');
	await saveEventWithReminder(app);
	await expect(getButton(app, 'Once, 1 day before Off')).toBeVisible();
	await expect(getButton(app, 'Open settings')).toBeVisible();
	await pressButton(app, 'Back');
	await openTab(app, 'Settings');
	await expect(getButton(app, 'Notifications Not allowed')).toBeVisible();
	await selectPanelOption(page, 'Notification permission', 'granted');
	await expectPendingNotifications(page, []);
	await pressButton(app, /^Turn on 1 reminder/);
	await expectPendingNotifications(page, [EXPECTED_NOTIFICATION]);
});

test('edits reminders from the detail', async ({ app }) => {
	await fillNewEvent(app, { title: 'Leap day', date: '2024-02-29' });
	await saveEditor(app);
	await pressButton(app, 'Reminder None');
	await pressButton(app, 'Add reminder');
	await pressButton(app, 'Add another reminder');
	await pressButton(app, '30 days');
	await app.getByRole('switch', { name: 'Yearly, on the day' }).click();
	await pressButton(app, 'Done');
	await expect(getButton(app, 'Yearly, on the day Off')).toBeVisible();
	await expect(getButton(app, 'Yearly, 30 days before Next: 29 Jan 2027, 09:00')).toBeVisible();
	await expect(getVisibleText(app, '52 days to anniversary')).toBeVisible();
});
