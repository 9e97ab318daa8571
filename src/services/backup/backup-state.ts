import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { BACKUP_ERROR_CODES, type BackupErrorCode } from '@/domain/backup-errors';

import type { TransferProgress } from './transfer';

const INITIAL_RETRY_DELAYS_MINUTES = [1, 5];
const MAX_RETRY_DELAY_MINUTES = 30;

const failureSchema = z.object({
	code: z.enum(BACKUP_ERROR_CODES),
	/** Greater than 0 when the attempt produced a partial backup. */
	missingPhotoCount: z.int(),
	/** The number of consecutive failed attempts. */
	attemptCount: z.int(),
	failedAtMs: z.number(),
});

/** The part of the queue's state that survives a restart. */
export const backupCheckpointSchema = z.object({
	/** True from "Back up now" until its snapshot is stored. */
	isRequested: z.boolean(),
	failure: failureSchema.nullable(),
	/** The journal revision at the last complete backup. */
	completedRevision: z.int().nullable(),
});

export type BackupFailure = z.infer<typeof failureSchema>;
export type BackupCheckpoint = z.infer<typeof backupCheckpointSchema>;

export interface BackupQueueState extends BackupCheckpoint {
	/** `null` between attempts. */
	readonly progress: TransferProgress | null;
	/** The journal's current revision. */
	readonly revision: number;
}

export const INITIAL_QUEUE_STATE: BackupQueueState = {
	isRequested: false,
	failure: null,
	completedRevision: null,
	progress: null,
	revision: 0,
};

export function hasUnsentChanges({ revision, completedRevision }: BackupQueueState): boolean {
	return revision !== completedRevision;
}

export function createBackupFailure(
	previous: BackupFailure | null,
	code: BackupErrorCode,
	missingPhotoCount: number,
	failedAtMs: number,
): BackupFailure {
	// Attempts made while offline do not lengthen the delay after the first real failure.
	const isRepeated = previous && (previous.code === 'offline') === (code === 'offline');
	return {
		code,
		missingPhotoCount,
		failedAtMs,
		attemptCount: isRepeated ? previous.attemptCount + 1 : 1,
	};
}

/** A clock that was set back cannot extend the result beyond the full delay. */
export function calculateRetryDelayMs(
	{ attemptCount, failedAtMs }: BackupFailure,
	epochMs: number,
): number {
	const delayMinutes = INITIAL_RETRY_DELAYS_MINUTES[attemptCount - 1] ?? MAX_RETRY_DELAY_MINUTES;
	return Math.max(0, delayMinutes * millisecondsInMinute - Math.max(0, epochMs - failedAtMs));
}
