import type { DevicePlatform } from '@/platform/device-platform';

import type { JournalHandle } from './journal';
import { sweepPhotoFiles } from './photo-file-cleanup';
import { startNotificationSync } from './reminders/notification-sync';
import { startSystemSearchSync } from './system-search/system-search-sync';
import { startWatchSync } from './watch/watch-sync';

/** Starts the background work of an open journal. Closing the journal stops it. */
export function startJournalTasks(journal: JournalHandle, platform: DevicePlatform): void {
	// First: a commit that precedes its checkpoint comparison would cause a full rebuild.
	startSystemSearchSync(journal, platform);
	startWatchSync(journal, platform);
	const sweep = sweepPhotoFiles(journal).catch(platform.reportError);
	journal.addCloseHandler(() => sweep);
	startNotificationSync(journal, platform.notificationScheduler);
	platform.pdfRenderer.clearCache().catch(platform.reportError);
}
