import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { useJournalSessionState } from '@/providers/journal-provider';
import { LockProvider, useIsLocked, useLockSessionState } from '@/providers/lock-provider';
import { EraseError } from '@/services/lock/journal-erase';

import { LockOverlay } from './lock-overlay';
import { WordmarkScreen } from './wordmark';

// Both classes prevent drawing and keyboard focus. On iOS, `invisible` would also destroy the native
// views; on Android, a transparent view would stay focusable.
const HIDDEN_CLASS_NAME = Platform.OS === 'ios' ? 'flex-1 opacity-0' : 'flex-1 invisible';

/** Mounts `children` when they are first shown, and keeps them mounted while they are hidden. */
function ProtectedContent({
	isHidden,
	children,
}: PropsWithChildren<{ readonly isHidden: boolean }>): ReactNode {
	const [isMounted, setIsMounted] = useState(false);
	if (!isHidden && !isMounted) setIsMounted(true);

	useEffect(() => {
		if (!isHidden) return undefined;
		Keyboard.dismiss();
		// The system restores a covered input's focus when the app resumes or a picker closes.
		const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
		return () => subscription.remove();
	}, [isHidden]);

	return (
		<View
			aria-hidden={isHidden}
			collapsable={false}
			className={isHidden ? HIDDEN_CLASS_NAME : 'flex-1'}
			style={isHidden && { pointerEvents: 'none' }}
		>
			{isMounted && children}
		</View>
	);
}

function LockLayers({ children }: PropsWithChildren): ReactNode {
	const { lockState, isAppActive } = useLockSessionState();
	const journalState = useJournalSessionState();
	const hasEraseFailed =
		journalState.status === 'failed' && journalState.error instanceof EraseError;
	const isHidden = useIsLocked() || hasEraseFailed;
	return (
		<>
			<ProtectedContent isHidden={isHidden}>{children}</ProtectedContent>
			{isHidden && <LockOverlay hasEraseFailed={hasEraseFailed} />}
			{/* The app switcher shows this frame, and so does a resuming app before it can lock. */}
			{!isHidden && lockState && !isAppActive && <WordmarkScreen />}
		</>
	);
}

export function LockBoundary({ children }: PropsWithChildren): ReactNode {
	return (
		<LockProvider>
			<LockLayers>{children}</LockLayers>
		</LockProvider>
	);
}
