import {
	getButton,
	getEventRow,
	getTextbox,
	getVisibleText,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { loadJournal, selectPanelOption } from './support/device-actions';
import { expect, test } from './support/fixtures';
import { createEventAtPosition, openPlaceSheet, setDevicePosition } from './support/place-actions';

const BILBAO_TEXT = '43.2630° N, 2.9350° W';

test('saves a name and coordinates, and removes each alone', async ({ app, page }) => {
	await createEventAtPosition(app, 'River walk', [43.263, -2.935], 'Old town');
	await page.reload();
	await getEventRow(app, 'River walk').click();
	await expect(app.getByRole('img', { name: `Pin at ${BILBAO_TEXT}` })).toBeVisible();
	await expect(getVisibleText(app, 'Old town')).toBeVisible();

	await pressButton(app, 'Edit');
	await pressButton(app, `Place ${BILBAO_TEXT} Old town`);
	await pressButton(app, 'Remove place name');
	await pressButton(app, 'Done');
	await pressButton(app, `Place ${BILBAO_TEXT} Add a name`);
	await getTextbox(app, 'Place name').pressSequentially('Casco Viejo');
	await pressButton(app, 'Remove coordinates');
	await pressButton(app, 'Done');
	await saveEditor(app);
	await expect(getVisibleText(app, 'Casco Viejo')).toBeVisible();
	await expect(app.getByRole('img', { name: /^Pin at/ })).toBeHidden();
});

test('searches saved places while the location permission is denied', async ({ app, page }) => {
	await createEventAtPosition(app, 'Carnival', [-23.5505, -46.6333], 'São Paulo');
	await selectPanelOption(page, 'Location permission', 'denied');
	await openPlaceSheet(app);
	await getTextbox(app, 'Place name').fill('rio');
	await expect(getVisibleText(app, /^None match/)).toBeVisible();
	await expect(getButton(app, 'Use current location')).toBeHidden();

	await getTextbox(app, 'Place name').fill('sao');
	await pressButton(app, /^São Paulo/);
	await pressButton(app, 'Done');
	await expect(getButton(app, 'Place 23.5505° S, 46.6333° W São Paulo')).toBeVisible();
});

test('suggests a saved name within 200 m without filling it in', async ({ app, page }) => {
	await createEventAtPosition(app, 'Museum', [43.263, -2.935], 'Bilbao');
	await setDevicePosition(page, [43.2645, -2.935]);
	await openPlaceSheet(app);
	await pressButton(app, 'Use current location');
	await expect(getVisibleText(app, 'Near your saved place “Bilbao”')).toBeVisible();
	await expect(getTextbox(app, 'Place name')).toHaveValue('');

	await pressButton(app, 'Use name');
	await pressButton(app, 'Done');
	await expect(getButton(app, 'Place 43.2645° N, 2.9350° W Bilbao')).toBeVisible();
});

test('takes coordinates from a photo', async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await getEventRow(app, 'Our wedding').click();
	await pressButton(app, 'Edit');
	await pressButton(app, /^Place/);
	await pressButton(app, 'Remove coordinates');
	await pressButton(app.getByRole('dialog'), /^Photo 1/);
	await pressButton(app, 'Done');
	await expect(getButton(app, 'Place 38.7223° N, 9.1393° W Lisbon')).toBeVisible();
});

test('explains a position that is unavailable or times out', async ({ app, page }) => {
	await selectPanelOption(page, 'Location signal', 'location off');
	await openPlaceSheet(app);
	await pressButton(app, 'Use current location');
	await expect(app.getByText('Check that location is turned on')).toBeVisible();

	await selectPanelOption(page, 'Location signal', 'no signal');
	await pressButton(app, 'Use current location');
	await expect(getButton(app, 'Finding your location…')).toBeDisabled();
	await expect(app.getByText('It took too long.')).toBeVisible({ timeout: 30_000 });
	await expect(getButton(app, 'Use current location')).toBeEnabled();
});

test('Save waits for a pending position', async ({ app, page }) => {
	await selectPanelOption(page, 'Location signal', 'slow');
	await openPlaceSheet(app);
	await pressButton(app, 'Use current location');
	await pressButton(app, 'Done');
	await saveEditor(app);
	await expect(app.getByRole('img', { name: `Pin at ${BILBAO_TEXT}` })).toBeVisible();
});

test('a pending position does not replace a place chosen later', async ({ app, page }) => {
	await loadJournal(page, 'sample journal');
	await selectPanelOption(page, 'Location signal', 'slow');
	await openPlaceSheet(app);
	await pressButton(app, 'Use current location');
	await pressButton(app, /^Kyoto/);
	await pressButton(app, 'Done');
	await saveEditor(app);
	await expect(app.getByRole('img', { name: 'Pin at 35.0116° N, 135.7681° E' })).toBeVisible();
});
