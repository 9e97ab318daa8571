import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '@/domain/calendar-date';
import { getMonthStart } from '@/domain/calendar-month';
import { useMarkedMonth } from '@/hooks/use-calendar-query';
import { useTimeline } from '@/hooks/use-event-queries';
import { useCurrentDate, useDateFormatter } from '@/providers/clock-provider';

import { MonthCalendar } from './month-calendar';
import { FloatingAddButton } from '../layout/floating-add-button';
import { openNewEventEditor } from '../layout/navigation-actions';
import { TitledScreen } from '../layout/screen-frame';
import { EventList } from '../timeline/event-list';
import { ListHeading } from '../timeline/list-heading';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { QueryBoundary } from '../ui/status-message';

export function CalendarScreen(): ReactNode {
	const today = useCurrentDate();
	const formatDate = useDateFormatter();
	// `null` follows the current date.
	const [requestedMonth, setRequestedMonth] = useState<CalendarDate | null>(null);
	const [tappedDate, setTappedDate] = useState<CalendarDate | null>(null);
	const selectedDate = tappedDate ?? today;
	const monthQuery = useMarkedMonth(requestedMonth ?? selectedDate);
	const dayQuery = useTimeline({
		type: 'dateRange',
		startDate: selectedDate,
		endDate: selectedDate,
	});
	const { month = getMonthStart(selectedDate), markers } = monthQuery.data ?? {};
	const isSelectionVisible = getMonthStart(selectedDate) === month;
	const presetDate = isSelectionVisible ? selectedDate : month;

	function showToday(): void {
		setRequestedMonth(null);
		setTappedDate(null);
	}

	const calendar = useMemo(
		() => (
			<MonthCalendar
				month={month}
				markers={markers}
				selectedDate={selectedDate}
				onChangeMonth={setRequestedMonth}
				onSelectDate={setTappedDate}
			/>
		),
		[month, markers, selectedDate],
	);
	const header = (
		<>
			<View className="mb-4 rounded-3xl bg-surface p-2 shadow-surface">
				{monthQuery.isError ? <QueryBoundary query={monthQuery} /> : calendar}
			</View>
			{isSelectionVisible && <ListHeading title={formatDate(selectedDate, 'fullDate')} />}
		</>
	);

	return (
		<TitledScreen
			isTab
			title="Calendar"
			headerActions={
				<IconButton label="Go to today" icon={CalendarCheck} onPress={showToday} />
			}
		>
			<EventList
				query={isSelectionVisible ? dayQuery : { ...dayQuery, items: [] }}
				header={header}
				emptyState={
					<AppText className="pr-20 text-muted">
						{isSelectionVisible
							? 'No memories on this day.'
							: 'Tap a day to see its memories.'}
					</AppText>
				}
			/>
			<FloatingAddButton
				label={`Add memory on ${formatDate(presetDate, 'longDate')}`}
				onPress={() => openNewEventEditor({ date: presetDate })}
			/>
		</TitledScreen>
	);
}
