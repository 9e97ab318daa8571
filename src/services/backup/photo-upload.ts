import { and, eq, max, not, or, sql } from 'drizzle-orm';

import { isInList } from '@/db/predicates';
import { photos } from '@/db/schema';
import {
	assertNotAborted,
	BackupError,
	classifyBackupError,
	isRefusalCode,
	type BackupErrorCode,
} from '@/domain/backup-errors';

import type { JournalHandle } from '../journal';
import { IS_ACTIVE_PHOTO, IS_UNSENT_PHOTO } from './backup-content';
import { createPhotoKey, parsePhotoKey } from './backup-format';
import { startPhotoProgress, transferConcurrently, type TransferContext } from './transfer';

/** Upload states are committed per batch, because a commit per photo would wait for the disk. */
const BATCH_FILE_COUNT = 100;
const MAX_CONSECUTIVE_FAILURE_COUNT = 8;

export const IS_PENDING_PHOTO = eq(photos.uploadState, 'pending');

export interface UploadContext extends TransferContext {
	readonly journal: JournalHandle;
	readonly installationId: string;
	readonly storedKeys: ReadonlySet<string>;
}

/** Several photo rows can share one file. */
export interface PhotoFile {
	readonly localUri: string;
	readonly remoteKey: string | null;
}

/** Marks as pending each photo that failed, was interrupted, or is absent from this store. */
export async function requeuePhotos({ journal, storedKeys }: UploadContext): Promise<void> {
	await journal.database.runQuery((executor) =>
		executor
			.update(photos)
			.set({ uploadState: 'pending' })
			.where(or(IS_UNSENT_PHOTO, not(isInList(photos.remoteKey, [...storedKeys])))),
	);
}

export async function markUnsentPhotos(
	journal: JournalHandle,
	uploadState: 'pending' | 'failed',
): Promise<void> {
	await journal.database.runQuery((executor) =>
		executor.update(photos).set({ uploadState }).where(and(IS_ACTIVE_PHOTO, IS_UNSENT_PHOTO)),
	);
}

export async function findFailedPhotoEventId(journal: JournalHandle): Promise<string | null> {
	const [row] = await journal.database.runQuery((executor) =>
		executor
			.select({ eventId: photos.eventId })
			.from(photos)
			.where(and(IS_ACTIVE_PHOTO, eq(photos.uploadState, 'failed')))
			.limit(1),
	);
	return row?.eventId ?? null;
}

/** Returns the photo's key. */
async function uploadFile(
	context: UploadContext,
	{ localUri, remoteKey }: PhotoFile,
): Promise<string> {
	const checksum = await context.platform.fileStore.calculateChecksum(localUri).catch((cause) => {
		throw new BackupError('photoUnreadable', `Cannot read localUri ${localUri}`, { cause });
	});
	// Reusing the key of a lost photo also repairs the earlier backups that name it.
	const key =
		remoteKey && parsePhotoKey(remoteKey)?.checksum === checksum
			? remoteKey
			: createPhotoKey(context.installationId, checksum, localUri);
	if (!context.storedKeys.has(key)) await context.store.put(key, localUri, context.signal);
	return key;
}

/** `attemptUpload` resolves to the photo's key, or to `null` when the photo has failed. */
async function uploadBatch(
	{ journal: { database }, signal }: UploadContext,
	files: readonly PhotoFile[],
	attemptUpload: (file: PhotoFile) => Promise<string | null>,
): Promise<void> {
	const localUris = files.map(({ localUri }) => localUri);
	await database.runQuery((executor) =>
		executor
			.update(photos)
			.set({ uploadState: 'uploading' })
			.where(isInList(photos.localUri, localUris)),
	);
	const results: PhotoFile[] = [];
	try {
		await transferConcurrently(files, signal, async (file) =>
			results.push({ localUri: file.localUri, remoteKey: await attemptUpload(file) }),
		);
	} finally {
		await database.runTransaction(async (executor) => {
			for (const { localUri, remoteKey } of results) {
				await executor
					.update(photos)
					.set(remoteKey ? { uploadState: 'done', remoteKey } : { uploadState: 'failed' })
					.where(eq(photos.localUri, localUri));
			}
		});
	}
}

/**
 * Leaves each pending photo `done` or `failed`, and returns the reason for the failures, if any.
 * Rejects when the store is unreachable.
 */
export async function uploadPendingPhotos(context: UploadContext): Promise<BackupErrorCode | null> {
	const files = await context.journal.database.runQuery((executor) =>
		executor
			.select({ localUri: photos.localUri, remoteKey: max(photos.remoteKey) })
			.from(photos)
			.where(and(IS_ACTIVE_PHOTO, IS_PENDING_PHOTO))
			.groupBy(photos.localUri)
			// In a fixed order, photos that always fail would block the ones after them.
			.orderBy(sql`random()`),
	);
	const countPhoto = startPhotoProgress(context, files.length);
	let failureCode: BackupErrorCode | null = null;
	let consecutiveFailureCount = 0;
	let isAbandoned = false;

	function recordFailure(error: unknown): void {
		assertNotAborted(context.signal);
		const code = classifyBackupError(error);
		if (code === 'offline') throw error;
		if (isAbandoned) return;
		if (code === 'photoUnreadable') {
			failureCode ??= code;
			return;
		}
		failureCode = code;
		isAbandoned =
			isRefusalCode(code) || ++consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
	}

	async function attemptUpload(file: PhotoFile): Promise<string | null> {
		if (isAbandoned) return null;
		try {
			const key = await uploadFile(context, file);
			consecutiveFailureCount = 0;
			countPhoto();
			return key;
		} catch (error) {
			recordFailure(error);
			return null;
		}
	}

	for (let offset = 0; offset < files.length; offset += BATCH_FILE_COUNT)
		await uploadBatch(context, files.slice(offset, offset + BATCH_FILE_COUNT), attemptUpload);
	return failureCode;
}
