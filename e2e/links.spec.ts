import type { Locator } from '@playwright/test';

import {
	createEvent,
	fillNewEvent,
	getButton,
	getEventRow,
	getTextbox,
	openTab,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { expect, test } from './support/fixtures';
import { expectTimeline, openLink, runQuickAction, START_TYPES } from './support/launcher-actions';

const SPECIAL_QUERY = 'R&D + C# 100% %41 東京 القاهرة 🎂';

/** Returns the event's link and ends on its detail. */
async function createLinkedEvent(app: Locator, title: string) {
	await fillNewEvent(app, { title });
	await saveEditor(app);
	await app.page().waitForURL('/event/*');
	return `daymark:/${new URL(app.page().url()).pathname}`;
}

for (const startType of [...START_TYPES, 'address bar'] as const) {
	const followLink = (app: Locator, url: string) =>
		startType === 'address bar'
			? app.page().goto(url.replace('daymark:/', ''))
			: openLink(app.page(), url, startType);

	test(`${startType}: each link opens its screen above the Timeline`, async ({ app }) => {
		const eventUrl = await createLinkedEvent(app, SPECIAL_QUERY);
		await pressButton(app, 'Back');
		await openTab(app, 'Settings');
		await followLink(app, eventUrl);
		await expect(app.getByRole('heading', { name: SPECIAL_QUERY })).toBeVisible();
		await pressButton(app, 'Back');
		await expectTimeline(app);

		for (const query of [SPECIAL_QUERY, '%41']) {
			await followLink(app, `daymark://search?q=${encodeURIComponent(query)}`);
			await expect(getTextbox(app, 'Search memories')).toHaveValue(query);
			await expect(getEventRow(app, SPECIAL_QUERY)).toBeVisible();
		}

		await followLink(app, 'daymark://new');
		await expect(getTextbox(app, 'Title')).toBeEmpty();
		await pressButton(app, 'Cancel');
		await expectTimeline(app);
	});

	test(`${startType}: a malformed link or a deleted event leads to the Timeline`, async ({
		app,
	}) => {
		const eventUrl = await createLinkedEvent(app, 'Beach day');
		await pressButton(app, 'Delete');
		await pressButton(app.getByRole('dialog'), 'Delete');
		await expect(app.getByRole('status')).toContainText('Memory deleted');
		for (const url of [eventUrl, 'daymark://event/%E0%A4%A']) {
			await followLink(app, url);
			await expect(app.getByRole('status')).toHaveText('Memory not found');
			await expectTimeline(app);
		}
		for (const path of ['unknown', 'event', 'event/a/b', 'new/extra?q=%', '%']) {
			await openTab(app, 'Groups');
			await followLink(app, `daymark://${path}`);
			await expectTimeline(app);
		}
	});
}

for (const startType of START_TYPES) {
	test(`${startType}: each quick action opens its screen once`, async ({ app, page }) => {
		await runQuickAction(page, 'New memory', startType);
		await expect(getTextbox(app, 'Title')).toBeEmpty();
		await runQuickAction(page, 'Search', startType);
		await expect(getTextbox(app, 'Search memories')).toBeEmpty();
		await runQuickAction(page, "Today's counters", startType);
		await expect(app.getByRole('heading', { name: "Today's counters" })).toBeVisible();
		await pressButton(app, 'Back');
		await expectTimeline(app);
		await page.reload();
		await createEvent(app, { title: 'Beach day' });
		await expectTimeline(app);
	});
}

test('links open above a draft and leave it intact', async ({ app, page }) => {
	await fillNewEvent(app, { title: 'Unsaved', notes: 'Half a thought' });
	await openLink(page, 'daymark://unknown');
	await openLink(page, 'daymark://event/unknown');
	await expect(app.getByRole('status')).toHaveText('Memory not found');
	await expect(getTextbox(app, 'Title')).toHaveValue('Unsaved');

	await openLink(page, 'daymark://new');
	await expect(getTextbox(app, 'Title')).toBeEmpty();
	await getTextbox(app, 'Title').fill('Second');
	await saveEditor(app);
	await pressButton(app, 'Back');
	await expect(getTextbox(app, 'Notes')).toHaveValue('Half a thought');

	await pressButton(app, 'Cancel');
	await expect(getButton(app, 'Discard')).toBeVisible();
	await openLink(page, 'daymark://search?q=second');
	await expect(getEventRow(app, 'Second')).toBeVisible();
	await expect(getButton(app, 'Discard')).toBeHidden();
	await pressButton(app, 'Back');
	await saveEditor(app);
	await expect(app.getByRole('heading', { name: 'Unsaved' })).toBeVisible();
});

test('Edit on a linked event returns to its open editor', async ({ app, page }) => {
	const eventUrl = await createLinkedEvent(app, 'Beach day');
	await pressButton(app, 'Edit');
	await getTextbox(app, 'Title').fill('Beach week');
	await openLink(page, eventUrl);
	await pressButton(app, 'Edit');
	await expect(getTextbox(app, 'Title')).toHaveValue('Beach week');
	await saveEditor(app);
	await pressButton(app, 'Back');
	await expectTimeline(app);
	await expect(getEventRow(app, 'Beach week')).toBeVisible();
});
