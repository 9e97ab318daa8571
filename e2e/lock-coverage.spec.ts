import { readdirSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import { getButton, getEventRow, openTab, pressButton } from './support/app-actions';
import { loadJournal, operatePanel, pressPanelButton } from './support/device-actions';
import { expect, test } from './support/fixtures';
import { backgroundApp, expectLocked, setPasscode, unlockApp } from './support/lock-actions';

const DIGITS = [...'1234567890'];
const BUTTON_NAMES = [...DIGITS, 'Delete digit', 'Forgot passcode?'];
const LOCK_TEXTS = ['Daymark', 'Enter your passcode', ...DIGITS, 'Forgot passcode?'];
const LOCK_ACCESSIBILITY_TREE = [
	'- heading "Daymark" [level=1]',
	'- text: Enter your passcode',
	'- img "0 digits entered"',
	...BUTTON_NAMES.map((name) => `- button "${name}"`),
].join('\n');

/** Paths such as `/event/[eventId]`. `/+not-found` stands for every unknown path. */
function listRoutePatterns() {
	return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
		.filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
		.map((path) => `/${path.replaceAll('\\', '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
}

/** Compares with the whole lock screen, so any other text or control fails. */
async function expectOnlyLockScreen(app: Locator) {
	await expectLocked(app);
	expect((await app.innerText()).split(/\n+/)).toEqual(LOCK_TEXTS);
	expect(await app.ariaSnapshot()).toBe(LOCK_ACCESSIBILITY_TREE);
	const focusableNames = await app.locator('*').evaluateAll((elements) =>
		elements.flatMap((element) => {
			element.focus({ preventScroll: true });
			return document.activeElement === element
				? [element.ariaLabel ?? element.textContent]
				: [];
		}),
	);
	expect(focusableNames).toEqual(BUTTON_NAMES);
}

async function readRouteId(page: Page, routeName: string) {
	await page.waitForURL(`/${routeName}/*`);
	return new URL(page.url()).pathname.split('/').at(-1) ?? '';
}

test.beforeEach(async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await setPasscode(app);
	await openTab(app, 'Timeline');
});

test('exposes only the lock screen on every route, at launch and after the timeout', async ({
	app,
	page,
}) => {
	test.slow();
	await getEventRow(app, 'Our wedding').click();
	const eventId = await readRouteId(page, 'event');
	await pressButton(app, 'Back');
	await openTab(app, 'Groups');
	await pressButton(app, /^Travel/);
	const groupId = await readRouteId(page, 'group');

	const renderedTexts = new Set<string>();
	await page.exposeFunction('recordText', (text: string) => void renderedTexts.add(text));
	await page.addInitScript(`
		new MutationObserver(() => recordText(document.getElementById('root')?.textContent ?? ''))
			.observe(document, { subtree: true, childList: true, characterData: true });
	`);

	const routePatterns = listRoutePatterns();
	expect(routePatterns).toEqual(expect.arrayContaining(['/', '/settings', '/event/[eventId]']));
	for (const pattern of routePatterns) {
		await test.step(pattern, async () => {
			const path = pattern.replace('[eventId]', eventId).replace('[groupId]', groupId);
			expect(path, 'every route parameter has a value').not.toContain('[');
			await page.goto('about:blank');
			renderedTexts.clear();
			await page.goto(`${path}?q=wedding`);
			await expectOnlyLockScreen(app);
			expect([...renderedTexts]).toEqual(['', LOCK_TEXTS.join('')]);

			await unlockApp(app);
			await expect(app).not.toBeEmpty();
			await backgroundApp(page);
			await expectOnlyLockScreen(app);
		});
	}
});

test('covers an open dialog, toast and sheet', async ({ app, page }) => {
	async function expectCovered(overlay: Locator) {
		await expect(overlay).toBeVisible();
		await backgroundApp(page);
		await expectOnlyLockScreen(app);
		await unlockApp(app);
		await expect(overlay).toBeVisible();
	}
	await getEventRow(app, 'Our wedding').click();
	await pressButton(app, 'Delete');
	await expectCovered(app.getByRole('dialog'));
	await pressButton(app.getByRole('dialog'), /^Delete/);
	await expectCovered(app.getByRole('status'));
	await pressButton(app, 'New memory');
	await pressButton(app, /^Tags/);
	await expectCovered(app.getByRole('dialog', { name: 'Tags' }));
});

test('covers the journal in the app switcher', async ({ app, page }) => {
	const wordmark = app.getByRole('heading', { name: 'Daymark' });
	await pressPanelButton(page, 'Open app switcher');
	expect(await wordmark.locator('..').boundingBox()).toEqual(await app.boundingBox());
	await expect(wordmark.locator('..')).toHaveCSS('background-color', 'rgb(245, 245, 245)');
	await operatePanel(page, (panel) =>
		expect(panel).toContainText('App switcher preview: hidden'),
	);
	await pressPanelButton(page, 'Close app switcher');
	await expect(wordmark).toBeHidden();
	await expect(getButton(app, 'New memory')).toBeVisible();
});
