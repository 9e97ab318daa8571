import { useEffect, useEffectEvent, useState, useSyncExternalStore, type ReactNode } from 'react';

import { parseLaunchRequest, type LaunchRequest } from '@/domain/navigation-intent';
import { useIsLocked } from '@/providers/lock-provider';
import { usePlatform } from '@/providers/platform-provider';

import { useIntentNavigation } from './use-intent-navigation';

/** Runs the latest link, quick action, search result or notification tap once, when unlocked. */
export function NavigationIntentHandler(): ReactNode {
	const { lifecycle, subscribeToLaunchRequests } = usePlatform();
	const [pendingRequest, setPendingRequest] = useState<LaunchRequest | null>(null);
	const navigateToIntent = useEffectEvent(useIntentNavigation());
	const isLocked = useIsLocked();
	// A request arrives before the app becomes active, which is when the lock timeout is evaluated.
	const isActive = useSyncExternalStore(lifecycle.subscribe, lifecycle.getState) === 'active';

	useEffect(() => subscribeToLaunchRequests(setPendingRequest), [subscribeToLaunchRequests]);

	useEffect(() => {
		if (!pendingRequest || isLocked || !isActive) return;
		setPendingRequest((request) => (request === pendingRequest ? null : request));
		navigateToIntent(parseLaunchRequest(pendingRequest));
	}, [pendingRequest, isLocked, isActive]);

	return null;
}
