import type { Locator } from '@playwright/test';

import {
	fillNewEvent,
	getButton,
	getVisibleText,
	pressButton,
	saveEditor,
} from './support/app-actions';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/photo-actions';

const BILBAO_PHOTO = 'cases/spec-example.jpg';
const ADELAIDE_PHOTO = 'formats/exif.jpg';

function getOfferRow(app: Locator, field: 'Date' | 'Place') {
	return app.getByRole('checkbox', { name: new RegExp(`^${field}:`) });
}

test('acceptance 3: a photo with GPS and a date fills both, and the detail map shows the pin', async ({
	app,
}) => {
	await fillNewEvent(app, { title: 'Bilbao by the river' });
	await addPhotos(app, [BILBAO_PHOTO]);
	await expect(getVisibleText(app, 'Use details from this photo?')).toBeVisible();
	await expect(getOfferRow(app, 'Date')).toHaveText('2 June 2024, 10:14');
	await expect(getOfferRow(app, 'Place')).toHaveText('43.2630° N, 2.9350° W');
	await expect(getButton(app, /^Date/)).toContainText('Today');
	await pressButton(app, 'Use details');
	await saveEditor(app);
	await expect(getVisibleText(app, /^Sunday,? 2 June 2024 · 10:14$/)).toBeVisible();
	await expect(app.getByRole('img', { name: 'Pin at 43.2630° N, 2.9350° W' })).toBeVisible();
});

test('combines the first date with the first place, and accepts one of them alone', async ({
	app,
}) => {
	await fillNewEvent(app, { title: 'Quito' });
	await addPhotos(app, ['cases/lens-placeholder.jpg', 'cases/gps-on-equator.jpg', BILBAO_PHOTO]);
	await expect(getOfferRow(app, 'Date')).toHaveText('2 June 2024, 10:14');
	await expect(getOfferRow(app, 'Place')).toHaveText('0.0000° N, 78.4500° W');
	await getOfferRow(app, 'Date').click();
	await pressButton(app, 'Use details');
	await expect(getButton(app, /^Date/)).toContainText('Today');
	await expect(getButton(app, /^Place/)).toContainText('78.4500° W');
});

test('leaves a field that the user has set unticked, and shows what it would replace', async ({
	app,
}) => {
	await fillNewEvent(app, { title: 'Trip', date: '2020-05-17' });
	await addPhotos(app, [BILBAO_PHOTO]);
	await expect(getOfferRow(app, 'Date')).not.toBeChecked();
	await expect(getOfferRow(app, 'Date')).toContainText('Replaces 17 May 2020');
	await pressButton(app, 'Use details');
	await saveEditor(app);
	await expect(getVisibleText(app, /17 May 2020/)).toBeVisible();

	await pressButton(app, 'Edit');
	await addPhotos(app, [ADELAIDE_PHOTO]);
	await expect(getOfferRow(app, 'Place')).toContainText('Replaces 43.2630° N, 2.9350° W');
	await expect(getButton(app, 'Use details')).toBeDisabled();
	await getOfferRow(app, 'Place').click();
	await pressButton(app, 'Use details');
	await expect(getButton(app, /^Place/)).toContainText('34.9285° S');
});

test('changes nothing when declined, and offers any photo again on request', async ({ app }) => {
	await fillNewEvent(app, { title: 'Trip' });
	await addPhotos(app, [BILBAO_PHOTO, ADELAIDE_PHOTO]);
	await pressButton(app, 'No thanks');
	await expect(getButton(app, 'Use details')).toBeHidden();
	await expect(getButton(app, /^Date/)).toContainText('Today');
	await pressButton(app, 'Photo 2 of 2');
	await pressButton(app, "Use this photo's date and place");
	await pressButton(app, 'Use details');
	await expect(getButton(app, /^Date/)).toContainText('14 Aug 2022, 18:42');
});

test('suggests the name of a saved place near the photo', async ({ app }) => {
	await fillNewEvent(app, { title: 'First visit' });
	await addPhotos(app, [BILBAO_PHOTO]);
	await pressButton(app, 'Use details');
	await pressButton(app, /^Place/);
	await app.getByRole('dialog').getByRole('textbox').fill('Bilbao');
	await pressButton(app, 'Done');
	await saveEditor(app);
	await pressButton(app, 'Back');

	await fillNewEvent(app, { title: 'Second visit' });
	await addPhotos(app, [BILBAO_PHOTO]);
	await expect(getOfferRow(app, 'Place')).toContainText('Near your saved place “Bilbao”');
	await pressButton(app, 'Use details');
	await expect(getButton(app, /^Place/)).toContainText('Bilbao');
});
