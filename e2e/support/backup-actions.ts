import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { getVisibleText, openTab, pressButton } from './app-actions';
import { selectPanelOption } from './device-actions';
import { expect, test as base } from './fixtures';
import { getAccountDirectory } from '../../dev/backup/backup-request-handler';
import type { StoreMode } from '../../dev/backup/fake-backup-store';

export const test = base.extend<{ listCloudFiles: (prefix: string) => Promise<string[]> }>({
	/** Lists paths in this test's cloud account, which is deleted afterwards. */
	listCloudFiles: [
		async ({ app }, provideFixture) => {
			const directory = getAccountDirectory(
				await app.evaluate(
					() => JSON.parse(localStorage['daymark-device:cloud']).state.accountName,
				),
			);
			await provideFixture(async (prefix) =>
				(await readdir(directory))
					.filter((name) => name.startsWith(prefix))
					.map((name) => join(directory, name)),
			);
			await rm(directory, { recursive: true, force: true, maxRetries: 3 });
		},
		{ auto: true },
	],
});

export function setStoreMode(page: Page, mode: StoreMode) {
	return selectPanelOption(page, 'Cloud store', mode);
}

/** Starts on any tab and ends on Settings. */
export async function backUpJournal(app: Locator) {
	await openTab(app, 'Settings');
	await pressButton(app, 'Back up now');
	await expect(getVisibleText(app, 'Up to date')).toBeVisible();
}
