import { expect, type Locator, type Page } from '@playwright/test';

import { fillNewEvent, getButton, getTextbox, pressButton, saveEditor } from './app-actions';
import { operatePanel } from './device-actions';

type Position = [latitude: number, longitude: number];

export function setDevicePosition(page: Page, [latitude, longitude]: Position) {
	return operatePanel(page, async (panel) => {
		await panel.getByLabel('Latitude').fill(String(latitude));
		await panel.getByLabel('Longitude').fill(String(longitude));
	});
}

/** Opens a new event's Place sheet from the Timeline. */
export async function openPlaceSheet(app: Locator, title = 'River walk') {
	await fillNewEvent(app, { title });
	await pressButton(app, /^Place/);
}

/** Starts and ends on the Timeline. */
export async function createEventAtPosition(
	app: Locator,
	title: string,
	position: Position,
	placeName = '',
) {
	await setDevicePosition(app.page(), position);
	await openPlaceSheet(app, title);
	await pressButton(app, 'Use current location');
	await expect(getButton(app, 'Remove coordinates')).toBeVisible();
	await getTextbox(app, 'Place name').fill(placeName);
	await pressButton(app, 'Done');
	await saveEditor(app);
	await pressButton(app, 'Back');
}
