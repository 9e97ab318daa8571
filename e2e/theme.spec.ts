import { getButton, openTab, pressButton } from './support/app-actions';
import { expect, test } from './support/fixtures';

const COBALT = 'rgb(47, 91, 199)';

test('applies a theme at once, and from the first frame after a restart', async ({ app, page }) => {
	await openTab(app, 'Settings');
	await pressButton(app, 'Dark');
	await app.getByRole('radio', { name: 'Cobalt' }).click();
	await expect(app.getByRole('tablist')).toHaveCSS('background-color', COBALT);

	await page.addInitScript(() => {
		globalThis.observedColours = new Set();
		new MutationObserver(() => {
			const elements = ['[role="tablist"]', `[aria-label="Today's counters"]`].map(
				(selector) => document.querySelector(selector),
			);
			if (elements.every(Boolean))
				globalThis.observedColours.add(
					elements.map((element) => getComputedStyle(element).backgroundColor).join(),
				);
		}).observe(document, { subtree: true, childList: true, attributes: true });
	});
	await page.goto('/');
	await expect(getButton(app, 'New memory')).toHaveCSS('background-color', COBALT);
	expect(await page.evaluate(() => [...globalThis.observedColours])).toEqual([
		`${COBALT},rgb(24, 24, 27)`,
	]);
});

test('follows the system colour scheme by default', async ({ app, page }) => {
	await expect(app.getByRole('tablist')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
	await page.emulateMedia({ colorScheme: 'dark' });
	await expect(app.getByRole('tablist')).toHaveCSS('background-color', 'rgb(24, 24, 27)');
});
