import type { DraftSession } from '@/services/drafts/draft-session';

import { useConfirmation } from '../overlays/confirmation-provider';
import { useToasts } from '../overlays/use-toasts';

/** The returned function resolves to whether the user confirmed and the draft was discarded. */
export function useDraftDiscard(): (session: DraftSession) => Promise<boolean> {
	const requestConfirmation = useConfirmation();
	const { reportFailure } = useToasts();
	return async (session) => {
		const isConfirmed = await requestConfirmation({
			title: 'Discard changes?',
			message: session.store.getState().draft.isNewEvent
				? "This memory hasn't been saved."
				: 'The memory stays as it was last saved.',
			confirmLabel: 'Discard',
			cancelLabel: 'Keep editing',
			isDestructive: true,
		});
		return isConfirmed && reportFailure("Couldn't discard the draft", session.discard());
	};
}
