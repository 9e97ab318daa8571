import { classifyBackupError } from '@/domain/backup-errors';

import { runBackup, type BackupContext } from './backup-run';
import {
	createBackupFailure,
	hasUnsentChanges,
	type BackupCheckpoint,
	type BackupQueueState,
} from './backup-state';

/** Runs one backup and returns how its outcome changes the checkpoint. Never rejects. */
export async function attemptBackup(
	context: Omit<BackupContext, 'isForced'>,
	state: BackupQueueState,
): Promise<Partial<BackupCheckpoint>> {
	const { clock, reportError } = context.platform;
	const { isRequested, failure } = state;
	let isUploadNeeded = isRequested || hasUnsentChanges(state) || failure !== null;
	try {
		const { revision, failureCode, missingPhotoCount } = await runBackup({
			...context,
			isForced: isRequested,
			reportProgress(progress) {
				isUploadNeeded ||= progress.phase !== 'preparing';
				if (isUploadNeeded) context.reportProgress(progress);
			},
		});
		return {
			// A request that arrived during an automatic attempt stays queued.
			...(isRequested && { isRequested: false }),
			completedRevision: failureCode ? null : revision,
			failure:
				failureCode &&
				createBackupFailure(failure, failureCode, missingPhotoCount, clock.getEpochMs()),
		};
	} catch (error) {
		const code = classifyBackupError(error);
		// An unchanged journal is still backed up when the check of its store cannot run.
		const isCheckPostponed = !isUploadNeeded && (code === 'offline' || code === 'retryable');
		if (context.signal.aborted || isCheckPostponed) return {};
		if (code === 'deviceFailure') reportError(error);
		return {
			completedRevision: null,
			failure: createBackupFailure(failure, code, 0, clock.getEpochMs()),
		};
	}
}
