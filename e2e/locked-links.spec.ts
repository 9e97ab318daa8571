import {
	createEvent,
	fillNewEvent,
	getTextbox,
	pressButton,
	saveEditor,
} from './support/app-actions';
import {
	operatePanel,
	pressPanelButton,
	selectPanelOption,
	setDeviceDateTime,
} from './support/device-actions';
import { expect, test } from './support/fixtures';
import { expectTimeline, openLink, runQuickAction } from './support/launcher-actions';
import { backgroundApp, expectLocked, setPasscode, unlockApp } from './support/lock-actions';

test('acceptance 12: a link to an unknown event shows "Memory not found" after the unlock', async ({
	app,
	page,
}) => {
	const url = 'daymark://event/unknown';
	await setPasscode(app);
	for (const followLink of [
		() => openLink(page, url, 'cold'),
		() => page.goto('/event/unknown'),
		async () => {
			await expect(app.getByRole('status')).toBeHidden();
			await backgroundApp(page);
			await openLink(page, url);
		},
	]) {
		await followLink();
		await expectLocked(app);
		await expect(app.getByText('Memory not found')).toHaveCount(0);
		await unlockApp(app);
		await expect(app.getByRole('status')).toHaveText('Memory not found');
		await expectTimeline(app);
	}
});

test('a link that resumes the app after the lock timeout waits for the unlock', async ({
	app,
	page,
}) => {
	await setPasscode(app);
	await page.evaluate(() => {
		Object.defineProperty(document, 'hidden', { value: true });
		document.dispatchEvent(new Event('visibilitychange'));
	});
	await pressPanelButton(page, 'Skip 1 hour');
	await openLink(page, 'daymark://new');
	await expectLocked(app);
	await expect(page).toHaveURL('/settings');
	await unlockApp(app);
	await expect(getTextbox(app, 'Title')).toBeEmpty();
});

test('only the latest intent runs after the unlock, and only once', async ({ app, page }) => {
	await setPasscode(app);
	await openLink(page, 'daymark://new', 'cold');
	await expectLocked(app);
	await runQuickAction(page, "Today's counters");
	await unlockApp(app);
	await expect(app.getByRole('heading', { name: "Today's counters" })).toBeVisible();
	await pressButton(app, 'Back');
	await backgroundApp(page);
	await unlockApp(app);
	await createEvent(app, { title: 'Beach day' });
	await expectTimeline(app);
});

test('a path typed while locked opens after the unlock', async ({ app, page }) => {
	await setPasscode(app);
	await page.goto('/search?q=a%26b%2B%23%2541%E6%9D%B1&q=ignored');
	await unlockApp(app);
	await expect(getTextbox(app, 'Search memories')).toHaveValue('a&b+#%41東');
	await page.reload();
	await unlockApp(app);
	await expect(getTextbox(app, 'Search memories')).toHaveValue('a&b+#%41東');
	await pressButton(app, 'Back');
	await expectTimeline(app);
	await page.goto('/no/such/route');
	await unlockApp(app);
	await expectTimeline(app);
});

test('a notification tapped before the first unlock opens its event', async ({ app, page }) => {
	await selectPanelOption(page, 'Notification permission', 'granted');
	await fillNewEvent(app, { title: 'Concert', date: '2027-02-10' });
	await pressButton(app, /^Reminder/);
	await pressButton(app, 'Add reminder');
	await pressButton(app, 'Done');
	await saveEditor(app);
	await pressButton(app, 'Back');
	await setPasscode(app);
	await setDeviceDateTime(page, '2027-02-11T12:00');
	await page.reload();
	await expectLocked(app);
	await operatePanel(page, (panel) =>
		panel.getByRole('list', { name: 'Delivered notifications' }).getByRole('button').click(),
	);
	await unlockApp(app);
	await expect(app.getByRole('heading', { name: 'Concert' })).toBeVisible();
	await pressButton(app, 'Back');
	await expectTimeline(app);
});
