import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openTab, pressButton } from './app-actions';
import { operatePanel } from './device-actions';

const TEST_PASSCODE = '1234';

/** Presses each digit on the visible keypad. */
export async function enterPasscode(app: Locator, passcode = TEST_PASSCODE) {
	await expect(app.getByRole('img', { name: '0 digits entered' })).toBeVisible();
	for (const digit of passcode) await pressButton(app, digit);
}

/** Starts on any tab and ends on Settings, unlocked. */
export async function setPasscode(app: Locator, passcode = TEST_PASSCODE) {
	await openTab(app, 'Settings');
	await pressButton(app, /^Set passcode/);
	await enterNewPasscode(app, passcode);
	await expect(getButton(app, 'Change passcode')).toBeVisible();
}

export async function enterNewPasscode(app: Locator, passcode: string, repetition = passcode) {
	await expect(getButton(app, 'Continue')).toBeVisible();
	await enterPasscode(app, passcode);
	await pressButton(app, 'Continue');
	await enterPasscode(app, repetition);
}

export function expectLocked(app: Locator) {
	return expect(getButton(app, 'Forgot passcode?')).toBeVisible();
}

export async function unlockApp(app: Locator, passcode = TEST_PASSCODE) {
	await expectLocked(app);
	await enterPasscode(app, passcode);
	await expect(getButton(app, 'Forgot passcode?')).toBeHidden();
}

export function backgroundApp(page: Page, durationSeconds = 120) {
	return operatePanel(page, async (panel) => {
		await panel.getByLabel('Seconds in background').fill(String(durationSeconds));
		await pressButton(panel, 'Background the app');
	});
}

export function getBiometricSwitch(app: Locator) {
	return app.getByRole('switch', { name: 'Unlock with biometrics' });
}

/** Starts and ends on Settings. */
export async function enableBiometrics(app: Locator) {
	await getBiometricSwitch(app).click();
	await enterPasscode(app);
	await expect(getBiometricSwitch(app)).toBeChecked();
}

export async function enterWrongPasscodes(app: Locator, attemptCount: number) {
	for (let index = 0; index < attemptCount; index++) await enterPasscode(app, '1111');
}
