import type { Page } from '@playwright/test';

import { createEvent, getEventRow, pressButton } from './support/app-actions';
import { operatePanel, selectPanelOption, setDeviceDateTime } from './support/device-actions';
import { expect, test } from './support/fixtures';
import { setPasscode } from './support/lock-actions';

function expectWatchRows(page: Page, heading: string, expectedRows: string[]) {
	return operatePanel(page, (panel) =>
		expect(panel.getByRole('list', { name: heading }).getByRole('listitem')).toHaveText(
			expectedRows,
		),
	);
}

test('the watch lists counters and starred events, and counts days while disconnected', async ({
	app,
	page,
}) => {
	await operatePanel(page, (panel) =>
		expect(panel.getByLabel('Watch screen')).toHaveText(
			'Upcoming and starred memories appear here.',
		),
	);
	await createEvent(app, { title: 'Flight', date: '2027-01-17' });
	await createEvent(app, { title: 'Concert', date: '2027-01-08' });
	await getEventRow(app, 'Concert').click();
	await pressButton(app, 'Star');
	await expectWatchRows(page, 'Coming up', [
		'Concert in 1 day 8 Jan 2027',
		'Flight in 10 days 17 Jan 2027',
	]);
	await expectWatchRows(page, 'Starred', ['Concert in 1 day 8 Jan 2027']);

	await selectPanelOption(page, 'Watch connection', 'disconnected');
	await setDeviceDateTime(page, '2027-01-17T00:05');
	await expectWatchRows(page, 'Coming up', ['Flight Today 17 Jan 2027']);
	await expectWatchRows(page, 'Starred', ['Concert 9 days ago 8 Jan 2027']);
});

test('a passcode hides titles on the watch until the toggle is turned off', async ({
	app,
	page,
}) => {
	await createEvent(app, { title: 'Flight', date: '2027-01-17' });
	await setPasscode(app);
	await expectWatchRows(page, 'Coming up', ['Memory in 10 days 17 Jan 2027']);

	await app.getByRole('switch', { name: 'Hide titles in reminders and on the watch' }).click();
	await expectWatchRows(page, 'Coming up', ['Flight in 10 days 17 Jan 2027']);
});
