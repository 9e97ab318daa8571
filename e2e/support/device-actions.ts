import { expect, type Locator, type Page } from '@playwright/test';

/** Opens the device panel, runs `operation` on it, and closes it. */
export async function operatePanel(page: Page, operation: (panel: Locator) => Promise<unknown>) {
	const toggle = page.getByRole('button', { name: 'Device panel' });
	if ((await toggle.getAttribute('aria-expanded')) !== 'true') await toggle.click();
	await operation(page.locator('#device-panel'));
	await toggle.click();
}

export function pressPanelButton(page: Page, name: string) {
	return operatePanel(page, (panel) => panel.getByRole('button', { name, exact: true }).click());
}

export function selectPanelOption(page: Page, label: string, option: string) {
	return operatePanel(page, (panel) =>
		panel.getByLabel(label, { exact: true }).selectOption(option),
	);
}

/** `dateTime` is `YYYY-MM-DDTHH:mm` in the device's time zone. */
export function setDeviceDateTime(page: Page, dateTime: string) {
	return operatePanel(page, (panel) => panel.getByLabel('Device date and time').fill(dateTime));
}

export function loadJournal(
	page: Page,
	content: 'sample journal' | '5,000 events' | '50,000 events',
) {
	return operatePanel(page, async (panel) => {
		await panel.getByRole('button', { name: `Load ${content}` }).click();
		await expect(panel.getByText('Finished.')).toBeVisible({ timeout: 300_000 });
	});
}
