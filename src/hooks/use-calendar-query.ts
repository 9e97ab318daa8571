import type { UseQueryResult } from '@tanstack/react-query';

import type { CalendarDate } from '@/domain/calendar-date';
import { getMonthStart, type DayMarkers } from '@/domain/calendar-month';
import { listDayMarkers } from '@/services/events/calendar-service';

import { useJournalQuery } from './use-journal-query';

interface MarkedMonth {
	readonly month: CalendarDate;
	readonly markers: DayMarkers;
}

/** Keeps the previous month until the next has loaded, so the grid and its dots change together. */
export function useMarkedMonth(date: CalendarDate): UseQueryResult<MarkedMonth> {
	const month = getMonthStart(date);
	return useJournalQuery(
		['content', 'markedMonth', month],
		async (journal) => ({ month, markers: await listDayMarkers(journal, month) }),
		{ shouldKeepPreviousData: true },
	);
}
