import { router, useNavigation } from 'expo-router';

import { openEventEditor } from '../layout/navigation-actions';

/**
 * A link can open an event's detail above that event's own editor. The returned function goes back
 * to that editor, because two editors of one event would overwrite each other's changes.
 */
export function useEventEditorOpener(): (eventId: string) => void {
	const navigation = useNavigation();
	return (eventId) => {
		const routes: readonly { name: string; params?: { eventId?: string } }[] =
			navigation.getState()?.routes ?? [];
		const editorIndex = routes.findIndex(
			({ name, params }) => name === 'edit/[eventId]' && params?.eventId === eventId,
		);
		if (editorIndex === -1) openEventEditor(eventId);
		else router.dismiss(routes.length - 1 - editorIndex);
	};
}
