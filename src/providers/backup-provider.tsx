import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

import { startBackupQueue, type BackupQueue } from '@/services/backup/backup-queue';
import type { JournalHandle } from '@/services/journal';

import { useJournal } from './journal-provider';
import { usePlatform } from './platform-provider';
import { useRequiredContext } from './use-required-context';

const BackupQueueContext = createContext<BackupQueue | null>(null);

/** A queue runs until its journal closes, so a remounted provider must not start another. */
const queuesByJournal = new WeakMap<JournalHandle, BackupQueue>();

export function BackupProvider({ children }: PropsWithChildren): ReactNode {
	const journal = useJournal();
	const platform = usePlatform();
	const queue = queuesByJournal.get(journal) ?? startBackupQueue(journal, platform);
	queuesByJournal.set(journal, queue);
	return <BackupQueueContext value={queue}>{children}</BackupQueueContext>;
}

export function useBackupQueue(): BackupQueue {
	return useRequiredContext(BackupQueueContext, 'BackupQueueContext');
}

/** Also works while no journal is open, when there is no queue to suspend. */
export function useBackupSuspension(): BackupQueue['runWhileSuspended'] {
	return use(BackupQueueContext)?.runWhileSuspended ?? ((operation) => operation());
}
