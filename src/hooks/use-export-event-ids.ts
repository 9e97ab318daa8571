import type { UseQueryResult } from '@tanstack/react-query';

import type { TimelineFilter } from '@/domain/timeline-filter';
import { listExportEventIds } from '@/services/pdf/pdf-selection';

import { useJournalQuery } from './use-journal-query';

export function useExportEventIds(filter: TimelineFilter): UseQueryResult<string[]> {
	return useJournalQuery(
		['content', 'export', filter],
		(journal) => listExportEventIds(journal, filter),
		{
			shouldKeepPreviousData: true,
		},
	);
}
