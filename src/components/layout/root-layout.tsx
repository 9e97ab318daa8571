import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { BackupProvider } from '@/providers/backup-provider';
import { ClockProvider } from '@/providers/clock-provider';
import { OpenJournalProvider, useJournalSessionState } from '@/providers/journal-provider';
import { PaletteProvider, usePalette } from '@/providers/theme-provider';

import { DatabaseErrorScreen } from './database-error-screen';
import { RootErrorBoundary } from './root-error-boundary';
import { useAppFonts } from './use-app-fonts';
import { NavigationIntentHandler } from '../links/navigation-intent-handler';
import { LockBoundary } from '../lock/lock-boundary';
import { OverlayHost } from '../overlays/overlay-host';
import { LoadingIndicator } from '../ui/status-message';

function SessionContent(): ReactNode {
	const state = useJournalSessionState();
	const { background } = usePalette();
	switch (state.status) {
		case 'opening':
			return (
				<View className="flex-1 justify-center">
					<LoadingIndicator />
				</View>
			);
		case 'failed':
			return (
				<OpenJournalProvider journal={null}>
					<OverlayHost>
						<DatabaseErrorScreen error={state.error} />
					</OverlayHost>
				</OpenJournalProvider>
			);
		case 'open':
			return (
				<OpenJournalProvider journal={state.journal}>
					<BackupProvider>
						<OverlayHost>
							<Stack
								screenOptions={{
									headerShown: false,
									contentStyle: { backgroundColor: background },
								}}
							/>
							<NavigationIntentHandler />
						</OverlayHost>
					</BackupProvider>
				</OpenJournalProvider>
			);
	}
}

export function RootLayout(): ReactNode {
	if (!useAppFonts()) return null;
	return (
		<GestureHandlerRootView>
			<RootErrorBoundary>
				<KeyboardProvider>
					<ClockProvider>
						<PaletteProvider>
							<View
								className="flex-1 bg-background"
								onLayout={() => hideSplashScreen()}
							>
								<LockBoundary>
									<SessionContent />
								</LockBoundary>
							</View>
						</PaletteProvider>
					</ClockProvider>
				</KeyboardProvider>
			</RootErrorBoundary>
		</GestureHandlerRootView>
	);
}
