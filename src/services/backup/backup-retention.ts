import { getCalendarDate } from '@/domain/calendar-date';
import { convertInstantToWallClock } from '@/domain/time-zone';

import { isRestorable, type RestorableBackup, type StoredBackup } from './backup-catalog';

const RETAINED_DAY_COUNT = 7;

/**
 * Selects which of one installation's backups to delete once `currentBackup` is confirmed. A backup
 * of an empty journal supersedes no other, and one from a newer version never expires.
 */
export function selectExpiredBackups(
	currentBackup: RestorableBackup,
	backups: readonly StoredBackup[],
	timeZone: string,
): StoredBackup[] {
	const earlierBackups = backups.filter(({ id }) => id !== currentBackup.id);
	const newestFirst = [
		currentBackup,
		...earlierBackups
			.filter(isRestorable)
			.sort((left, right) => right.manifest.revision - left.manifest.revision),
	].filter(({ manifest }) => manifest.eventCount > 0);

	const backupsByDate = new Map<string, StoredBackup>();
	for (const backup of newestFirst) {
		const date = getCalendarDate(
			convertInstantToWallClock(Date.parse(backup.createdAt), timeZone),
		);
		if (backup.manifest.missingPhotoCount === 0 && !backupsByDate.has(date))
			backupsByDate.set(date, backup);
	}
	const retainedBackups = [
		newestFirst[0],
		...[...backupsByDate.values()].slice(0, RETAINED_DAY_COUNT),
	];
	return earlierBackups.filter(
		(backup) => backup.status !== 'tooNew' && !retainedBackups.includes(backup),
	);
}
