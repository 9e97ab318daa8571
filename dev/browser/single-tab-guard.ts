const SQLITE_DIRECTORY = 'expo-sqlite';
const NOTICE_DELAY_MS = 1500;
const POLL_INTERVAL_MS = 100;

/** `createWritable` rejects while a worker holds the file; aborting it leaves the file unchanged. */
async function waitUntilFileClosed(handle: FileSystemFileHandle): Promise<void> {
	try {
		await (await handle.createWritable()).abort();
	} catch (error) {
		if (!(error instanceof DOMException && error.name === 'NoModificationAllowedError'))
			throw error;
		await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
		await waitUntilFileClosed(handle);
	}
}

async function acquireTabLock(): Promise<void> {
	const notice = document.createElement('div');
	notice.id = 'second-tab-notice';
	notice.textContent = 'Daymark is open in another tab. Close that tab to continue here.';
	const timer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);
	await new Promise<void>((resolve) => {
		// The callback never settles, so this tab holds the lock until it closes.
		void navigator.locks.request('daymark-tab', () => new Promise(() => resolve()));
	});
	clearTimeout(timer);
	notice.remove();
}

/**
 * SQLite's files can be open in one page only, and a page that failed to open them cannot retry.
 * After a reload, the previous page's worker can hold them for a few seconds more.
 */
export async function waitForExclusiveDatabaseAccess(): Promise<void> {
	await acquireTabLock();
	const root = await navigator.storage.getDirectory();
	const directory = await root.getDirectoryHandle(SQLITE_DIRECTORY, { create: true });
	const handles = (await Array.fromAsync(directory.values())) as FileSystemFileHandle[];
	await Promise.all(handles.map(waitUntilFileClosed));
}
