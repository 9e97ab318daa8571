import { test as base, expect, type Locator } from '@playwright/test';

import { startExportServer } from '../../dev/server/export-server';

/** Every test starts with the device clock running from this instant. */
const INITIAL_INSTANT = '2027-01-07T12:00:00Z';

export const test = base.extend<{ app: Locator }, { serverUrl: string }>({
	serverUrl: [
		async ({}, provideFixture) => {
			const server = await startExportServer();
			await provideFixture(server.url);
			server.close();
		},
		{ scope: 'worker' },
	],
	baseURL: ({ serverUrl }, provideFixture) => provideFixture(serverUrl),

	/** The app's screens, without the device panel, on a fresh installation. */
	app: [
		async ({ page }, provideFixture) => {
			const errors: string[] = [];
			page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
			page.on('console', (message) => {
				if (message.type() === 'error') errors.push(message.text());
			});
			await page.addInitScript((instant) => {
				if (!location.protocol.startsWith('http')) return;
				const state = { adjustmentMs: Date.parse(instant) - Date.now() };
				localStorage['daymark-device:clock'] ??= JSON.stringify({ state, version: 0 });
			}, INITIAL_INSTANT);
			await page.goto('/');
			await expect(page.getByText('No memories yet')).toBeVisible();
			await provideFixture(page.locator('#root'));
			expect(errors, 'console errors').toEqual([]);
		},
		{ auto: true },
	],
});

export { expect };
