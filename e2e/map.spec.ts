import type { Locator } from '@playwright/test';

import {
	createEvent,
	getButton,
	getEventRow,
	getEventRows,
	getVisibleText,
	openTab,
	pressButton,
} from './support/app-actions';
import { loadJournal } from './support/device-actions';
import { expect, test } from './support/fixtures';
import { createEventAtPosition } from './support/place-actions';

function getPins(app: Locator) {
	return app.getByRole('group', { name: 'Map' }).getByRole('button');
}

test('counts the events without coordinates', async ({ app }) => {
	await createEvent(app, { title: 'No place' });
	await openTab(app, 'Map');
	await expect(getVisibleText(app, 'No pins yet')).toBeVisible();
	await expect(getVisibleText(app, '1 memory has no coordinates')).toBeVisible();
});

test('opens a cluster, a preview and the detail without a network request', async ({
	app,
	page,
}) => {
	await loadJournal(page, 'sample journal');
	const requestedUrls: string[] = [];
	page.on('request', (request) => requestedUrls.push(request.url()));
	await openTab(app, 'Map');
	await expect(getVisibleText(app, '3 memories have no coordinates')).toBeVisible();
	await expect(getButton(app, /^Flight to Kyoto at/)).toBeInViewport({ ratio: 1 });

	await pressButton(app, /^4 memories around/);
	await expect(getPins(app)).toHaveCount(4);
	await pressButton(app, 'Bilbao by the river at 43.2630° N, 2.9350° W');
	await getEventRow(app.getByRole('dialog', { name: '1 memory' }), 'Bilbao by the river').click();
	await expect(app.getByRole('heading', { name: 'Bilbao by the river' })).toBeVisible();

	await pressButton(app, 'Back');
	await pressButton(app, 'Close');
	await expect(getPins(app)).toHaveCount(4);
	await pressButton(app, 'Show all pins');
	await expect(getButton(app, /^Flight to Kyoto at/)).toBeInViewport({ ratio: 1 });
	expect(requestedUrls.filter((url) => url.startsWith('http'))).toEqual([]);
});

test('lists the events at identical coordinates, without deleted ones', async ({ app }) => {
	await createEventAtPosition(app, 'Breakfast', [51.5, -0.12], 'Home');
	await createEventAtPosition(app, 'Dinner', [51.5, -0.12], 'Home');
	await openTab(app, 'Map');
	await pressButton(app, '2 memories at 51.5000° N, 0.1200° W');
	await expect(getEventRows(app.getByRole('dialog', { name: '2 memories' }))).toHaveCount(2);

	await getEventRow(app, 'Dinner').click();
	await pressButton(app, 'Delete');
	await pressButton(app.getByRole('dialog'), 'Delete');
	await pressButton(app.getByRole('dialog', { name: '1 memory' }), 'Close');
	await expect(getPins(app)).toHaveAccessibleName('Breakfast at 51.5000° N, 0.1200° W');
});

test('fits pins on both sides of the date line', async ({ app }) => {
	await createEventAtPosition(app, 'Suva', [-18.1416, 178.4419]);
	await openTab(app, 'Map');
	await expect(getPins(app)).toHaveCount(1);
	await openTab(app, 'Timeline');
	await createEventAtPosition(app, 'Apia', [-13.8333, -171.7667]);
	await openTab(app, 'Map');

	const [westPin, eastPin] = [getButton(app, /^Suva at/), getButton(app, /^Apia at/)];
	await expect(eastPin).toBeInViewport({ ratio: 1 });
	await expect(westPin).toBeInViewport({ ratio: 1 });
	await expect.poll(async () => (await westPin.boundingBox())?.x).toBeLessThan(100);
	await expect.poll(async () => (await eastPin.boundingBox())?.x).toBeGreaterThan(250);
});

test('accounts for every event of a large journal', async ({ app, page }) => {
	await loadJournal(page, '5,000 events');
	await openTab(app, 'Map');
	await expect(getPins(app).first()).toBeVisible();
	const texts = [
		await getVisibleText(app, /have no coordinates$/).innerText(),
		...(await getPins(app).allInnerTexts()),
	];

	expect(texts.reduce((sum, text) => sum + parseInt(text.replace(',', '')), 0)).toBe(5000);
});
