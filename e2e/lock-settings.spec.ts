import { getButton, openTab, pressButton } from './support/app-actions';
import { loadJournal, operatePanel, selectPanelOption } from './support/device-actions';
import { expect, test } from './support/fixtures';
import {
	backgroundApp,
	enableBiometrics,
	enterNewPasscode,
	enterPasscode,
	enterWrongPasscodes,
	getBiometricSwitch,
	setPasscode,
	unlockApp,
} from './support/lock-actions';

test('sets a passcode only when both entries match', async ({ app, page }) => {
	await openTab(app, 'Settings');
	await pressButton(app, /^Set passcode/);
	await enterNewPasscode(app, '12345', '12346');
	await expect(app.getByText("Those didn't match. Start again.")).toBeVisible();
	await enterPasscode(app, '000');
	await expect(getButton(app, 'Continue')).toBeDisabled();
	for (const name of ['9', 'Delete digit', '7', '7', 'Continue']) await pressButton(app, name);
	await enterPasscode(app, '00077');
	await expect(getButton(app, 'Change passcode')).toBeVisible();
	await page.reload();
	await unlockApp(app, '00077');
});

test('changes and removes the passcode after the current one is entered', async ({ app, page }) => {
	await setPasscode(app);
	await enableBiometrics(app);
	await pressButton(app, 'Change passcode');
	await enterPasscode(app);
	await enterNewPasscode(app, '987654');
	await expect(app.getByText('Passcode changed')).toBeVisible();

	await pressButton(app, 'Remove passcode');
	await enterPasscode(app, '123400');
	await expect(app.getByText('Wrong passcode. Try again.')).toBeVisible();
	await enterPasscode(app, '987654');
	await expect(getBiometricSwitch(app)).toBeDisabled();
	await expect(getBiometricSwitch(app)).not.toBeChecked();
	await page.reload();
	await expect(getButton(app, /^Set passcode/)).toBeVisible();
});

test('shares the attempt limit with the lock screen', async ({ app, page }) => {
	await setPasscode(app);
	await pressButton(app, 'Remove passcode');
	await enterWrongPasscodes(app, 5);
	await expect(app.getByText(/^Too many tries/)).toBeVisible();
	await backgroundApp(page);
	await enterWrongPasscodes(app, 1);
	await expect(
		app.getByText(/Try again in (1:00|0:[3-5]\d)/).filter({ visible: true }),
	).toBeVisible();
});

test('disables the biometric switch with the reason', async ({ app, page }) => {
	await setPasscode(app);
	for (const [mode, reason] of [
		['absent', 'Not available on this phone.'],
		['unenrolled', 'No fingerprint or face is enrolled on this phone.'],
	] as const) {
		await selectPanelOption(page, 'Biometrics', mode);
		await expect(getBiometricSwitch(app)).toContainText(reason);
		await expect(getBiometricSwitch(app)).toBeDisabled();
	}
});

test('hides content outside the app until a privacy switch is turned off', async ({
	app,
	page,
}) => {
	function expectExposure(hasShortcuts: boolean, hasWatchTitles: boolean) {
		return operatePanel(page, async (panel) => {
			const watchTitle = panel
				.getByRole('region', { name: 'Watch screen' })
				.getByText('Our wedding');
			await expect(getButton(panel, /^Shortcut/).first()).toBeVisible({
				visible: hasShortcuts,
			});
			await expect(watchTitle.first()).toBeVisible({ visible: hasWatchTitles });
		});
	}
	await loadJournal(page, 'sample journal');
	await expectExposure(true, true);
	await setPasscode(app);
	await expectExposure(false, false);
	await app.getByRole('switch', { name: 'Hide from search', checked: true }).click();
	await expectExposure(true, false);
	await app.getByRole('switch', { name: /^Hide titles/, checked: true }).click();
	await expectExposure(true, true);
});
