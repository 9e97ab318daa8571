import type { DevicePlatform } from '@/platform/device-platform';

import type { JournalHandle } from './journal';
import { sweepPhotoFiles } from './photo-file-cleanup';
import { startNotificationSync } from './reminders/notification-sync';

/** Starts the background work of an open journal. Closing the journal stops it. */
export function startJournalTasks(journal: JournalHandle, platform: DevicePlatform): void {
	const sweep = sweepPhotoFiles(journal).catch(platform.reportError);
	journal.addCloseHandler(() => sweep);
	startNotificationSync(journal, platform.notificationScheduler);
}
