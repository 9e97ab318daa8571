import type { UseQueryResult } from '@tanstack/react-query';

import { readSettings, type JournalSettings } from '@/services/settings-service';

import { useJournalQuery } from './use-journal-query';

export function useSettingsQuery(): UseQueryResult<JournalSettings> {
	return useJournalQuery(['settings'], readSettings);
}
