import type { UseQueryResult } from '@tanstack/react-query';

import type { EventDetail, EventSummary } from '@/domain/event';
import type { TimelineFilter } from '@/domain/timeline-filter';
import { useCurrentDate } from '@/providers/clock-provider';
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

export function useEventDetail(eventId: string): UseQueryResult<EventDetail | null> {
	return useJournalQuery(['content', 'event', eventId], (journal) => findEvent(journal, eventId));
}
