import { and, eq, ne, sql } from 'drizzle-orm';

import { eventTags, tags } from '@/db/schema';
import { TagError, tagNameSchema } from '@/domain/tag';

import { commitChange, type JournalHandle } from '../journal';

/** When another tag has the name, merges into it if `shouldMerge`, and throws `tagNameTaken` if not. */
export function renameTag(
	journal: JournalHandle,
	tagId: string,
	text: string,
	{ shouldMerge = false } = {},
): Promise<void> {
	return commitChange(journal, { type: 'tags' }, async (executor) => {
		const name = tagNameSchema.parse(text);
		const [targetTag] = await executor
			.select({ id: tags.id })
			.from(tags)
			.where(and(eq(tags.name, name), ne(tags.id, tagId)));
		if (!targetTag) {
			await executor.update(tags).set({ name }).where(eq(tags.id, tagId));
			return;
		}
		if (!shouldMerge)
			throw new TagError('tagNameTaken', `name is in use by tag ${targetTag.id}`);
		// An event with both tags keeps its source row here; deleting the tag then removes it.
		await executor.run(
			sql`update or ignore ${eventTags} set tag_id = ${targetTag.id} where tag_id = ${tagId}`,
		);
		await executor.delete(tags).where(eq(tags.id, tagId));
	});
}

export async function deleteTag(journal: JournalHandle, tagId: string): Promise<void> {
	await commitChange(journal, { type: 'tags' }, (executor) =>
		executor.delete(tags).where(eq(tags.id, tagId)),
	);
}
