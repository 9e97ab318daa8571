import type { LaunchRequest } from '@/domain/navigation-intent';
import type { LauncherPlatform, QuickAction } from '@/platform/launcher-platform';

import { browserSearchIndex } from './browser-search-index';
import { browserLifecycle } from '../browser/browser-lifecycle';
import { createPersistedStore } from '../browser/persisted-store';

export const launcherStore = createPersistedStore('launcher', {
	quickActions: [] as readonly QuickAction[],
	pendingRequest: null as LaunchRequest | null,
});
let requestListener: ((request: LaunchRequest) => void) | null = null;

function deliverPendingRequest(): void {
	const { pendingRequest } = launcherStore.getState();
	if (!pendingRequest || !requestListener) return;
	launcherStore.setState({ pendingRequest: null });
	requestListener(pendingRequest);
}

/** A cold start reloads the page. A warm one delivers `request` and then activates the app. */
export function simulateLaunch(request: LaunchRequest, isColdStart: boolean): void {
	launcherStore.setState({ pendingRequest: request });
	if (isColdStart) {
		location.assign('/');
		return;
	}
	deliverPendingRequest();
	browserLifecycle.setState('active');
}

/** The simulated phone has both the search index of iOS and the event shortcuts of Android. */
export const launcherStandIns: LauncherPlatform = {
	subscribeToLaunchRequests(listener) {
		requestListener = listener;
		deliverPendingRequest();
		return () => {
			requestListener = null;
		};
	},
	quickActionRegistry: {
		maxShortcutCount: 5,
		replaceActions: async (quickActions) => launcherStore.setState({ quickActions }),
	},
	systemSearchIndex: browserSearchIndex,
};
