import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BackupStore } from '@/platform/backup-platform';
import { usePlatform } from '@/providers/platform-provider';
import { listBackups, type StoredBackup } from '@/services/backup/backup-catalog';

export function useStoredBackups(store: BackupStore): UseQueryResult<StoredBackup[]> {
	const platform = usePlatform();
	return useQuery({
		// A finished backup updates `lastBackupAt`, which invalidates this scope.
		queryKey: ['settings', 'storedBackups'],
		queryFn: ({ signal }) => listBackups({ platform, store, signal }),
		gcTime: 0,
	});
}
