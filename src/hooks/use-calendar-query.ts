import type { UseQueryResult } from '@tanstack/react-query';

import type { CalendarDate } from '@/domain/calendar-date';
import { getMonthStart, type DayMarkers } from '@/domain/calendar-month';
import { listDayMarkers } from '@/services/events/calendar-service';

import { useJournalQuery } from './use-journal-query';

export function useDayMarkers(month: CalendarDate): UseQueryResult<DayMarkers> {
	return useJournalQuery(['content', 'dayMarkers', getMonthStart(month)], (journal) =>
		listDayMarkers(journal, month),
	);
}
