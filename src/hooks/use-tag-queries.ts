import type { UseQueryResult } from '@tanstack/react-query';

import type { JournalTag } from '@/domain/tag';
import { listUsedTags } from '@/services/tags/tag-list-service';

import { useJournalQuery } from './use-journal-query';

export function useUsedTags(): UseQueryResult<JournalTag[]> {
	return useJournalQuery(['content', 'usedTags'], listUsedTags);
}
