import { searchEvents, type SearchField, type SearchMatch } from '@/services/events/search-service';

import { usePagedJournalQuery, type PagedQuery } from './use-journal-query';

/** Results are cached by `text`, so a slow earlier query cannot replace a later result. */
export function useSearchMatches(field: SearchField, text: string): PagedQuery<SearchMatch> {
	return usePagedJournalQuery(
		['content', 'search', field, text],
		(journal, cursor) => searchEvents(journal, field, text, cursor),
		{ shouldKeepPreviousData: true },
	);
}
