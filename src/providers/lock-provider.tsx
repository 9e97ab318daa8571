import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import {
	createLockSession,
	selectIsLocked,
	startLockSession,
	type LockSession,
	type LockSessionState,
} from '@/services/lock/lock-session';

import { useJournalSession } from './journal-provider';
import { usePlatform } from './platform-provider';
import { useRequiredContext } from './use-required-context';

const LockSessionContext = createContext<LockSession | null>(null);

/** Each mount starts locked, including a new Android activity in a process that stayed alive. */
export function LockProvider({ children }: PropsWithChildren): ReactNode {
	const platform = usePlatform();
	const journalSession = useJournalSession();
	const [lock] = useState(() => createLockSession(platform, journalSession));
	const hasPasscode = useStore(lock.store, ({ lockState }) => lockState !== null);

	useEffect(() => startLockSession(lock), [lock]);

	useEffect(() => {
		if (!hasPasscode) return undefined;
		const { screenCaptureBlocker, reportError } = platform;
		screenCaptureBlocker.setEnabled(true).catch(reportError);
		return () => void screenCaptureBlocker.setEnabled(false).catch(reportError);
	}, [hasPasscode, platform]);

	return <LockSessionContext value={lock}>{children}</LockSessionContext>;
}

export function useLockSession(): LockSession {
	return useRequiredContext(LockSessionContext, 'LockSessionContext');
}

export function useLockSessionState(): LockSessionState {
	return useStore(useLockSession().store);
}

/** Whether the journal is covered. It is also `true` until the lock state has been read. */
export function useIsLocked(): boolean {
	return useStore(useLockSession().store, selectIsLocked);
}
