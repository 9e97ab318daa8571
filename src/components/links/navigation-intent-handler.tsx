import { useEffect, useEffectEvent, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsLocked } from '@/providers/lock-provider';
import { usePendingIntentStore } from '@/providers/pending-intent-provider';
import { usePlatform } from '@/providers/platform-provider';

import { useIntentNavigation } from './use-intent-navigation';

/** Runs the pending intent once, as soon as the app is active and unlocked. */
export function NavigationIntentHandler(): ReactNode {
	const { lifecycle } = usePlatform();
	const store = usePendingIntentStore();
	const { intent } = useStore(store);
	const navigateToIntent = useEffectEvent(useIntentNavigation());
	const isLocked = useIsLocked();
	// An intent arrives before the app becomes active, which is when the lock timeout is evaluated.
	const isActive = useSyncExternalStore(lifecycle.subscribe, lifecycle.getState) === 'active';

	useEffect(() => {
		if (!intent || isLocked || !isActive) return;
		store.setState({ intent: null });
		navigateToIntent(intent);
	}, [store, intent, isLocked, isActive]);

	return null;
}
