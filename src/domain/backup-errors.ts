import { CodedError, isStorageFullError } from './errors';

export const BACKUP_ERROR_CODES = [
	'offline',
	'retryable',
	'quotaExceeded',
	'signedOut',
	'accessDenied',
	'photoUnreadable',
	'journalDamaged',
	'backupDamaged',
	'backupTooNew',
	'deviceStorageFull',
	'deviceFailure',
	'cancelled',
] as const;

export type BackupErrorCode = (typeof BACKUP_ERROR_CODES)[number];

export class BackupError extends CodedError<BackupErrorCode> {}

/** A store reports each of its own failures as a `BackupError`, so any other error is local. */
export function classifyBackupError(error: unknown): BackupErrorCode {
	if (isStorageFullError(error)) return 'deviceStorageFull';
	return error instanceof BackupError ? error.code : 'deviceFailure';
}

/** A refusal lasts until the user acts. */
export function isRefusalCode(code: BackupErrorCode): boolean {
	return code === 'quotaExceeded' || code === 'signedOut' || code === 'accessDenied';
}

export function assertNotAborted(signal: AbortSignal): void {
	if (signal.aborted) throw new BackupError('cancelled', 'signal is aborted');
}
