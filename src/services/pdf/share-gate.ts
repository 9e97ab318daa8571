import { selectIsLocked, type LockSession, type LockSessionState } from '../lock/lock-session';

function isJournalVisible(state: LockSessionState): boolean {
	return state.isAppActive && !selectIsLocked(state);
}

/** Resolves once the app is in the foreground and unlocked. */
export function waitUntilJournalVisible({ store }: LockSession): Promise<void> {
	if (isJournalVisible(store.getState())) return Promise.resolve();
	return new Promise((resolve) => {
		const unsubscribe = store.subscribe((state) => {
			if (!isJournalVisible(state)) return;
			unsubscribe();
			resolve();
		});
	});
}
