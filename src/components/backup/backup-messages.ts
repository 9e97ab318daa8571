import { classifyBackupError, type BackupErrorCode } from '@/domain/backup-errors';
import { formatCount, formatEventCount, selectPluralForm } from '@/domain/number-format';
import type { StoredBackup } from '@/services/backup/backup-catalog';
import type { BackupFailure } from '@/services/backup/backup-state';
import type { RestoreImpact } from '@/services/backup/restore-impact';

function describeErrorCode(code: BackupErrorCode, serviceName: string): string {
	switch (code) {
		case 'offline':
			return `${serviceName} can't be reached. Check your connection.`;
		case 'retryable':
			return `${serviceName} is having trouble right now.`;
		case 'quotaExceeded':
			return `Your ${serviceName} storage is full. Free some space there.`;
		case 'signedOut':
			return `You're signed out of ${serviceName}. Sign in on this phone and allow Daymark to use it.`;
		case 'accessDenied':
			return `${serviceName} refused access. Sign in again and allow Daymark to use it.`;
		case 'photoUnreadable':
			return "A photo can't be read on this phone. Remove it from its memory and add it again.";
		case 'journalDamaged':
			return 'The journal on this phone is damaged. Export your newest memories as PDF, then restore your last backup.';
		case 'backupDamaged':
			return 'This backup is damaged. Try another one.';
		case 'backupTooNew':
			return 'This backup was made by a newer version of Daymark. Update the app to restore it.';
		case 'deviceStorageFull':
			return 'Your phone is out of storage. Free some space.';
		case 'deviceFailure':
		case 'cancelled':
			return "Daymark couldn't read or write its files.";
	}
}

export function describeBackupError(error: unknown, serviceName: string): string {
	return describeErrorCode(classifyBackupError(error), serviceName);
}

export function summarizeBackupFailure({ code, missingPhotoCount }: BackupFailure): string {
	if (code === 'offline') return 'Waiting for connection';
	return missingPhotoCount > 0
		? `${formatCount(missingPhotoCount, 'photo')} not backed up`
		: 'Backup failed';
}

export function explainBackupFailure(
	{ code, missingPhotoCount }: BackupFailure,
	serviceName: string,
): string {
	if (code === 'offline') return 'The backup continues as soon as you are online.';
	const textStatus = missingPhotoCount > 0 ? 'Everything else is backed up. ' : '';
	return `${describeErrorCode(code, serviceName)} ${textStatus}Daymark will keep trying.`;
}

export function describeStoredBackup(backup: StoredBackup): string {
	switch (backup.status) {
		case 'tooNew':
			return 'Made by a newer version of Daymark. Update the app to restore it.';
		case 'damaged':
			return "Damaged. It can't be restored.";
		case 'unfinished':
			return 'Unfinished. It may still be uploading.';
		case 'restorable': {
			const { eventCount, photoCount, missingPhotoCount } = backup.manifest;
			const counts = `${formatEventCount(eventCount)} · ${formatCount(photoCount - missingPhotoCount, 'photo')}`;
			return missingPhotoCount > 0
				? `${counts}\nPartial: lacks ${formatCount(missingPhotoCount, 'photo')}`
				: counts;
		}
	}
}

function describeReplacement({ restoredEventCount, replacedJournal }: RestoreImpact): string {
	const subject = `${formatEventCount(restoredEventCount)} from this backup will replace`;
	if (!replacedJournal)
		return `${subject} the journal that couldn't be opened. Anything you added after this backup won't be in it.`;
	const { eventCount, changedEventCount } = replacedJournal;
	if (eventCount === 0) return `${subject} your empty journal.`;
	const changes =
		changedEventCount === 0
			? 'No memory has been added or edited since then.'
			: `${formatEventCount(changedEventCount)} ${selectPluralForm(changedEventCount, 'has', 'have')} been added or edited since then. Those changes will be lost.`;
	return `${subject} the ${formatEventCount(eventCount)} on this phone. ${changes}`;
}

export function describeRestoreImpact(impact: RestoreImpact): string {
	if (impact.missingPhotoCount === 0) return describeReplacement(impact);
	const photos = formatCount(impact.missingPhotoCount, 'photo is', 'photos are');
	return `${describeReplacement(impact)}\n\n${photos} missing from the backup and can't be restored.`;
}
