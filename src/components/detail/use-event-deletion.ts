import { useState } from 'react';

import type { EventDetail } from '@/domain/event';
import { useJournal } from '@/providers/journal-provider';
import { softDeleteEvent, undeleteEvent } from '@/services/events/event-service';

import { navigateBack } from '../layout/navigation-actions';
import { useConfirmation } from '../overlays/confirmation-provider';
import { useToasts } from '../overlays/use-toasts';

interface EventDeletion {
	/** The event as it was, for the screen to show until it has closed. */
	readonly deletedEvent: EventDetail | null;
	readonly confirmAndDelete: (event: EventDetail) => Promise<void>;
}

export function useEventDeletion(): EventDeletion {
	const journal = useJournal();
	const requestConfirmation = useConfirmation();
	const { showToast, reportFailure } = useToasts();
	const [deletedEvent, setDeletedEvent] = useState<EventDetail | null>(null);

	async function confirmAndDelete(event: EventDetail): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: 'Delete this memory?',
			message: `“${event.title}” will be removed from your journal, with its photos and reminders.`,
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		setDeletedEvent(event);
		if (
			!(await reportFailure("Couldn't delete the memory", softDeleteEvent(journal, event.id)))
		)
			return;
		navigateBack();
		showToast({
			message: 'Memory deleted',
			action: {
				label: 'Undo',
				onPress: () =>
					void reportFailure(
						"Couldn't bring the memory back",
						undeleteEvent(journal, event.id),
					),
			},
		});
	}

	return { deletedEvent, confirmAndDelete };
}
