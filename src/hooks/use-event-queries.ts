import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { EventDetail, EventSummary } from '@/domain/event';
import type { TimelineFilter } from '@/domain/timeline-filter';
import { useCurrentDate } from '@/providers/clock-provider';
import { useJournal } from '@/providers/journal-provider';
import { listCounterPage, type CounterItem } from '@/services/events/counter-service';
import { findEvent } from '@/services/events/event-detail-query';
import { listTimelinePage } from '@/services/events/timeline-service';

import { useJournalQuery, usePagedJournalQuery, type PagedQuery } from './use-journal-query';

export function useTimeline(filter: TimelineFilter): PagedQuery<EventSummary> {
	return usePagedJournalQuery(
		['content', 'timeline', filter],
		(journal, cursor) => listTimelinePage(journal, filter, cursor),
		{ shouldKeepPreviousData: true },
	);
}

export function useCounters(): PagedQuery<CounterItem> {
	const today = useCurrentDate();
	return usePagedJournalQuery(['content', 'counters', today], (journal, cursor) =>
		listCounterPage(journal, today, cursor),
	);
}

function getDetailKey(eventId: string): ['content', 'event', string] {
	return ['content', 'event', eventId];
}

/** Loading before navigating lets the detail open in one render. The promise never rejects. */
export function useEventDetailPrefetch(): (eventId: string) => Promise<void> {
	const journal = useJournal();
	const queryClient = useQueryClient();
	return (eventId) =>
		queryClient.prefetchQuery({
			queryKey: getDetailKey(eventId),
			queryFn: () => findEvent(journal, eventId),
		});
}

export function useEventDetail(eventId: string): UseQueryResult<EventDetail | null> {
	return useJournalQuery(getDetailKey(eventId), (journal) => findEvent(journal, eventId), {
		shouldReloadWhileCovered: true,
	});
}
