import { expect, it } from 'vitest';

import { addTestEvent, openTestJournal } from '@dev/testing/test-journal';

import { deleteTag, renameTag } from './tag-edit-service';
import { listTagUsage, listUsedTags } from './tag-list-service';
import { findEvent } from '../events/event-detail-query';
import { softDeleteEvent } from '../events/event-service';

it('merges into an existing name only on request', async () => {
	const journal = await openTestJournal();
	for (const tagNames of [['beach'], ['sea'], ['beach', 'sea']])
		await addTestEvent(journal, { tagNames });
	const [beachTag] = await listTagUsage(journal);
	await expect(renameTag(journal, beachTag.id, '#Sea')).rejects.toMatchObject({
		code: 'tagNameTaken',
	});
	await renameTag(journal, beachTag.id, '#Sea', { shouldMerge: true });
	expect(await listTagUsage(journal)).toMatchObject([{ name: 'sea', eventCount: 3 }]);
});

it('keeps the events of a deleted tag', async () => {
	const journal = await openTestJournal();
	const eventId = await addTestEvent(journal, { tagNames: ['beach', 'sea'] });
	await deleteTag(journal, (await listTagUsage(journal))[0].id);
	expect(await findEvent(journal, eventId)).toMatchObject({ tagNames: ['sea'] });
});

it('excludes soft-deleted events from counts and from used tags', async () => {
	const journal = await openTestJournal();
	await addTestEvent(journal, { tagNames: ['sea'] });
	await softDeleteEvent(journal, await addTestEvent(journal, { tagNames: ['beach', 'sea'] }));
	expect(await listTagUsage(journal)).toMatchObject([
		{ name: 'beach', eventCount: 0 },
		{ name: 'sea', eventCount: 1 },
	]);
	expect(await listUsedTags(journal)).toMatchObject([{ name: 'sea' }]);
});
