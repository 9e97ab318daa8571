import { expect, it } from 'vitest';

import { addTestEvent, collectPages, openTestJournal } from '@dev/testing/test-journal';

import { softDeleteEvent } from './event-service';
import { searchEvents } from './search-service';

function addSearchableEvent(journal, text: string) {
	const contacts = ['1', '2'].map((contactId) => ({ contactId, displayName: text }));
	return addTestEvent(journal, { title: text, placeName: text, contacts });
}

function countMatchesByField(journal, query: string) {
	return Promise.all(
		['title', 'place', 'contacts'].map(
			async (field) =>
				(await collectPages((cursor) => searchEvents(journal, field, query, cursor)))
					.length,
		),
	);
}

it.each([
	['sao', 'São Paulo', 1],
	['lodz', 'Łódź', 1],
	['tromso', 'Tromsø', 1],
	['strasse', 'Straße', 1],
	['istanbul', 'İstanbul', 1],
	['москва', 'МОСКВА', 1],
	['οδος', 'ΟΔΌΣΤΡΩΜΑ', 1],
	['京', '東京', 1],
	["mom's", 'Mom’s', 1],
	['cafe\u0301', 'Café', 1],
	['か\u3099', 'が', 1],
	[' st.  louis ', 'St. Louis', 1],
	['0% "a_b"-', '100% “a_b”-c', 1],
	['か', 'が', 0],
	['하', '한', 0],
	['%', 'Beach', 0],
	['b_ach', 'Beach', 0],
	["' or 1=1 --", 'Beach', 0],
	[' ', 'Beach day', 0],
])('searching %j in %j finds %i in each field', async (query, text, expectedCount) => {
	const journal = await openTestJournal();
	await addSearchableEvent(journal, text);
	expect(await countMatchesByField(journal, query)).toEqual([
		expectedCount,
		expectedCount,
		expectedCount,
	]);
});

it('pages each field to its end without soft-deleted events', async () => {
	const journal = await openTestJournal();
	for (let index = 0; index < 85; index++) await addSearchableEvent(journal, `River ${index}`);
	await softDeleteEvent(journal, await addSearchableEvent(journal, 'River'));
	expect(await countMatchesByField(journal, 'river')).toEqual([85, 85, 85]);
});
