import type { UseQueryResult } from '@tanstack/react-query';

import { countExportEvents, type ExportFilter } from '@/services/pdf/pdf-selection';

import { useJournalQuery } from './use-journal-query';

export function useExportEventCount(filter: ExportFilter): UseQueryResult<number> {
	return useJournalQuery(
		['content', 'export', filter],
		(journal) => countExportEvents(journal, filter),
		{
			shouldKeepPreviousData: true,
		},
	);
}
