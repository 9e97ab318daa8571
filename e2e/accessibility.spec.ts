import AxeBuilder from '@axe-core/playwright';

import {
	createEvent,
	fillNewEvent,
	getButton,
	getTextbox,
	openTab,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { backUpJournal, test } from './support/backup-actions';
import { loadJournal } from './support/device-actions';
import { expect } from './support/fixtures';
import { backgroundApp, enterNewPasscode, expectLocked } from './support/lock-actions';
import { addPhotos } from './support/photo-actions';

const LONG_TITLE =
	'The day we finally drove all the way up the coast road to see the lighthouse, the seals and the midnight sun together!!!';
const SETTLE_DELAY_MS = 500;

const APPEARANCES = [
	{ colorScheme: 'light', swatchName: 'Neutral', viewport: { width: 320, height: 640 } },
	{ colorScheme: 'dark', swatchName: 'Cobalt', viewport: { width: 390, height: 844 } },
] as const;

/** Also writes a screenshot to the test's output directory, for a visual review. */
async function auditScreen(app, screenName: string) {
	const page = app.page();
	await page.waitForTimeout(SETTLE_DELAY_MS);
	await page.screenshot({ path: test.info().outputPath(`${screenName}.png`) });
	const { violations } = await new AxeBuilder({ page })
		.include('#root')
		.setLegacyMode()
		.analyze();
	const findings = violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
	expect.soft(findings, screenName).toEqual([]);
}

async function auditOverlay(
	app,
	screenName: string,
	openerName: string | RegExp,
	closerName: string,
) {
	await pressButton(app, openerName);
	await expect(getButton(app, closerName)).toBeVisible();
	await auditScreen(app, screenName);
	await pressButton(app, closerName);
}

async function auditTabs(app) {
	await auditOverlay(app, 'counters', "Today's counters", 'Back');
	await pressButton(app, 'Search memories');
	await getTextbox(app, 'Search memories').fill('ri');
	await auditScreen(app, 'search');
	await pressButton(app, 'Back');
	for (const tabName of ['Timeline', 'Calendar', 'Map', 'Groups', 'Settings']) {
		await openTab(app, tabName);
		await auditScreen(app, tabName.toLowerCase());
	}
	await auditOverlay(app, 'tags', 'Manage tags', 'Back');
	await auditOverlay(app, 'export', 'Export as PDF', 'Back');
}

for (const { swatchName, ...contextOptions } of APPEARANCES) {
	test.describe(`${contextOptions.colorScheme} ${swatchName} at ${contextOptions.viewport.width}`, () => {
		test.use(contextOptions);
		test.slow();
		test.beforeEach(async ({ app, page }, { title }) => {
			if (!title.startsWith('empty')) await loadJournal(page, 'sample journal');
			await openTab(app, 'Settings');
			await app.getByRole('radio', { name: swatchName }).click();
			await openTab(app, 'Timeline');
		});

		test('empty screens have no serious violation', async ({ app }) => {
			await auditTabs(app);
			await auditOverlay(app, 'restore', /^Restore/, 'Back');
		});

		test('full screens have no serious violation', async ({ app }) => {
			await createEvent(app, {
				title: LONG_TITLE,
				date: '2200-12-31',
				tags: ['w'.repeat(30)],
			});
			await auditTabs(app);
			await pressButton(app, 'Manage tags');
			await auditOverlay(app, 'tag-editor', /^www/, 'Cancel');
			await pressButton(app, 'Back');
			await openTab(app, 'Map');
			await auditOverlay(app, 'pin-preview', /^Flight to Kyoto at/, 'Close');
			await openTab(app, 'Groups');
			await pressButton(app, /^Travel/);
			await pressButton(app, 'Edit group');
			await getTextbox(app, 'Group name').fill(LONG_TITLE.slice(0, 40));
			await auditScreen(app, 'group-editor');
			await pressButton(app, 'Save');
			await auditScreen(app, 'group-timeline');
		});

		test('editor and detail have no serious violation', async ({ app }) => {
			await fillNewEvent(app, {
				title: LONG_TITLE,
				notes: `${LONG_TITLE}\n`.repeat(82),
				tags: ['w'.repeat(30)],
			});
			await addPhotos(app, ['cases/spec-example.jpg', 'cases/offset-blank.jpg']);
			await auditScreen(app, 'editor');
			await pressButton(app, 'Use details');
			for (const rowName of ['Photo.1', 'Date', 'Place', 'Group', 'Tags', 'People']) {
				await auditOverlay(app, `sheet-${rowName}`, new RegExp(`^${rowName}`), 'Done');
			}
			await pressButton(app, /^Reminder/);
			await auditOverlay(app, 'sheet-Reminder', 'Add reminder', 'Done');
			await pressButton(app, /^Date/);
			await auditOverlay(app, 'month-picker', /choose year/, 'Done');
			await auditOverlay(app, 'discard', 'Cancel', 'Keep editing');
			await saveEditor(app);
			await auditScreen(app, 'detail');
			await auditOverlay(app, 'viewer', /photo 1 of 2/i, 'Close');
			await getButton(app, /^Yearly/).scrollIntoViewIfNeeded();
			await auditScreen(app, 'detail-end');
			await auditOverlay(app, 'delete', 'Delete', 'Cancel');
		});

		test('backup and lock have no serious violation', async ({ app, page }) => {
			await backUpJournal(app);
			await auditScreen(app, 'backup-settings');
			await auditOverlay(app, 'restore', /^Restore/, 'Back');
			await pressButton(app, /^Set passcode/);
			await auditScreen(app, 'passcode-sheet');
			await enterNewPasscode(app, '1234');
			await getButton(app, 'Change passcode').scrollIntoViewIfNeeded();
			await auditScreen(app, 'lock-settings');
			await backgroundApp(page);
			await expectLocked(app);
			await auditScreen(app, 'lock');
			await pressButton(app, 'Forgot passcode?');
			await auditScreen(app, 'erase');
		});
	});
}
