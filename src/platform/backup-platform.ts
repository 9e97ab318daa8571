export type BackupPlatform = Record<never, never>;
