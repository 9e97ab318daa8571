import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getCalendarDate, type WallClockDateTime } from '@/domain/calendar-date';
import type { EventReminder } from '@/domain/event';
import { useCurrentDate } from '@/providers/clock-provider';
import { usePlatform } from '@/providers/platform-provider';
import { requestReminderActivation } from '@/services/reminders/reminder-service';

import { EventPermissionBanner } from './permission-banner';
import { ReminderForm } from './reminder-form';
import { formatReminderRule, useReminderStatus } from './reminder-text';
import { AppText } from '../ui/app-text';
import { SwitchRow } from '../ui/switch-row';
import { TextButton } from '../ui/text-button';

interface ReminderListEditorProps {
	readonly occurredAt: WallClockDateTime;
	readonly reminders: readonly EventReminder[];
	readonly onChange: (reminders: readonly EventReminder[]) => void;
}

export function ReminderListEditor({
	occurredAt,
	reminders,
	onChange,
}: ReminderListEditorProps): ReactNode {
	const { notificationScheduler, generateUuid, reportError } = usePlatform();
	const today = useCurrentDate();
	const getReminderStatus = useReminderStatus(occurredAt);
	const [expandedId, setExpandedId] = useState(
		reminders.length === 1 ? reminders[0]?.id : undefined,
	);

	function updateReminder(reminderId: string, update: Partial<EventReminder>): void {
		onChange(
			reminders.map((reminder) =>
				reminder.id === reminderId ? { ...reminder, ...update } : reminder,
			),
		);
	}

	async function setReminderEnabled(reminderId: string, isEnabled: boolean): Promise<void> {
		updateReminder(
			reminderId,
			isEnabled
				? await requestReminderActivation(notificationScheduler)
				: { enabled: false, isAwaitingPermission: false },
		);
	}

	async function addReminder(): Promise<void> {
		const id = generateUuid();
		const kind = getCalendarDate(occurredAt) > today ? 'once' : 'yearly';
		onChange([
			...reminders,
			{
				id,
				kind,
				offsetDays: 0,
				timeOfDay: '09:00',
				...(await requestReminderActivation(notificationScheduler)),
			},
		]);
		setExpandedId(id);
	}

	return (
		<>
			<EventPermissionBanner reminders={reminders} />
			{reminders.length === 0 && (
				<AppText variant="secondary">
					Get a notification ahead of the day, once or every year.
				</AppText>
			)}
			{reminders.map((reminder) => (
				<View key={reminder.id} className="rounded-2xl border border-border px-3 pb-1">
					<SwitchRow
						label={formatReminderRule(reminder)}
						description={getReminderStatus(reminder)}
						isOn={reminder.enabled}
						onChange={(isOn) =>
							setReminderEnabled(reminder.id, isOn).catch(reportError)
						}
					/>
					{reminder.id === expandedId && (
						<ReminderForm
							reminder={reminder}
							onUpdate={(update) => updateReminder(reminder.id, update)}
						/>
					)}
					<View className="-mr-3 flex-row justify-end">
						{reminder.id !== expandedId && (
							<TextButton
								label="Change"
								variant="ghost"
								onPress={() => setExpandedId(reminder.id)}
							/>
						)}
						<TextButton
							label="Remove"
							variant="ghost"
							onPress={() =>
								onChange(reminders.filter(({ id }) => id !== reminder.id))
							}
						/>
					</View>
				</View>
			))}
			<TextButton
				label={reminders.length === 0 ? 'Add reminder' : 'Add another reminder'}
				variant={reminders.length === 0 ? 'primary' : 'tertiary'}
				onPress={() => addReminder().catch(reportError)}
			/>
		</>
	);
}
