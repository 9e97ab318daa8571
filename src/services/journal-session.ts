import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DevicePlatform } from '@/platform/device-platform';

import type { JournalHandle } from './journal';
import { openJournal } from './journal-startup';
import { startJournalTasks } from './journal-tasks';
import { finishPendingErase } from './lock/journal-erase';

export type JournalSessionState =
	| { readonly status: 'opening' }
	| { readonly status: 'open'; readonly journal: JournalHandle }
	| { readonly status: 'failed'; readonly error: unknown };

/** Owns the open journal for the lifetime of the process. */
export interface JournalSession {
	readonly store: StoreApi<JournalSessionState>;
	/**
	 * Closes the journal, runs `whileClosed`, and opens the journal again even when that fails.
	 * Rejects only with the error of `whileClosed`; a failure to open is reported through `store`.
	 */
	readonly reopen: (whileClosed?: () => Promise<void>) => Promise<void>;
}

export function createJournalSession(platform: DevicePlatform): JournalSession {
	const store = createStore<JournalSessionState>(() => ({ status: 'opening' }));
	const mutex = new Mutex();

	async function openAndPublish(): Promise<void> {
		try {
			await finishPendingErase(platform);
			const journal = await openJournal(platform);
			startJournalTasks(journal, platform);
			store.setState({ status: 'open', journal }, true);
		} catch (error) {
			store.setState({ status: 'failed', error }, true);
		}
	}

	function reopenJournal(whileClosed?: () => Promise<void>): Promise<void> {
		return mutex.runExclusive(async () => {
			const previousState = store.getState();
			store.setState({ status: 'opening' }, true);
			if (previousState.status === 'open')
				await previousState.journal.close().catch(platform.reportError);
			try {
				await whileClosed?.();
			} finally {
				await openAndPublish();
			}
		});
	}

	void reopenJournal();
	return { store, reopen: reopenJournal };
}
