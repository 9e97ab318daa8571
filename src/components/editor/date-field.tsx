import Calendar from 'lucide-react-native/icons/calendar';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
	combineDateAndTime,
	getCalendarDate,
	getTimeOfDay,
	replaceCalendarDate,
} from '@/domain/calendar-date';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';
import { useCurrentDate, useDateFormatter } from '@/providers/clock-provider';

import { DatePicker } from '../calendar/month-calendar';
import { SheetRow } from '../overlays/sheet-row';
import { SwitchRow } from '../ui/switch-row';
import { TimeField } from '../ui/time-field';

function DateForm({ session }: DraftFieldProps): ReactNode {
	const [occurredAt, setOccurredAt] = useDraftValue(session, 'occurredAt');
	const [isAllDay, setIsAllDay] = useDraftValue(session, 'allDay');
	const date = getCalendarDate(occurredAt);
	return (
		<>
			<DatePicker
				selectedDate={date}
				onSelectDate={(selectedDate) =>
					setOccurredAt(replaceCalendarDate(occurredAt, selectedDate))
				}
			/>
			<View className="border-t border-border">
				<SwitchRow icon={Sun} label="All day" isOn={isAllDay} onChange={setIsAllDay} />
				{!isAllDay && (
					<TimeField
						initialTime={getTimeOfDay(occurredAt)}
						onChange={(time) => setOccurredAt(combineDateAndTime(date, time))}
					/>
				)}
			</View>
		</>
	);
}

export function DateField({ session }: DraftFieldProps): ReactNode {
	const today = useCurrentDate();
	const formatDate = useDateFormatter();
	const [occurredAt] = useDraftValue(session, 'occurredAt');
	const [isAllDay] = useDraftValue(session, 'allDay');
	const dateText =
		getCalendarDate(occurredAt) === today ? 'Today' : formatDate(occurredAt, 'mediumDate');
	return (
		<SheetRow
			icon={Calendar}
			label="Date"
			value={isAllDay ? dateText : `${dateText}, ${formatDate(occurredAt, 'time')}`}
			renderContent={() => <DateForm session={session} />}
		/>
	);
}
