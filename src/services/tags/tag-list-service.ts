import { and, eq, exists } from 'drizzle-orm';

import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events, eventTags, tags } from '@/db/schema';
import type { JournalTag } from '@/domain/tag';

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
