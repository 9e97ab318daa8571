import type { Page } from '@playwright/test';

import { createEvent, getTextbox, pressButton, saveEditor } from './support/app-actions';
import { loadJournal, operatePanel } from './support/device-actions';
import { expect, test } from './support/fixtures';
import {
	expectTimeline,
	openSystemSearchResult,
	runQuickAction,
	START_TYPES,
} from './support/launcher-actions';
import { backgroundApp, setPasscode, unlockApp } from './support/lock-actions';

function expectPublished(page: Page, indexStatus: string, shortcutTitles: string[]) {
	return operatePanel(page, async (panel) => {
		await expect(panel.getByText(/ indexed$/)).toHaveText(indexStatus);
		await expect(panel.getByRole('button', { name: /^Shortcut/ })).toHaveText(
			shortcutTitles.map((title) => `Shortcut: ${title}`),
		);
	});
}

for (const startType of START_TYPES) {
	test(`${startType}: a search result and a shortcut open their event`, async ({ app, page }) => {
		await createEvent(app, { title: 'Beach day' });
		await createEvent(app, { title: 'Concert' });
		await openSystemSearchResult(page, 'beach', startType);
		await expect(app.getByRole('heading', { name: 'Beach day' })).toBeVisible();
		await runQuickAction(page, 'Concert', startType);
		await expect(app.getByRole('heading', { name: 'Concert' })).toBeVisible();
		await pressButton(app, 'Back');
		await expectTimeline(app);
	});
}

test('the index and the shortcuts follow an edit and a deletion', async ({ app, page }) => {
	await createEvent(app, { title: 'Beach day' });
	await openSystemSearchResult(page, '7 January 2027');
	await pressButton(app, 'Edit');
	await getTextbox(app, 'Title').fill('Picnic');
	await saveEditor(app);
	await expectPublished(page, '1 item indexed', ['Picnic']);
	await openSystemSearchResult(page, 'picnic');
	await pressButton(app, 'Delete');
	await pressButton(app.getByRole('dialog'), 'Delete');
	await expectPublished(page, '0 items indexed', []);
});

test('a passcode hides events until "Hide from search" is turned off', async ({ app, page }) => {
	await createEvent(app, { title: 'Beach day' });
	await expectPublished(page, '1 item indexed', ['Beach day']);
	await setPasscode(app);
	await expectPublished(page, '0 items indexed', []);
	await app.getByRole('switch', { name: 'Hide from search' }).click();
	await expectPublished(page, '1 item indexed', ['Beach day']);
	await openSystemSearchResult(page, 'beach', 'cold');
	await unlockApp(app);
	await expect(app.getByRole('heading', { name: 'Beach day' })).toBeVisible();

	await backgroundApp(page);
	for (const name of ['Forgot passcode?', 'Erase journal', 'Erase everything'])
		await pressButton(app, name);
	await expectPublished(page, '0 items indexed', []);
});

test('replacing the journal rebuilds the index', async ({ app, page }) => {
	await createEvent(app, { title: 'Beach day' });
	await loadJournal(page, '5,000 events');
	await operatePanel(page, (panel) =>
		expect(panel.getByText(/ indexed$/)).toHaveText('5,000 items indexed'),
	);
});
