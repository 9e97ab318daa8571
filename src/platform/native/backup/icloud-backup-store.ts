import { assertNotAborted, BackupError } from '@/domain/backup-errors';
import type { BackupStore } from '@/platform/backup-platform';

export interface ICloudItemState {
	readonly byteCount: number;
	readonly isUploaded: boolean;
	readonly isDownloaded: boolean;
	/** The `NSCocoaErrorDomain` code of the item's transfer error, or 0. */
	readonly errorCode: number;
}

/** The local module in `modules/icloud-container`. */
export interface ICloudContainerModule {
	readonly isAvailable: () => Promise<boolean>;
	/** Includes items that are not on this device. */
	readonly listUploadedItems: () => Promise<string[]>;
	readonly getItemState: (name: string) => Promise<ICloudItemState | null>;
	/** Copies into the local container. The system uploads the item later. */
	readonly importItem: (name: string, sourceUri: string) => Promise<void>;
	readonly startDownload: (name: string) => Promise<void>;
	readonly exportItem: (name: string, destinationUri: string) => Promise<void>;
	/** Removes the copy on this device and keeps the item in iCloud. */
	readonly evictItem: (name: string) => Promise<void>;
	readonly deleteItem: (name: string) => Promise<void>;
}

interface ICloudEnvironment {
	readonly container: ICloudContainerModule;
	readonly getFileUri: (path: string) => string;
	readonly isInternetReachable: () => Promise<boolean>;
	readonly waitForDelay: (delayMs: number) => Promise<void>;
}

const POLL_INTERVAL_MS = 500;
const BASE_TIMEOUT_MS = 120_000;
const MIN_BYTES_PER_MS = 20;
const MAX_LISTING_COUNT = 4;
/** `NSUbiquitousFileNotUploadedDueToQuotaError` */
const QUOTA_ERROR_CODE = 4354;
/** `NSUbiquitousFileUbiquityServerNotAvailable` */
const SERVER_UNAVAILABLE_ERROR_CODE = 4355;

/** The container accepts every write, even offline or over quota, so each transfer is awaited. */
export function createICloudBackupStore({
	container,
	getFileUri,
	isInternetReachable,
	waitForDelay,
}: ICloudEnvironment): BackupStore {
	async function assertReachable(signal: AbortSignal): Promise<void> {
		assertNotAborted(signal);
		if (!(await container.isAvailable()))
			throw new BackupError('signedOut', 'The iCloud container is unavailable');
		if (!(await isInternetReachable()))
			throw new BackupError('offline', 'The device has no connection');
	}

	async function runOperation<Result>(
		signal: AbortSignal,
		operation: () => Promise<Result>,
	): Promise<Result> {
		await assertReachable(signal);
		return operation().catch((cause) => {
			throw cause instanceof BackupError
				? cause
				: new BackupError('retryable', 'An iCloud container operation failed', { cause });
		});
	}

	/** Counts polls instead of reading a clock, so that time spent suspended is no timeout. */
	async function waitForTransfer(
		key: string,
		condition: 'isUploaded' | 'isDownloaded',
		signal: AbortSignal,
	): Promise<void> {
		for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
			const state = await container.getItemState(key);
			if (state?.[condition]) return;
			const message = `${condition} is false for key ${key} after ${elapsedMs} ms, with errorCode ${state?.errorCode}`;
			if (state?.errorCode === QUOTA_ERROR_CODE)
				throw new BackupError('quotaExceeded', message);
			if (elapsedMs > BASE_TIMEOUT_MS + (state?.byteCount ?? 0) / MIN_BYTES_PER_MS)
				throw new BackupError(
					state?.errorCode === SERVER_UNAVAILABLE_ERROR_CODE ? 'offline' : 'retryable',
					message,
				);
			await waitForDelay(POLL_INTERVAL_MS);
			await assertReachable(signal);
		}
	}

	/** Frees the container's copy. After a failure, the system evicts it when storage runs low. */
	function tryEvictItem(key: string): Promise<void> {
		return container.evictItem(key).catch(() => undefined);
	}

	return {
		put: (key, sourcePath, signal) =>
			runOperation(signal, async () => {
				const isNewItem = !(await container.getItemState(key));
				if (isNewItem) await container.importItem(key, getFileUri(sourcePath));
				await waitForTransfer(key, 'isUploaded', signal).catch(async (error) => {
					// No listing includes an unconfirmed item, so nothing else would remove it.
					if (isNewItem) await container.deleteItem(key).catch(() => undefined);
					throw error;
				});
				await tryEvictItem(key);
			}),
		get: (key, destinationPath, signal) =>
			runOperation(signal, async () => {
				// A listed item can lack a local placeholder until its download starts.
				const isPresent =
					(await container.getItemState(key)) ||
					(await container.listUploadedItems()).includes(key);
				if (!isPresent) return false;
				await container.startDownload(key);
				await waitForTransfer(key, 'isDownloaded', signal);
				await container.exportItem(key, getFileUri(destinationPath));
				await tryEvictItem(key);
				return true;
			}),
		list: (signal) =>
			runOperation(signal, async () => {
				// On a new installation, the first queries can finish before any metadata arrives.
				for (let listingCount = 1; ; listingCount++) {
					const keys = await container.listUploadedItems();
					if (keys.length > 0 || listingCount === MAX_LISTING_COUNT) return keys;
					await waitForDelay(POLL_INTERVAL_MS * 2 ** listingCount);
					assertNotAborted(signal);
				}
			}),
		delete: (key, signal) =>
			runOperation(signal, async () => {
				if (await container.getItemState(key)) await container.deleteItem(key);
			}),
	};
}
