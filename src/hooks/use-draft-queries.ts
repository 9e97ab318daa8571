import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { EventDraft } from '@/domain/event-draft';
import { useJournal } from '@/providers/journal-provider';
import {
	createNewEventDraft,
	listDrafts,
	loadDraft,
	type DraftPresets,
} from '@/services/drafts/draft-service';
import { createDraftSession, type DraftSession } from '@/services/drafts/draft-session';

import { useJournalQuery } from './use-journal-query';

export function useStoredDrafts(): UseQueryResult<EventDraft[]> {
	return useJournalQuery(['drafts'], listDrafts);
}

/**
 * Opens one session per mounted editor; later argument changes have no effect. When `eventId`
 * has neither an event nor a draft, the result is a new draft from `presets`, or `null` without them.
 */
export function useDraftSession(
	eventId: string | undefined,
	presets: DraftPresets | null,
): UseQueryResult<DraftSession | null> {
	const journal = useJournal();
	return useQuery({
		queryKey: ['draftSession', useId()],
		gcTime: 0,
		async queryFn() {
			const existingDraft = eventId ? await loadDraft(journal, eventId) : null;
			const draft = existingDraft ?? (presets && createNewEventDraft(journal, presets));
			return draft && createDraftSession(journal, draft);
		},
	});
}
