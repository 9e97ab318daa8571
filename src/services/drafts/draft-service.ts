import { desc, eq } from 'drizzle-orm';

import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { drafts, events } from '@/db/schema';
import { replaceCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import { createEventValues } from '@/domain/event';
import { createEventDraft, rebaseEventDraft, type EventDraft } from '@/domain/event-draft';
import { occurredAtSchema } from '@/domain/event-schema';

import { getCurrentDateTime, getCurrentInstant } from '../current-time';
import { selectEventDetail } from '../events/event-detail-query';
import type { JournalHandle } from '../journal';

export interface DraftPresets {
	readonly date?: CalendarDate;
	readonly groupId?: string;
}

/** Returns an unstored draft with its own `eventId`. An invalid preset date is ignored. */
export function createNewEventDraft(
	{ platform }: JournalHandle,
	presets: DraftPresets = {},
): EventDraft {
	const currentDateTime = getCurrentDateTime(platform.clock);
	const presetDateTime = occurredAtSchema.safeParse(
		replaceCalendarDate(currentDateTime, presets.date ?? ''),
	).data;
	return createEventDraft(
		platform.generateUuid(),
		{
			...createEventValues(presetDateTime ?? currentDateTime),
			groupId: presets.groupId ?? null,
		},
		{ isNewEvent: true, isDateSet: presetDateTime !== undefined },
	);
}

/** Returns the stored draft of `eventId`, else a draft of the saved event, else `null`. */
export function loadDraft(journal: JournalHandle, eventId: string): Promise<EventDraft | null> {
	return journal.database.runQuery(async (executor) => {
		const [row] = await executor.select().from(drafts).where(eq(drafts.eventId, eventId));
		const event = await selectEventDetail(executor, eventId);
		if (!event) return row?.content ?? null;
		return row
			? rebaseEventDraft(row.content, event)
			: createEventDraft(eventId, event, { isNewEvent: false, isDateSet: true });
	});
}

/** Lists drafts, most recently edited first, except those of soft-deleted events. */
export async function listDrafts(journal: JournalHandle): Promise<EventDraft[]> {
	const rows = await journal.database.runQuery((executor) =>
		executor
			.select({ content: drafts.content })
			.from(drafts)
			.leftJoin(events, eq(events.id, drafts.eventId))
			.where(IS_ACTIVE_EVENT)
			.orderBy(desc(drafts.updatedAt)),
	);
	return rows.map(({ content }) => content);
}

export async function storeDraft(journal: JournalHandle, draft: EventDraft): Promise<void> {
	const columns = { content: draft, updatedAt: getCurrentInstant(journal.platform.clock) };
	await journal.database.runQuery((executor) =>
		executor
			.insert(drafts)
			.values({ ...columns, eventId: draft.eventId })
			.onConflictDoUpdate({ target: drafts.eventId, set: columns }),
	);
	journal.changes.emit({ type: 'drafts' });
}

export async function deleteDraft(journal: JournalHandle, eventId: string): Promise<void> {
	await journal.database.runQuery((executor) =>
		executor.delete(drafts).where(eq(drafts.eventId, eventId)),
	);
	journal.changes.emit({ type: 'drafts' });
}
