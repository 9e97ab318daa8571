import { writeFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import {
	createEvent,
	getButton,
	getEventRow,
	getVisibleText,
	openTab,
	pressButton,
} from './support/app-actions';
import { backUpJournal, setStoreMode, test } from './support/backup-actions';
import {
	loadJournal,
	operatePanel,
	pressPanelButton,
	selectPanelOption,
} from './support/device-actions';
import { expect } from './support/fixtures';
import { setPasscode, unlockApp } from './support/lock-actions';

const BACKUP_ROW_NAME = /^7 Jan 2027, 12:0\d 9 memories · 6 photos$/;

async function confirmRestore(app: Locator, expectedText: string) {
	await pressButton(app, BACKUP_ROW_NAME);
	await expect(app.getByRole('dialog')).toContainText(expectedText);
	await pressButton(app.getByRole('dialog'), 'Restore');
}

async function reinstallApp(page: Page) {
	await pressPanelButton(page, 'Reset');
	await expect(page.getByText('No memories yet')).toBeVisible();
}

async function expectRestoredTimeline(app: Locator) {
	await expect(getVisibleText(app, 'Restored 9 memories')).toBeVisible();
	await expect(getEventRow(app, 'First snow').locator('img')).not.toHaveJSProperty(
		'naturalWidth',
		0,
	);
}

test.beforeEach(async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await backUpJournal(app);
	await openTab(app, 'Timeline');
});

test('restores into a new installation, and rebuilds thumbnails, reminders, search and watch', async ({
	app,
	page,
}) => {
	await selectPanelOption(page, 'Notification permission', 'granted');
	await reinstallApp(page);
	await pressButton(app, 'Restore');
	await confirmRestore(app, '9 memories from this backup will replace your empty journal.');
	await expectRestoredTimeline(app);
	await operatePanel(page, async (panel) => {
		await expect(panel.getByRole('list', { name: 'Pending notifications' })).toContainText(
			'Our wedding',
		);
		await expect(panel.getByRole('group', { name: 'System search' })).toContainText(
			'9 items indexed',
		);
		await expect(panel.getByRole('region', { name: 'Watch screen' })).toContainText(
			'Flight to Kyoto',
		);
	});
});

test('replaces a changed journal from Settings, and keeps the passcode', async ({ app, page }) => {
	await createEvent(app, { title: 'After the backup' });
	await setPasscode(app);
	await pressButton(app, 'Restore');
	await confirmRestore(
		app,
		'9 memories from this backup will replace the 10 memories on this phone. 1 memory has been added or edited since then.',
	);
	await expectRestoredTimeline(app);
	await expect(getEventRow(app, 'After the backup')).toBeHidden();
	await page.reload();
	await unlockApp(app);
	await expect(getEventRow(app, 'First snow')).toBeVisible();
});

test('replaces nothing without the owner, or after Cancel', async ({ app, page }) => {
	await reinstallApp(page);
	await selectPanelOption(page, 'Screen lock', 'fail');
	await pressButton(app, 'Restore');
	await confirmRestore(app, '9 memories');
	const prompt = page.getByText('Screen lock prompt: Restore your journal');
	await expect(prompt).toBeVisible();
	await expect(prompt).toBeHidden();

	await selectPanelOption(page, 'Screen lock', 'absent');
	await setStoreMode(page, 'slow');
	await confirmRestore(app, '9 memories');
	await expect(app.getByRole('progressbar', { name: /of 5 photos/ })).toBeVisible();
	await pressButton(app, 'Cancel');
	await expect(getButton(app, BACKUP_ROW_NAME)).toBeVisible();
	await page.goto('/');
	await expect(getVisibleText(app, 'No memories yet')).toBeVisible();
});

test('counts the photos that the store lost', async ({ app, page, listCloudFiles }) => {
	await reinstallApp(page);
	await pressPanelButton(page, "Delete the cloud's photos");
	await expect.poll(() => listCloudFiles('photo.')).toEqual([]);
	await pressButton(app, 'Restore');
	await confirmRestore(app, "6 photos are missing from the backup and can't be restored.");
	await expect(getEventRow(app, 'First snow')).toBeVisible();
	await expect(app.getByRole('img', { name: 'Photo unavailable' })).toHaveCount(0);
});

test('refuses a damaged backup and one from a newer version, and deletes it on request', async ({
	app,
	page,
	listCloudFiles,
}) => {
	await reinstallApp(page);
	await writeFile((await listCloudFiles('snapshot.'))[0], 'damaged');
	await pressButton(app, 'Restore');
	await pressButton(app, BACKUP_ROW_NAME);
	await expect(app.getByRole('alert')).toContainText(
		"This backup is damaged. Try another one. Your journal wasn't changed.",
	);

	await writeFile(
		(await listCloudFiles('manifest.'))[0],
		'{"formatVersion":2,"schemaVersion":1}',
	);
	await setStoreMode(page, 'offline');
	await page.reload();
	await expect(getVisibleText(app, "Couldn't load your backups")).toBeVisible();
	await setStoreMode(page, 'working');
	await pressButton(app, 'Retry');
	await expect(getVisibleText(app, /^Made by a newer version of Daymark/)).toBeVisible();

	await pressButton(app, /^Delete backup from 7 Jan 2027/);
	await pressButton(app, 'Delete');
	await expect(getVisibleText(app, 'No backups found')).toBeVisible();
	expect(await listCloudFiles('')).toEqual([]);
});

test('the database error screen offers Retry and Restore', async ({ app, page }) => {
	await pressPanelButton(page, 'Fail to open the database once');
	await pressButton(app, 'Retry');
	await expect(getEventRow(app, 'First snow')).toBeVisible();

	await pressPanelButton(page, 'Damage the database');
	await pressButton(app, 'Retry');
	await pressButton(app, 'Restore');
	await pressButton(app, 'Back');
	await expect(getVisibleText(app, "Couldn't open your journal")).toBeVisible();
	await page.reload();
	await pressButton(app, 'Restore');
	await confirmRestore(app, "will replace the journal that couldn't be opened.");
	await expectRestoredTimeline(app);
});
