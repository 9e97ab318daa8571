import type { UseQueryResult } from '@tanstack/react-query';

import { listGroups, type GroupOverview } from '@/services/groups/group-service';

import { useJournalQuery } from './use-journal-query';

export function useGroups(): UseQueryResult<GroupOverview> {
	return useJournalQuery(['content', 'groups'], listGroups);
}
