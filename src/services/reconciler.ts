import { Mutex } from 'async-mutex';

import type { JournalChange } from '@/domain/journal-change';

import type { JournalHandle } from './journal';

/** `launch` also follows a restore or an erase, because both reopen the journal. */
export type ReconcileTrigger =
	JournalChange | { readonly type: 'launch' | 'foreground' | 'clockAdjustment' };

export interface Reconciler {
	readonly waitUntilIdle: () => Promise<void>;
}

const IGNORED_CHANGE_TYPES: readonly JournalChange['type'][] = ['drafts', 'settings'];

/**
 * Runs `reconcile` now and after every trigger until the journal closes. Runs never overlap, and
 * triggers that arrive during one are batched. After a failure, the next run receives the failed
 * run's triggers too.
 */
export function startReconciler(
	journal: JournalHandle,
	reconcile: (triggers: readonly ReconcileTrigger[], closeSignal: AbortSignal) => Promise<void>,
): Reconciler {
	const { clock, lifecycle, reportError } = journal.platform;
	const mutex = new Mutex();
	const closeController = new AbortController();
	const pendingTriggers: ReconcileTrigger[] = [];

	function enqueueTrigger(trigger: ReconcileTrigger): void {
		pendingTriggers.push(trigger);
		void mutex.runExclusive(async () => {
			const triggers = pendingTriggers.splice(0);
			if (triggers.length === 0 || closeController.signal.aborted) return;
			try {
				await reconcile(triggers, closeController.signal);
			} catch (error) {
				pendingTriggers.unshift(...triggers);
				reportError(error);
			}
		});
	}

	const subscriptions = [
		journal.changes.subscribe((change) => {
			if (!IGNORED_CHANGE_TYPES.includes(change.type)) enqueueTrigger(change);
		}),
		lifecycle.subscribe((state) => {
			if (state === 'active') enqueueTrigger({ type: 'foreground' });
		}),
		clock.subscribeToAdjustments(() => enqueueTrigger({ type: 'clockAdjustment' })),
	];
	const waitUntilIdle = (): Promise<void> => mutex.runExclusive(() => undefined);
	journal.addCloseHandler(() => {
		closeController.abort();
		for (const unsubscribe of subscriptions) unsubscribe();
		return waitUntilIdle();
	});
	enqueueTrigger({ type: 'launch' });
	return { waitUntilIdle };
}
