import { expect, it } from 'vitest';

import { addTestEvent, openTestJournal } from '@dev/testing/test-journal';

import { deleteGroup, listGroups, saveGroup } from './group-service';
import { softDeleteEvent } from '../events/event-service';

const colour = '#3B7BB0';

it.each([
	['Travel', ' travel '],
	['Été', 'E\u0301TÉ'],
	['Straße', 'STRASSE'],
])('treats %j and %j as one name', async (name, equivalentName) => {
	const journal = await openTestJournal();
	await saveGroup(journal, 'first', { name, colour });
	await expect(
		saveGroup(journal, 'second', { name: equivalentName, colour }),
	).rejects.toMatchObject({ code: 'groupNameTaken' });
	await saveGroup(journal, 'first', { name: equivalentName, colour });
	expect((await listGroups(journal)).groups).toMatchObject([{ name: equivalentName.trim() }]);
});

it('moves the events of a deleted group, and those saved to it later, to no group', async () => {
	const journal = await openTestJournal();
	await saveGroup(journal, 'travel', { name: 'Travel', colour });
	await addTestEvent(journal, { groupId: 'travel' });
	await softDeleteEvent(journal, await addTestEvent(journal, { groupId: 'travel' }));
	expect(await listGroups(journal)).toMatchObject({
		groups: [{ eventCount: 1 }],
		ungroupedEventCount: 0,
	});
	await deleteGroup(journal, 'travel');
	await addTestEvent(journal, { groupId: 'travel' });
	expect(await listGroups(journal)).toEqual({ groups: [], ungroupedEventCount: 2 });
});
