import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { QueryStatus } from '@/hooks/use-journal-query';
import { useIsLocked } from '@/providers/lock-provider';

import { navigateBack } from '../layout/navigation-actions';
import { BackButton, ScreenFrame } from '../layout/screen-frame';
import { useToasts } from '../overlays/use-toasts';
import { QueryBoundary } from '../ui/status-message';

/** Shown while `query` has no event. Leaves with a toast when the event does not exist. */
export function MissingEventScreen({ query }: { readonly query: QueryStatus }): ReactNode {
	const { showToast } = useToasts();
	const isLocked = useIsLocked();
	// Behind the lock screen, the toast would expire unseen.
	const shouldLeave = useIsFocused() && !isLocked && query.status === 'success';
	const leaveScreen = useEffectEvent(() => {
		showToast({ message: 'Memory not found' });
		navigateBack();
	});

	useEffect(() => {
		if (shouldLeave) leaveScreen();
	}, [shouldLeave]);

	return (
		<ScreenFrame header={query.status === 'error' && <BackButton />}>
			<QueryBoundary query={query} />
		</ScreenFrame>
	);
}
