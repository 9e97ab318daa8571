import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';

import type { EventDetail, EventReminder } from '@/domain/event';
import { useJournal } from '@/providers/journal-provider';
import { updateEvent } from '@/services/events/event-service';

import { EventPermissionBanner } from './permission-banner';
import { ReminderListEditor } from './reminder-list-editor';
import { formatReminderRule, useReminderStatus } from './reminder-text';
import { ModalSheet } from '../overlays/modal-sheet';
import { useToasts } from '../overlays/use-toasts';
import { PressableRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

/** Saves each change at once. Local state keeps rapid changes from building on an outdated list. */
function SavedReminderEditor({ event }: { readonly event: EventDetail }): ReactNode {
	const journal = useJournal();
	const { reportFailure } = useToasts();
	const [editedReminders, setEditedReminders] = useState<readonly EventReminder[] | null>(null);

	async function saveReminders(reminders: readonly EventReminder[]): Promise<void> {
		setEditedReminders(reminders);
		if (
			!(await reportFailure(
				"Couldn't save the reminder",
				updateEvent(journal, event.id, { reminders }),
			))
		)
			setEditedReminders(null);
	}

	return (
		<ReminderListEditor
			occurredAt={event.occurredAt}
			reminders={editedReminders ?? event.reminders}
			onChange={(reminders) => void saveReminders(reminders)}
		/>
	);
}

export function ReminderSection({ event }: { readonly event: EventDetail }): ReactNode {
	const getReminderStatus = useReminderStatus(event.occurredAt);
	const [isEditing, setIsEditing] = useState(false);
	const openEditor = (): void => setIsEditing(true);
	return (
		<>
			<RowGroup>
				{event.reminders.length === 0 && (
					<PressableRow icon={Bell} label="Reminder" value="None" onPress={openEditor} />
				)}
				{event.reminders.map((reminder) => (
					<PressableRow
						key={reminder.id}
						icon={reminder.enabled ? Bell : BellOff}
						label={formatReminderRule(reminder)}
						description={getReminderStatus(reminder)}
						onPress={openEditor}
					/>
				))}
			</RowGroup>
			<EventPermissionBanner reminders={event.reminders} />
			{isEditing && (
				<ModalSheet title="Reminder" onClose={() => setIsEditing(false)}>
					<SavedReminderEditor event={event} />
				</ModalSheet>
			)}
		</>
	);
}
