import type { DevicePlatform } from '@/platform/device-platform';

import type { JournalHandle } from './journal';
import { sweepPhotoFiles } from './photo-file-cleanup';
import { startNotificationSync } from './reminders/notification-sync';
import { startSystemSearchSync } from './system-search/system-search-sync';
import { startWatchSync } from './watch/watch-sync';

/** Keeps the tasks that read every reminder from holding the connection during the first screen. */
const DEFERRED_START_DELAY_MS = 750;

/** Starts the background work of an open journal. Closing the journal stops it. */
export function startJournalTasks(journal: JournalHandle, platform: DevicePlatform): void {
	// First: a commit that precedes its checkpoint comparison would cause a full rebuild.
	startSystemSearchSync(journal, platform);
	const sweep = sweepPhotoFiles(journal).catch(platform.reportError);
	journal.addCloseHandler(() => sweep);
	const timer = setTimeout(() => {
		startWatchSync(journal, platform);
		startNotificationSync(journal, platform.notificationScheduler);
	}, DEFERRED_START_DELAY_MS);
	journal.addCloseHandler(async () => clearTimeout(timer));
	platform.pdfRenderer.clearCache().catch(platform.reportError);
}
