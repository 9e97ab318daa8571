import { router, type Href } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';
import { Keyboard } from 'react-native';

import type { NavigationIntent } from '@/domain/navigation-intent';

import { returnToTimeline } from '../layout/navigation-actions';
import { useConfirmationDismissal } from '../overlays/confirmation-provider';

/** Returns `null` for the Timeline, which is below every other screen. */
function getIntentHref(intent: NavigationIntent): Href | null {
	switch (intent.type) {
		case 'timeline':
			return null;
		case 'new':
			return '/new';
		case 'counters':
			return '/counters';
		case 'search':
			return { pathname: '/search', params: { q: intent.query } };
		case 'event':
			return { pathname: '/event/[eventId]', params: { eventId: intent.eventId } };
	}
}

/**
 * The returned function opens the intent's screen directly above the Timeline or, while an editor
 * has changes, above the screens that are open.
 */
export function useIntentNavigation(): (intent: NavigationIntent) => void {
	const dismissConfirmation = useConfirmationDismissal();
	// An editor with changes prevents its removal, and its navigator reports that to this parent.
	const { preventedRoutes } = usePreventRemoveContext();
	const hasOpenDraft = Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove);
	return (intent) => {
		dismissConfirmation();
		Keyboard.dismiss();
		if (!hasOpenDraft) returnToTimeline();
		const href = getIntentHref(intent);
		if (href) router.push(href);
	};
}
