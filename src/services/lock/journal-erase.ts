import { CodedError } from '@/domain/errors';
import type { DevicePlatform } from '@/platform/device-platform';
import type { FileStore } from '@/platform/file-store';
import { SECRET_KEYS } from '@/platform/secret-store';

import { clearSystemSearchIndex } from '../system-search/system-search-sync';
import { clearWatchPayload } from '../watch/watch-sync';

/** A file, unlike a secret, is readable at every launch and does not outlive the installation. */
const ERASE_MARKER_PATH = 'erase-pending';

export class EraseError extends CodedError<'eraseIncomplete'> {}

/** Once this resolves, the journal does not open again until it has been erased. */
export function markErasePending(fileStore: FileStore): Promise<void> {
	return fileStore.writeFile(ERASE_MARKER_PATH, new Uint8Array());
}

async function deleteSystemCopies(platform: DevicePlatform): Promise<void> {
	const { notificationScheduler, reportError } = platform;
	await notificationScheduler.cancelAll();
	await notificationScheduler.dismissDelivered();
	// These can fail permanently on a phone, which must not make the app unusable. The reconcilers
	// of the empty journal repeat the first two.
	await clearSystemSearchIndex(platform).catch(reportError);
	await clearWatchPayload(platform).catch(reportError);
	await platform.clearCacheDirectory().catch(reportError);
}

/** Requires that the journal is closed. Every step is idempotent, so a failed call can be repeated. */
export async function finishPendingErase(platform: DevicePlatform): Promise<void> {
	const { fileStore, secretStore, sqlDriver } = platform;
	const entryNames = await fileStore.listDirectory('');
	if (!entryNames.includes(ERASE_MARKER_PATH)) return;
	try {
		await deleteSystemCopies(platform);
		await sqlDriver.deleteDatabase();
		for (const entryName of entryNames)
			if (entryName !== ERASE_MARKER_PATH) await fileStore.deleteDirectory(entryName);
		for (const key of SECRET_KEYS) if (key !== 'lockState') await secretStore.deleteSecret(key);
		// The passcode protects whatever an interruption leaves, so it is deleted last.
		await secretStore.deleteSecret('lockState');
		await fileStore.deleteFile(ERASE_MARKER_PATH);
	} catch (cause) {
		throw new EraseError('eraseIncomplete', 'A step of the pending erase failed', { cause });
	}
}
