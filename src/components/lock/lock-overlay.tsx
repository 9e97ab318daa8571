import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { useUniwind } from 'uniwind';

import { useLockSession, useLockSessionState } from '@/providers/lock-provider';
import { eraseJournal, refreshLockSession } from '@/services/lock/lock-session';

import { LockScreen } from './lock-screen';
import { useLockBackAction } from './use-lock-back-action';
import { WordmarkScreen } from './wordmark';
import { FailureScreen } from '../layout/failure-screen';
import { HEROUI_CONFIG } from '../overlays/overlay-host';
import { AppText } from '../ui/app-text';
import { LoadingIndicator } from '../ui/status-message';

interface LockOverlayProps {
	readonly hasEraseFailed: boolean;
}

function OverlayContent({ hasEraseFailed }: LockOverlayProps): ReactNode {
	const lock = useLockSession();
	const { status, lockState, backgroundTimeoutCount } = useLockSessionState();

	if (status === 'erasing') {
		return (
			<WordmarkScreen>
				<AppText role="status" className="text-center text-muted">
					Erasing your journal…
				</AppText>
				<LoadingIndicator />
			</WordmarkScreen>
		);
	}
	if (hasEraseFailed) {
		return (
			<FailureScreen
				title="Couldn't finish erasing"
				description="What is left of your journal stays closed. If Retry doesn't help, restart your phone."
				onRetry={() => void eraseJournal(lock).catch(lock.platform.reportError)}
			/>
		);
	}
	if (status === 'unreadable') {
		return (
			<FailureScreen
				title="Daymark is locked"
				description="Your phone's secure storage couldn't be read. Your memories are safe. If Retry doesn't help, restart your phone."
				onRetry={() => void refreshLockSession(lock)}
			/>
		);
	}
	return lockState && <LockScreen key={backgroundTimeoutCount} lockState={lockState} />;
}

export function LockOverlay(props: LockOverlayProps): ReactNode {
	const isDark = useUniwind().theme === 'dark';
	useLockBackAction(BackHandler.exitApp);
	return (
		<View accessibilityViewIsModal className="absolute inset-0 bg-background">
			<StatusBar style={isDark ? 'light' : 'dark'} />
			{/* The full provider's portal host is global, and would draw the journal's dialogs here. */}
			<HeroUINativeProviderRaw config={HEROUI_CONFIG}>
				<OverlayContent {...props} />
			</HeroUINativeProviderRaw>
		</View>
	);
}
