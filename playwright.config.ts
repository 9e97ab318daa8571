import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/server/chromium';

export default defineConfig({
	testDir: 'e2e',
	outputDir: 'test-results/browser',
	fullyParallel: true,
	forbidOnly: true,
	workers: 2,
	retries: process.env.CI ? 1 : 0,
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		launchOptions: getChromiumLaunchOptions(),
		viewport: { width: 390, height: 844 },
		locale: 'en-GB',
		timezoneId: 'Europe/London',
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
	},
});
