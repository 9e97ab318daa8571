import type { BackupPlatform } from '@/platform/backup-platform';

export const backupStandIns: BackupPlatform = {};
