import {
	createEvent,
	getButton,
	getEventRow,
	getVisibleText,
	openTab,
	pressButton,
} from './support/app-actions';
import { backUpJournal, setStoreMode, test } from './support/backup-actions';
import { loadJournal, pressPanelButton, setDeviceDateTime } from './support/device-actions';
import { expect } from './support/fixtures';

test('acceptance 10: a backup requested offline waits, then completes on reconnection', async ({
	app,
	page,
	context,
}) => {
	await createEvent(app, { title: 'Beach day' });
	await backUpJournal(app);
	await setDeviceDateTime(page, '2027-01-09T08:30');

	await context.setOffline(true);
	await pressButton(app, 'Back up now');
	await expect(getVisibleText(app, 'Waiting for connection')).toBeVisible();
	await expect(getVisibleText(app, /^Last backup: 7 Jan 2027, 12:0\d$/)).toBeVisible();

	await context.setOffline(false);
	await expect(getVisibleText(app, 'Up to date')).toBeVisible();
	await expect(getVisibleText(app, /^Last backup: 9 Jan 2027, 08:3\d$/)).toBeVisible();
});

test('keeps a request queued across a restart, and shows its progress', async ({
	app,
	page,
	listCloudFiles,
}) => {
	await loadJournal(page, 'sample journal');
	await setStoreMode(page, 'offline');
	await openTab(app, 'Settings');
	await pressButton(app, 'Back up now');
	await expect(getVisibleText(app, 'Waiting for connection')).toBeVisible();
	await page.reload();
	await expect(getVisibleText(app, 'Waiting for connection')).toBeVisible();

	await setStoreMode(page, 'slow');
	await expect(app.getByRole('progressbar', { name: /of 5 photos/ })).toBeVisible();
	await expect(getVisibleText(app, 'Last backup: never')).toBeVisible();
	await expect(getVisibleText(app, 'Up to date')).toBeVisible();
	expect(await listCloudFiles('photo.')).toHaveLength(5);
});

test('offers backup once there is a memory, until the offer is dismissed', async ({
	app,
	page,
}) => {
	await expect(getButton(app, 'Turn on')).toBeHidden();
	await createEvent(app, { title: 'Beach day' });
	await pressButton(app, 'Dismiss backup offer');
	await expect(getButton(app, 'Turn on')).toBeHidden();
	await page.reload();
	await expect(getEventRow(app, 'Beach day')).toBeVisible();
	await expect(getButton(app, 'Turn on')).toBeHidden();
	await openTab(app, 'Settings');
	await expect(app.getByRole('switch', { name: 'Cloud backup' })).not.toBeChecked();
});

test('backs up changes automatically, shows a failure on the Timeline, and retries', async ({
	app,
	page,
	listCloudFiles,
}) => {
	await createEvent(app, { title: 'Beach day' });
	await setStoreMode(page, 'failing');
	await pressButton(app, 'Turn on');
	await expect(getVisibleText(app, 'Backup failed')).toBeVisible();
	await setStoreMode(page, 'working');
	await pressPanelButton(page, 'Skip 1 minute');
	await expect(getVisibleText(app, 'Backup failed')).toBeHidden();
	expect(await listCloudFiles('manifest.')).toHaveLength(1);

	await createEvent(app, { title: 'First snow' });
	await pressPanelButton(page, 'Skip 1 day');
	await expect.poll(() => listCloudFiles('manifest.')).toHaveLength(2);
});

test('explains a sign-out and a full account, and lists the partial backup', async ({
	app,
	page,
}) => {
	await loadJournal(page, 'sample journal');
	await setStoreMode(page, 'full for photos');
	await pressButton(app, 'Turn on');
	await expect(getVisibleText(app, '6 photos not backed up')).toBeVisible();
	await pressButton(app, 'Details');
	await expect(app.getByRole('alert')).toContainText('Your Test Cloud storage is full.');
	await pressButton(app, 'Restore');
	await expect(getButton(app, /9 memories · 0 photos\s+Partial: lacks 6 photos/)).toBeVisible();
	await pressButton(app, 'Back');

	await setStoreMode(page, 'signed out');
	await pressButton(app, 'Back up now');
	await expect(app.getByRole('alert')).toContainText("You're signed out of Test Cloud.");
	await pressButton(app, 'Sign in');
	await expect(getVisibleText(app, 'Up to date')).toBeVisible();
});

test('says so in a build without a cloud', async ({ app, page }) => {
	await openTab(app, 'Settings');
	await pressButton(page.locator('body'), 'Device panel');
	await pressButton(page.locator('body'), 'Use a build without a cloud');
	await expect(getVisibleText(app, "Cloud backup isn't available")).toBeVisible();
	await openTab(app, 'Timeline');
	await expect(getButton(app, 'Add')).toBeVisible();
	await expect(getButton(app, 'Restore')).toBeHidden();
});
