import { assertNotAborted } from '@/domain/backup-errors';
import type { BackupStore } from '@/platform/backup-platform';
import type { CorePlatform } from '@/platform/core-platform';
import { TEMPORARY_DIRECTORY } from '@/platform/file-store';

const CONCURRENT_TRANSFER_COUNT = 4;

export interface StoreContext {
	readonly platform: CorePlatform;
	readonly store: BackupStore;
	readonly signal: AbortSignal;
}

export type TransferProgress =
	| { readonly phase: 'preparing' | 'snapshot' }
	| { readonly phase: 'photos'; readonly completedCount: number; readonly totalCount: number };

export interface TransferContext extends StoreContext {
	readonly reportProgress: (progress: TransferProgress) => void;
}

/** Reports the start of the `photos` phase, and returns a function that counts one photo. */
export function startPhotoProgress(
	{ reportProgress }: TransferContext,
	totalCount: number,
): () => void {
	let completedCount = 0;
	if (totalCount > 0) reportProgress({ phase: 'photos', completedCount, totalCount });
	return () => reportProgress({ phase: 'photos', completedCount: ++completedCount, totalCount });
}

/** After a failure, starts no further item and rejects once the running ones have settled. */
export async function transferConcurrently<Item>(
	items: readonly Item[],
	signal: AbortSignal,
	transferItem: (item: Item) => Promise<unknown>,
): Promise<void> {
	const errors: unknown[] = [];
	let nextIndex = 0;
	async function runWorker(): Promise<void> {
		while (errors.length === 0 && nextIndex < items.length) {
			assertNotAborted(signal);
			await transferItem(items[nextIndex++] as Item);
		}
	}
	await Promise.all(
		Array.from({ length: CONCURRENT_TRANSFER_COUNT }, () =>
			runWorker().catch((error) => errors.push(error)),
		),
	);
	if (errors.length > 0) throw errors[0];
}

/** Passes `operation` an unused directory path, and deletes the directory afterwards. */
export async function runWithTemporaryDirectory<Result>(
	{ fileStore, generateUuid, reportError }: CorePlatform,
	operation: (directory: string) => Promise<Result>,
): Promise<Result> {
	const directory = `${TEMPORARY_DIRECTORY}/${generateUuid()}`;
	try {
		return await operation(directory);
	} finally {
		await fileStore.deleteDirectory(directory).catch(reportError);
	}
}
