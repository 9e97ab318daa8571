import type { BackupPlatform } from '@/platform/backup-platform';

export function createBackupAdapters(): BackupPlatform {
	return {};
}
