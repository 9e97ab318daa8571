import { expect, type Locator, type Page } from '@playwright/test';

import { pressButton } from './app-actions';
import { operatePanel } from './device-actions';

export const START_TYPES = ['warm', 'cold'] as const;

type StartType = (typeof START_TYPES)[number];

async function launchFromPanel(
	page: Page,
	startType: StartType,
	launchApp: (panel: Locator) => Promise<void>,
) {
	if (startType === 'warm') return operatePanel(page, launchApp);
	// The reload closes the panel.
	await page.getByRole('button', { name: 'Device panel' }).click();
	await page.getByLabel('App start').selectOption(startType);
	await Promise.all([page.waitForEvent('load'), launchApp(page.locator('#device-panel'))]);
}

export function openLink(page: Page, url: string, startType: StartType = 'warm') {
	return launchFromPanel(page, startType, async (panel) => {
		await panel.getByLabel('Link URL').fill(url);
		await pressButton(panel, 'Open link');
	});
}

export function runQuickAction(page: Page, title: string, startType: StartType = 'warm') {
	return launchFromPanel(page, startType, (panel) =>
		panel.getByRole('group', { name: 'Quick actions' }).getByText(title).click(),
	);
}

export function openSystemSearchResult(page: Page, query: string, startType: StartType = 'warm') {
	return launchFromPanel(page, startType, async (panel) => {
		await panel.getByLabel('Spotlight query').fill(query);
		await panel.getByRole('group', { name: 'System search' }).getByRole('button').click();
	});
}

export async function expectTimeline(app: Locator) {
	await expect(app.getByRole('tab', { name: 'Timeline', selected: true })).toBeVisible();
	await expect(app.page()).toHaveURL('/');
}
