import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { formatEventCount } from '@/domain/number-format';
import type { CloudStorage } from '@/platform/backup-platform';
import { useBackupSuspension } from '@/providers/backup-provider';
import { useJournalSession } from '@/providers/journal-provider';
import { usePlatform } from '@/providers/platform-provider';
import type { RestorableBackup } from '@/services/backup/backup-catalog';
import type { RestoreImpact } from '@/services/backup/restore-impact';
import { restoreBackup, type RestoreContext } from '@/services/backup/restore-service';
import type { TransferProgress } from '@/services/backup/transfer';

import { describeBackupError, describeRestoreImpact } from './backup-messages';
import { useConfirmation } from '../overlays/confirmation-provider';
import type { ToastContent } from '../overlays/toast-provider';
import { useToasts } from '../overlays/use-toasts';

interface RestoreControls {
	/** `null` unless a restore is transferring data. */
	readonly progress: TransferProgress | null;
	/** Stays until the next attempt, because the user may be away when a long download fails. */
	readonly failureMessage: string | null;
	readonly startRestore: (backup: RestorableBackup) => Promise<void>;
	readonly cancelRestore: () => void;
}

/** The switch remounts every screen and the toast host, so the outcome waits outside React. */
const outcomeStore = createStore(() => ({ toast: null as ToastContent | null }));

/** For each screen that can appear after the switch. */
export function useRestoreOutcomeToast(): void {
	const { toast } = useStore(outcomeStore);
	const { showToast } = useToasts();
	useEffect(() => {
		if (!toast) return;
		outcomeStore.setState({ toast: null });
		showToast(toast);
	}, [toast, showToast]);
}

/** Unmounting the calling component cancels a restore that has not reached the switch. */
export function useRestore({ store, serviceName }: CloudStorage): RestoreControls {
	const platform = usePlatform();
	const session = useJournalSession();
	const runWhileSuspended = useBackupSuspension();
	const requestConfirmation = useConfirmation();
	const [progress, setProgress] = useState<TransferProgress | null>(null);
	const [failureMessage, setFailureMessage] = useState<string | null>(null);
	const controllerRef = useRef<AbortController>(null);
	useEffect(() => () => controllerRef.current?.abort(), []);

	function cancelRestore(): void {
		controllerRef.current?.abort();
		setProgress(null);
	}

	function confirmImpact(impact: RestoreImpact): Promise<boolean> {
		setProgress(null);
		return requestConfirmation({
			title: 'Restore this backup?',
			message: describeRestoreImpact(impact),
			confirmLabel: 'Restore',
			isDestructive: impact.replacedJournal?.eventCount !== 0,
		});
	}

	async function startRestore(backup: RestorableBackup): Promise<void> {
		cancelRestore();
		const { signal } = (controllerRef.current = new AbortController());
		const sessionState = session.store.getState();
		let hasReachedSwitch = false;
		const context: RestoreContext = {
			platform,
			store,
			signal,
			confirmImpact,
			journal: sessionState.status === 'open' ? sessionState.journal : null,
			reportProgress(currentProgress) {
				if (!signal.aborted) setProgress(currentProgress);
			},
			reopenJournal(whileClosed) {
				hasReachedSwitch = true;
				return session.reopen(whileClosed);
			},
		};
		setProgress({ phase: 'preparing' });
		setFailureMessage(null);
		try {
			if (await runWhileSuspended(() => restoreBackup(context, backup)))
				outcomeStore.setState({
					toast: { message: `Restored ${formatEventCount(backup.manifest.eventCount)}` },
				});
		} catch (error) {
			const message = "Couldn't restore";
			const description = `${describeBackupError(error, serviceName)} Your journal wasn't changed.`;
			if (hasReachedSwitch) outcomeStore.setState({ toast: { message, description } });
			else if (!signal.aborted) setFailureMessage(`${message}. ${description}`);
		} finally {
			if (!signal.aborted) setProgress(null);
		}
	}

	return { progress, failureMessage, startRestore, cancelRestore };
}
