import { Mutex } from 'async-mutex';
import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LifecycleState } from '@/platform/app-lifecycle';
import type { BackupPlatform, BackupStore } from '@/platform/backup-platform';

import type { JournalHandle } from '../journal';
import { readSettings, updateSettings, type JournalSettings } from '../settings-service';
import { readCheckpoint, writeCheckpoint } from '../task-checkpoint';
import { attemptBackup } from './backup-attempt';
import type { StoredBackup } from './backup-catalog';
import { deleteBackup } from './backup-deletion';
import {
	backupCheckpointSchema,
	calculateRetryDelayMs,
	hasUnsentChanges,
	INITIAL_QUEUE_STATE,
	type BackupCheckpoint,
	type BackupQueueState,
} from './backup-state';
import { createDeadlineTimer } from './deadline-timer';
import { purgeDeletedEvents } from './event-purge';

const TASK_NAME = 'backup';
const DEBOUNCE_DELAY_MS = 10_000;
/** Must exceed the 10 seconds for which a toast offers to undo a deletion. */
const PURGE_DELAY_MS = 15_000;

export interface BackupQueue {
	readonly store: StoreApi<BackupQueueState>;
	/** Disabling also cancels a running or queued backup. */
	readonly setEnabled: (isEnabled: boolean) => Promise<void>;
	/** Queues one backup, whether or not automatic backup is enabled. */
	readonly requestBackup: () => Promise<void>;
	/** Interrupts a running backup, and starts none until `operation` has settled. */
	readonly runWhileSuspended: <Result>(operation: () => Promise<Result>) => Promise<Result>;
	readonly deleteBackup: (backupStore: BackupStore, backup: StoredBackup) => Promise<void>;
	readonly waitUntilIdle: () => Promise<void>;
}

/** Decides when to back up and when to purge, until the journal closes. */
export function startBackupQueue(
	journal: JournalHandle,
	{ cloudStorage, networkMonitor }: BackupPlatform,
): BackupQueue {
	const { platform } = journal;
	const { clock, lifecycle, reportError } = platform;
	const store = createStore(() => INITIAL_QUEUE_STATE);
	const mutex = new Mutex();
	const attemptTimer = createDeadlineTimer(clock, enqueueAttempt);
	let attemptController = new AbortController();
	let purgeTimeout: ReturnType<typeof setTimeout> | undefined;
	let lastAttemptMs = clock.getEpochMs();
	let suspensionCount = 0;
	let isAttemptQueued = false;
	let isClosed = false;

	const waitUntilIdle = (): Promise<void> => mutex.waitForUnlock();

	function enqueueTask(task: () => Promise<void>): Promise<void> {
		return mutex.runExclusive(() => (isClosed ? undefined : task())).catch(reportError);
	}

	function saveCheckpoint(update: Partial<BackupCheckpoint>): Promise<void> {
		store.setState(update);
		// A full disk must not keep the failure that it caused from being shown and retried.
		return writeCheckpoint(
			journal,
			TASK_NAME,
			backupCheckpointSchema.parse(store.getState()),
		).catch(reportError);
	}

	/** Restarts the debounce delay when the journal's content has changed. */
	async function refreshSettings(): Promise<JournalSettings> {
		const settings = await readSettings(journal);
		if (settings.revision !== store.getState().revision && !isClosed)
			attemptTimer.start(DEBOUNCE_DELAY_MS);
		store.setState({ revision: settings.revision });
		return settings;
	}

	async function runAttempt(): Promise<void> {
		isAttemptQueued = false;
		attemptController = new AbortController();
		const { signal } = attemptController;
		const { backupEnabled } = await refreshSettings();
		attemptTimer.cancel();
		const state = store.getState();
		const isActive = backupEnabled || state.isRequested || state.failure !== null;
		if (!cloudStorage || !isActive || suspensionCount > 0 || signal.aborted) return;

		lastAttemptMs = clock.getEpochMs();
		const update = await attemptBackup(
			{
				journal,
				platform,
				signal,
				store: cloudStorage.store,
				reportProgress: (progress) => store.setState({ progress }),
			},
			state,
		);
		if (!signal.aborted) await saveCheckpoint(update);
		store.setState({ progress: null });

		const { failure, revision, completedRevision } = store.getState();
		// A change during the attempt has already started the timer, with a shorter delay.
		if (failure && revision === state.revision)
			attemptTimer.start(calculateRetryDelayMs(failure, clock.getEpochMs()));
		if (revision !== completedRevision) return;
		clearTimeout(purgeTimeout);
		purgeTimeout = setTimeout(
			() => void enqueueTask(() => purgeDeletedEvents(journal, revision)),
			PURGE_DELAY_MS,
		);
	}

	function enqueueAttempt(): void {
		if (isAttemptQueued) return;
		isAttemptQueued = true;
		void enqueueTask(runAttempt);
	}

	async function resumeFromCheckpoint(): Promise<void> {
		store.setState((await readCheckpoint(journal, TASK_NAME, backupCheckpointSchema)) ?? {});
		const { backupEnabled, revision } = await refreshSettings();
		const { isRequested, failure, completedRevision } = store.getState();
		if (failure && failure.code !== 'offline')
			attemptTimer.start(calculateRetryDelayMs(failure, clock.getEpochMs()));
		else if (failure || isRequested) enqueueAttempt();
		else attemptTimer.start(DEBOUNCE_DELAY_MS);
		if (!cloudStorage || !backupEnabled || revision === completedRevision)
			await purgeDeletedEvents(journal, revision);
	}

	function handleReconnection(): void {
		// As a task, this also sees the failure of an attempt that is still running.
		void enqueueTask(async () => {
			if (store.getState().failure?.code === 'offline') enqueueAttempt();
		});
	}

	function handleLifecycleChange(lifecycleState: LifecycleState): void {
		const state = store.getState();
		// Timers stop in the background, so a debounced change would wait for the next launch.
		if (lifecycleState === 'background' && hasUnsentChanges(state) && !state.failure)
			enqueueAttempt();
		if (lifecycleState !== 'active') return;
		handleReconnection();
		if (Math.abs(clock.getEpochMs() - lastAttemptMs) >= millisecondsInHour) enqueueAttempt();
	}

	async function runWhileSuspended<Result>(operation: () => Promise<Result>): Promise<Result> {
		suspensionCount++;
		attemptController.abort();
		await waitUntilIdle();
		return operation().finally(() => {
			suspensionCount--;
			enqueueAttempt();
		});
	}

	const initialization = enqueueTask(resumeFromCheckpoint);
	const subscriptions = [
		networkMonitor.subscribeToReconnection(handleReconnection),
		lifecycle.subscribe(handleLifecycleChange),
		journal.changes.subscribe(({ type }) => {
			if (type !== 'drafts') refreshSettings().catch(reportError);
		}),
	];
	journal.addCloseHandler(async () => {
		isClosed = true;
		attemptController.abort();
		for (const unsubscribe of subscriptions) unsubscribe();
		await waitUntilIdle();
		attemptTimer.cancel();
		clearTimeout(purgeTimeout);
	});

	return {
		store,
		waitUntilIdle,
		async setEnabled(isEnabled) {
			await initialization;
			await updateSettings(journal, {
				backupEnabled: isEnabled,
				isBackupOfferDismissed: true,
			});
			if (isEnabled) return enqueueAttempt();
			attemptController.abort();
			await saveCheckpoint({ isRequested: false, failure: null });
		},
		async requestBackup() {
			await initialization;
			await saveCheckpoint({ isRequested: true });
			enqueueAttempt();
		},
		runWhileSuspended,
		deleteBackup: (backupStore, backup) =>
			runWhileSuspended(async () => {
				if ((await readSettings(journal)).lastBackupAt === backup.createdAt)
					await saveCheckpoint({ completedRevision: null });
				const { signal } = new AbortController();
				await deleteBackup({ platform, store: backupStore, signal }, journal, backup);
			}),
	};
}
