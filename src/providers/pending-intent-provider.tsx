import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
	parseLaunchRequest,
	type LaunchRequest,
	type NavigationIntent,
} from '@/domain/navigation-intent';

import { usePlatform } from './platform-provider';
import { useRequiredContext } from './use-required-context';

type PendingIntentStore = StoreApi<{ readonly intent: NavigationIntent | null }>;

const PendingIntentContext = createContext<PendingIntentStore | null>(null);

export function usePendingIntentStore(): PendingIntentStore {
	return useRequiredContext(PendingIntentContext, 'PendingIntentContext');
}

/** Holds the latest intent, also while the lock or a reopening journal leaves no screen mounted. */
export function PendingIntentProvider({ children }: PropsWithChildren): ReactNode {
	const { subscribeToLaunchRequests, notificationScheduler } = usePlatform();
	const [store] = useState<PendingIntentStore>(() => createStore(() => ({ intent: null })));

	useEffect(() => {
		function storeRequest(request: LaunchRequest): void {
			store.setState({ intent: parseLaunchRequest(request) });
		}
		const subscriptions = [
			subscribeToLaunchRequests(storeRequest),
			notificationScheduler.subscribeToTaps((eventId) =>
				storeRequest({ source: 'notification', value: eventId }),
			),
		];
		return () => subscriptions.forEach((unsubscribe) => unsubscribe());
	}, [store, subscribeToLaunchRequests, notificationScheduler]);

	return <PendingIntentContext value={store}>{children}</PendingIntentContext>;
}
