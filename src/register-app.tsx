import '@expo/metro-runtime';
import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { DevicePlatform } from '@/platform/device-platform';
import { JournalSessionContext } from '@/providers/journal-provider';
import { PendingIntentProvider } from '@/providers/pending-intent-provider';
import { PlatformContext } from '@/providers/platform-provider';
import { createJournalSession, type JournalSession } from '@/services/journal-session';

/** Starts opening the journal and registers the root component. */
export function registerApp(platform: DevicePlatform): JournalSession {
	preventAutoHideAsync().catch(platform.reportError);
	const session = createJournalSession(platform);
	registerRootComponent(() => (
		<PlatformContext value={platform}>
			<JournalSessionContext value={session}>
				<PendingIntentProvider>
					<ExpoRoot context={ctx} />
				</PendingIntentProvider>
			</JournalSessionContext>
		</PlatformContext>
	));
	return session;
}
