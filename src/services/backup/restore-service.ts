import { dequal } from 'dequal';

import { assertNotAborted } from '@/domain/backup-errors';
import type { LockPlatform } from '@/platform/lock-platform';

import type { JournalHandle } from '../journal';
import type { JournalSession } from '../journal-session';
import type { RestorableBackup } from './backup-catalog';
import { compareJournal, type RestoreImpact } from './restore-impact';
import { downloadPhotos, findMissingUris, type PhotoRestorePlatform } from './restore-photos';
import { stageSnapshot, type StagedSnapshot } from './restore-snapshot';
import { readInheritedState, switchJournal } from './restore-switch';
import { runWithTemporaryDirectory, type TransferContext } from './transfer';
import { confirmDeviceOwner } from '../lock/device-owner';

const OWNER_PROMPT_TEXT = 'Restore your journal';

export interface RestoreContext extends TransferContext {
	readonly platform: PhotoRestorePlatform & Pick<LockPlatform, 'authenticator'>;
	/** `null` when the database failed to open. */
	readonly journal: JournalHandle | null;
	readonly reopenJournal: JournalSession['reopen'];
	/** Called before photos are downloaded, and again afterwards if `impact` has changed. */
	readonly confirmImpact: (impact: RestoreImpact) => Promise<boolean>;
}

/** Resolves to `null` for a journal that failed to open, or that opened but is too damaged to read. */
async function tryReadJournal<Result>(
	{ journal, platform }: RestoreContext,
	readJournal: (journal: JournalHandle) => Promise<Result>,
): Promise<Result | null> {
	try {
		return journal && (await readJournal(journal));
	} catch (error) {
		platform.reportError(error);
		return null;
	}
}

async function measureImpact(
	context: RestoreContext,
	{ eventVersions, photoRows }: StagedSnapshot,
	missingUris: ReadonlySet<string>,
): Promise<RestoreImpact> {
	return {
		restoredEventCount: eventVersions.size,
		missingPhotoCount: photoRows.filter(({ localUri }) => missingUris.has(localUri)).length,
		replacedJournal: await tryReadJournal(context, (journal) =>
			compareJournal(journal, eventVersions),
		),
	};
}

/**
 * Replaces the journal with `backup`. Resolves to `false` when the user declines. Unless it resolves
 * to `true`, the journal is unchanged.
 */
export function restoreBackup(context: RestoreContext, backup: RestorableBackup): Promise<boolean> {
	const { platform, signal, confirmImpact } = context;
	return runWithTemporaryDirectory(platform, async (stagingDirectory) => {
		context.reportProgress({ phase: 'snapshot' });
		const snapshot = await stageSnapshot(context, backup, stagingDirectory);
		const expectedImpact = await measureImpact(
			context,
			snapshot,
			await findMissingUris(context, snapshot.photoRows),
		);
		assertNotAborted(signal);
		if (!(await confirmImpact(expectedImpact))) return false;
		if (!(await confirmDeviceOwner(platform, OWNER_PROMPT_TEXT))) return false;

		const downloadResult = await downloadPhotos(context, snapshot.photoRows, stagingDirectory);
		const actualImpact = await measureImpact(context, snapshot, downloadResult.missingUris);
		assertNotAborted(signal);
		if (!dequal(actualImpact, expectedImpact) && !(await confirmImpact(actualImpact)))
			return false;

		const inheritedState =
			actualImpact.replacedJournal && (await tryReadJournal(context, readInheritedState));
		await context.reopenJournal(() =>
			switchJournal(platform, {
				...downloadResult,
				snapshot,
				inheritedState,
				backupCreatedAt: backup.createdAt,
			}),
		);
		return true;
	});
}
