import { useEffect, useState } from 'react';

import { useJournalSessionState } from '@/providers/journal-provider';
import { readSettings, type JournalSettings } from '@/services/settings-service';

import { useInstantFormatter } from '../backup/use-instant-formatter';

/** Says what could be restored after an erase. The lock is outside the journal's query cache. */
export function useBackupSummary(): string {
	const journalState = useJournalSessionState();
	const formatInstant = useInstantFormatter();
	const [settings, setSettings] = useState<JournalSettings | 'loading' | 'unreadable'>('loading');

	useEffect(() => {
		if (journalState.status !== 'open') return;
		readSettings(journalState.journal).then(setSettings, () => setSettings('unreadable'));
	}, [journalState]);

	if (journalState.status === 'failed' || settings === 'unreadable')
		return "Daymark couldn't check whether there is a backup. Without one, your memories will be gone for good.";
	if (settings === 'loading') return 'Checking for a backup…';
	if (settings.lastBackupAt === null)
		return 'There is no backup. Your memories will be gone for good.';
	return `Your last backup is from ${formatInstant(settings.lastBackupAt)}. It stays in the cloud for you to restore; anything newer will be lost.`;
}
