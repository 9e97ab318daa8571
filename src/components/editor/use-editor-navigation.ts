import { router, useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { hasDraftChanges } from '@/domain/event-draft';
import type { DraftSession } from '@/services/drafts/draft-session';

import { useDraftDiscard } from './use-draft-discard';

/** Asks before the editor is left with changes, and opens the detail once the draft is saved. */
export function useEditorNavigation(session: DraftSession): void {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const confirmAndDiscard = useDraftDiscard();
	const { eventId } = session.store.getState().draft;
	const isSaved = useStore(session.store, ({ status }) => status === 'saved');
	const hasChanges = useStore(
		session.store,
		({ draft, pendingTaskCount }) => pendingTaskCount > 0 || hasDraftChanges(draft),
	);

	usePreventRemove(hasChanges && !isSaved, ({ data }) => {
		void confirmAndDiscard(session).then((isDiscarded) => {
			if (isDiscarded) navigation.dispatch(data.action);
		});
	});

	// With the id in the route, an editor that is mounted again resumes this draft.
	useEffect(() => {
		if (hasChanges) navigation.setParams({ eventId } as never);
	}, [hasChanges, navigation, eventId]);

	useEffect(() => {
		if (!isSaved || !isFocused) return;
		const previousRoute = navigation.getState()?.routes.at(-2);
		const previousParams: { eventId?: string } | undefined = previousRoute?.params;
		if (previousRoute?.name === 'event/[eventId]' && previousParams?.eventId === eventId)
			router.back();
		else router.replace({ pathname: '/event/[eventId]', params: { eventId } });
	}, [isSaved, isFocused, navigation, eventId]);
}
