import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { formatCount } from '@/domain/number-format';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';

import { SheetRow } from '../overlays/sheet-row';
import { ReminderListEditor } from '../reminders/reminder-list-editor';
import { formatReminderRule } from '../reminders/reminder-text';

export function ReminderField({ session }: DraftFieldProps): ReactNode {
	const [reminders, setReminders] = useDraftValue(session, 'reminders');
	const [occurredAt] = useDraftValue(session, 'occurredAt');
	const summary =
		reminders.length > 1
			? formatCount(reminders.length, 'reminder')
			: reminders.map(formatReminderRule).join();
	return (
		<SheetRow
			icon={Bell}
			label="Reminder"
			value={summary || 'None'}
			renderContent={() => (
				<ReminderListEditor
					occurredAt={occurredAt}
					reminders={reminders}
					onChange={setReminders}
				/>
			)}
		/>
	);
}
