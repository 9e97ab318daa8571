import { expect, it } from 'vitest';

import { addTestEvent, openTestJournal } from '@dev/testing/test-journal';

import { searchSavedPlaces } from './saved-place-service';
import { softDeleteEvent } from '../events/event-service';

/** Each name is on a newer event than the one before it. */
async function searchPlaceNames(placeNames: string[], text: string) {
	const journal = await openTestJournal();
	for (const [index, placeName] of placeNames.entries())
		await addTestEvent(journal, { placeName, occurredAt: `${2000 + index}-01-01T00:00:00` });
	return (await searchSavedPlaces(journal, text)).map(({ placeName }) => placeName);
}

it.each([
	['sao', ['São Paulo']],
	[' LODZ ', ['Łódź']],
	['京', ['東京']],
	["mom's", ['Mom’s']],
	['%', ['100% Café']],
	['_', []],
])('matches %j as a normalized substring', async (text, expectedNames) => {
	const placeNames = ['São Paulo', 'Łódź', '東京', 'Mom’s', '100% Café'];

	expect(await searchPlaceNames(placeNames, text)).toEqual(expectedNames);
});

it('ranks prefix matches before other matches', async () => {
	const placeNames = ['Park', 'Park Güell', 'Parkhaus', 'Hyde Park', 'Car park'];

	expect(await searchPlaceNames(placeNames, 'park')).toEqual([
		'Park',
		'Park Güell',
		'Parkhaus',
		'Car park',
		'Hyde Park',
	]);
});

it('returns the five newest places for an empty text', async () => {
	expect(await searchPlaceNames([...'ABCDEF', ''], '')).toEqual([...'FEDCB']);
});

it('returns a name once, with the newest coordinates of an active event', async () => {
	const journal = await openTestJournal();
	const addPlace = (placeName: string, year: number, latitude?: number) =>
		addTestEvent(journal, {
			placeName,
			occurredAt: `${year}-01-01T00:00:00`,
			coordinates: latitude === undefined ? null : { latitude, longitude: 0 },
		});
	await addPlace('home', 2020, 10);
	await addPlace('Home', 2021, 20);
	await addPlace('HOME', 2022);
	await softDeleteEvent(journal, await addPlace('Home', 2023, 30));
	await softDeleteEvent(journal, await addPlace('Old home', 2019, 40));

	expect(await searchSavedPlaces(journal, 'home')).toEqual([
		{ placeName: 'Home', coordinates: { latitude: 20, longitude: 0 } },
	]);
});
