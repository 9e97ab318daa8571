import type { UseQueryResult } from '@tanstack/react-query';

import type { JournalTag, TagUsage } from '@/domain/tag';
import { listTagUsage, listUsedTags } from '@/services/tags/tag-list-service';

import { useJournalQuery } from './use-journal-query';

export function useTagUsage(): UseQueryResult<TagUsage[]> {
	return useJournalQuery(['content', 'tagUsage'], listTagUsage);
}

export function useUsedTags(): UseQueryResult<JournalTag[]> {
	return useJournalQuery(['content', 'usedTags'], listUsedTags);
}
