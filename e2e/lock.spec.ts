import { fillNewEvent, getButton, getTextbox, openTab, pressButton } from './support/app-actions';
import {
	operatePanel,
	pressPanelButton,
	selectPanelOption,
	setDeviceDateTime,
} from './support/device-actions';
import { expect, test } from './support/fixtures';
import {
	backgroundApp,
	enableBiometrics,
	enterWrongPasscodes,
	expectLocked,
	setPasscode,
	unlockApp,
} from './support/lock-actions';

test.beforeEach(({ app }) => setPasscode(app));

test('acceptance 5: two minutes in the background lock, and five wrong tries start a cooldown', async ({
	app,
	page,
}) => {
	await backgroundApp(page, 120);
	await expectLocked(app);
	await enterWrongPasscodes(app, 4);
	await expect(app.getByText('Wrong passcode. Try again.')).toBeVisible();
	// `waitForFunction` polls on every frame, so it observes the countdown's first second.
	await Promise.all([
		page.waitForFunction(() => document.body.innerText.includes('Try again in 0:30')),
		enterWrongPasscodes(app, 1),
	]);
	await expect(app.getByText(/^Too many tries. Try again in 0:[12]\d$/)).toBeVisible();
	await expect(getButton(app, '1')).toBeDisabled();

	await pressPanelButton(page, 'Skip 1 minute');
	await unlockApp(app);
	await expect(getButton(app, 'Change passcode')).toBeVisible();
});

test('acceptance 6: the biometric prompt unlocks a relaunch without the keypad', async ({
	app,
	page,
}) => {
	await enableBiometrics(app);
	await page.goto('/');
	await expect(app.getByText('No memories yet')).toBeVisible();
	await operatePanel(page, (panel) =>
		expect(panel).toContainText('System prompts since launch: 1'),
	);
});

test('falls back to the keypad after one failed biometric prompt', async ({ app, page }) => {
	await enableBiometrics(app);
	await selectPanelOption(page, 'Biometrics', 'fail');
	await page.goto('/');
	await unlockApp(app);
	await operatePanel(page, (panel) =>
		expect(panel).toContainText('System prompts since launch: 1'),
	);

	await backgroundApp(page);
	await expectLocked(app);
	await selectPanelOption(page, 'Biometrics', 'succeed');
	await pressButton(app, 'Unlock with biometrics');
	await expect(app.getByText('No memories yet')).toBeVisible();
});

test('keeps the cooldown across a clock change, a relaunch and a reboot', async ({ app, page }) => {
	const countdown = app.getByText(/Try again in (1:00|0:[3-5]\d)/);
	await backgroundApp(page);
	await enterWrongPasscodes(app, 5);
	await expect(getButton(app, '1')).toBeDisabled();
	await pressPanelButton(page, 'Skip 1 minute');
	await enterWrongPasscodes(app, 1);
	await expect(countdown).toBeVisible();

	await setDeviceDateTime(page, '2030-01-01T12:00');
	await page.reload();
	await expect(getButton(app, '1')).toBeDisabled();

	await page.getByRole('button', { name: 'Device panel' }).click();
	await Promise.all([
		page.waitForEvent('load'),
		page.getByRole('button', { name: 'Reboot the phone' }).click(),
	]);
	await expect(countdown).toBeVisible();
	await pressPanelButton(page, 'Skip 1 minute');
	await unlockApp(app);
});

test('returns to an open draft and sheet, which keys and back did not reach', async ({
	app,
	page,
}) => {
	await openTab(app, 'Timeline');
	await fillNewEvent(app, { title: 'Half written' });
	await pressButton(app, /^Tags/);
	await getTextbox(app, 'Tag name').fill('summ');
	await backgroundApp(page, 45);
	await expect(getTextbox(app, 'Tag name')).toBeVisible();

	await backgroundApp(page, 60);
	await expectLocked(app);
	await page.keyboard.press('Escape');
	await page.keyboard.type('xyz');
	await unlockApp(app);
	await expect(getTextbox(app, 'Tag name')).toHaveValue('summ');
	await pressButton(app, 'Done');
	await expect(getTextbox(app, 'Title')).toHaveValue('Half written');
});

test('stays locked and offers Retry while the secret store is unreadable', async ({
	app,
	page,
}) => {
	await selectPanelOption(page, 'Secret store', 'unreadable');
	await page.goto('/');
	await pressButton(app, 'Retry');
	await expect(app.getByRole('heading')).toHaveText(['Daymark is locked']);
	await selectPanelOption(page, 'Secret store', 'readable');
	await pressButton(app, 'Retry');
	await unlockApp(app);
	await expect(app.getByText('No memories yet')).toBeVisible();
});

test('is unlocked after a reinstallation that kept the secret store', async ({ app, page }) => {
	await backgroundApp(page);
	await expectLocked(app);
	await pressPanelButton(page, 'Reset');
	await openTab(app, 'Settings');
	await expect(getButton(app, /^Set passcode/)).toBeVisible();
});
