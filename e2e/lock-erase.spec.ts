import type { Locator } from '@playwright/test';

import { createEvent, getButton, getEventRow, openTab, pressButton } from './support/app-actions';
import { backUpJournal, test } from './support/backup-actions';
import { pressPanelButton, selectPanelOption } from './support/device-actions';
import { expect } from './support/fixtures';
import { expectTimeline } from './support/launcher-actions';
import { backgroundApp, setPasscode, unlockApp } from './support/lock-actions';

async function confirmErase(app: Locator) {
	await pressButton(app, 'Erase journal');
	await pressButton(app, 'Erase everything');
}

test.beforeEach(async ({ app, page }) => {
	await createEvent(app, { title: 'Beach day' });
	await setPasscode(app);
	await openTab(app, 'Timeline');
	await getEventRow(app, 'Beach day').click();
	await backgroundApp(page);
	await pressButton(app, 'Forgot passcode?');
});

test('erases the journal after two confirmations', async ({ app, page }) => {
	await expect(app.getByText(/^There is no backup/)).toBeVisible();
	await confirmErase(app);
	await expectTimeline(app);
	await expect(app.getByText('No memories yet')).toBeVisible();
	await page.reload();
	await expect(app.getByText('No memories yet')).toBeVisible();
});

test('erases nothing after a double tap or a failed owner authentication', async ({
	app,
	page,
}) => {
	await getButton(app, 'Erase journal').dblclick({ delay: 50 });
	await selectPanelOption(page, 'Screen lock', 'fail');
	await pressButton(app, 'Forgot passcode?');
	await confirmErase(app);
	await expect(app.getByRole('alert')).toContainText('Nothing was erased.');
	await page.keyboard.press('Escape');
	await unlockApp(app);
	await expect(app.getByRole('heading', { name: 'Beach day' })).toBeVisible();
});

test('finishes an interrupted erase at the next launch', async ({ app, page }) => {
	await selectPanelOption(page, 'Screen lock', 'absent');
	await selectPanelOption(page, 'Secret store', 'unreadable');
	await confirmErase(app);
	await expect(app.getByRole('heading')).toHaveText(["Couldn't finish erasing"]);
	await selectPanelOption(page, 'Secret store', 'readable');
	await page.goto('/');
	await expect(app.getByText('No memories yet')).toBeVisible();
});

test('gives the date of the last backup and leaves the cloud unchanged', async ({
	app,
	page,
	listCloudFiles,
}) => {
	await pressButton(app, 'Cancel');
	await unlockApp(app);
	await pressButton(app, 'Back');
	await backUpJournal(app);
	const cloudFiles = await listCloudFiles('');
	expect(cloudFiles).not.toEqual([]);

	await backgroundApp(page);
	await pressButton(app, 'Forgot passcode?');
	await expect(app.getByText(/^Your last backup is from 7 Jan 2027, 12:\d\d/)).toBeVisible();
	await confirmErase(app);
	await expect(app.getByText('No memories yet')).toBeVisible();
	expect(await listCloudFiles('')).toEqual(cloudFiles);
});

test('keeps a damaged database behind the lock, and erases it', async ({ app, page }) => {
	await pressPanelButton(page, 'Damage the database');
	await expect(app.getByText(/couldn't check whether there is a backup/)).toBeVisible();
	await expect(app.getByText("Couldn't open your journal")).toBeAttached();
	await expect(app.getByText("Couldn't open your journal")).toBeHidden();
	await confirmErase(app);
	await expect(app.getByText('No memories yet')).toBeVisible();
});
