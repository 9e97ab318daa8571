import { and, eq, exists, sql } from 'drizzle-orm';

import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events, eventTags, tags } from '@/db/schema';
import type { JournalTag, TagUsage } from '@/domain/tag';

import type { JournalHandle } from '../journal';

/** Lists, by name, the tags that at least one active event has. */
export function listUsedTags(journal: JournalHandle): Promise<JournalTag[]> {
	return journal.database.runQuery((executor) => {
		const taggedEvents = executor
			.select({ id: events.id })
			.from(eventTags)
			.innerJoin(events, eq(events.id, eventTags.eventId))
			.where(and(eq(eventTags.tagId, tags.id), IS_ACTIVE_EVENT));
		return executor
			.select({ id: tags.id, name: tags.name })
			.from(tags)
			.where(exists(taggedEvents))
			.orderBy(tags.name);
	});
}

/** Lists every tag by name. Subtracting the few deleted events avoids a join per tagged event. */
export async function listTagUsage(journal: JournalHandle): Promise<TagUsage[]> {
	const rows = await journal.database.runQuery((executor) =>
		executor.values<[string, string, number]>(sql`
			select id, name,
				(select count(*) from ${eventTags} where tag_id = ${tags.id})
				- (select count(*) from ${events} cross join ${eventTags}
					where deleted_at is not null and event_id = ${events.id} and tag_id = ${tags.id})
			from ${tags} order by name`),
	);
	return rows.map(([id, name, eventCount]) => ({ id, name, eventCount }));
}
