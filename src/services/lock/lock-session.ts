import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/domain/emitter';
import type { CorePlatform } from '@/platform/core-platform';
import type { LockPlatform } from '@/platform/lock-platform';

import type { JournalSession } from '../journal-session';
import { markErasePending } from './journal-erase';
import { readLockState, writeLockState, type LockState } from './lock-state';

const BACKGROUND_TIMEOUT_MS = 60_000;

export interface LockSessionState {
	readonly status: 'loading' | 'ready' | 'unreadable' | 'erasing';
	/** The last value that was read or written; `null` without a passcode. */
	readonly lockState: LockState | null;
	/** Whether the user has authenticated since the launch and the last background timeout. */
	readonly isAuthenticated: boolean;
	readonly isAppActive: boolean;
	readonly backgroundTimeoutCount: number;
}

/** The lock's state in memory: the first parameter of the lock's service functions. */
export interface LockSession {
	readonly platform: CorePlatform & LockPlatform;
	readonly journalSession: JournalSession;
	readonly store: StoreApi<LockSessionState>;
	/** Serializes access to the stored lock state. */
	readonly mutex: Mutex;
}

export function createLockSession(
	platform: LockSession['platform'],
	journalSession: JournalSession,
): LockSession {
	const store = createStore<LockSessionState>(() => ({
		status: 'loading',
		lockState: null,
		isAuthenticated: false,
		isAppActive: false,
		backgroundTimeoutCount: 0,
	}));
	return { platform, journalSession, store, mutex: new Mutex() };
}

export function selectIsLocked({ status, lockState, isAuthenticated }: LockSessionState): boolean {
	return status !== 'ready' || (lockState !== null && !isAuthenticated);
}

export function emitPrivacyChange({ journalSession }: LockSession): void {
	const journalState = journalSession.store.getState();
	if (journalState.status === 'open') journalState.journal.changes.emit({ type: 'privacy' });
}

async function loadLockState({ platform }: LockSession): Promise<LockState | null> {
	const lockState = await readLockState(platform.secretStore);
	if (!lockState || lockState.lastFailureUptimeMs <= platform.getUptimeMs()) return lockState;
	// The uptime has decreased, so the phone has rebooted: the cooldown starts again at the boot.
	const rebasedState = { ...lockState, lastFailureUptimeMs: 0 };
	await writeLockState(platform.secretStore, rebasedState);
	return rebasedState;
}

export function refreshLockSession(lock: LockSession): Promise<void> {
	return lock.mutex.runExclusive(async () => {
		// Opening the journal can delete the stored state, and is followed by another refresh.
		if (lock.journalSession.store.getState().status === 'opening') return;
		const wasUnreadable = lock.store.getState().status === 'unreadable';
		try {
			lock.store.setState({ status: 'ready', lockState: await loadLockState(lock) });
			if (wasUnreadable) emitPrivacyChange(lock);
		} catch {
			lock.store.setState({ status: 'unreadable' });
		}
	});
}

/** Reads the lock state now and after each reopening, and locks after the background timeout. */
export function startLockSession(lock: LockSession): Unsubscribe {
	const { lifecycle, getUptimeMs } = lock.platform;
	let backgroundUptimeMs: number | null = null;

	const unsubscribeFromLifecycle = lifecycle.subscribe((lifecycleState) => {
		if (lifecycleState !== 'active') {
			if (lifecycleState === 'background') backgroundUptimeMs ??= getUptimeMs();
			lock.store.setState({ isAppActive: false });
			return;
		}
		const elapsedMs = backgroundUptimeMs === null ? 0 : getUptimeMs() - backgroundUptimeMs;
		backgroundUptimeMs = null;
		if (elapsedMs >= BACKGROUND_TIMEOUT_MS) {
			lock.store.setState(({ backgroundTimeoutCount }) => ({
				isAuthenticated: false,
				backgroundTimeoutCount: backgroundTimeoutCount + 1,
			}));
		}
		lock.store.setState({ isAppActive: true });
		// The iOS keychain is unreadable for an app that was launched while the phone was locked.
		if (selectIsLocked(lock.store.getState())) void refreshLockSession(lock);
	});
	const unsubscribeFromJournal = lock.journalSession.store.subscribe(
		() => void refreshLockSession(lock),
	);

	lock.store.setState({ isAppActive: lifecycle.getState() === 'active' });
	void refreshLockSession(lock);
	return () => {
		unsubscribeFromLifecycle();
		unsubscribeFromJournal();
	};
}

/** Rejects when the erase could not start. A later failure is the journal session's `EraseError`. */
export function eraseJournal(lock: LockSession): Promise<void> {
	return lock.mutex.runExclusive(async () => {
		try {
			await markErasePending(lock.platform.fileStore);
			lock.store.setState({ status: 'erasing' });
		} finally {
			// A failed write can leave the marker, which must not wait to erase later memories.
			await lock.journalSession.reopen();
		}
	});
}
