import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { shiftMonth } from '@/domain/calendar-month';
import { useDayMarkers } from '@/hooks/use-calendar-query';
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

/** The listed period: one day, or the whole month after paging and before a day is tapped. */
interface CalendarPeriod {
	readonly unit: 'day' | 'month';
	readonly startDate: CalendarDate;
}

export function CalendarScreen(): ReactNode {
	const today = useCurrentDate();
	const formatDate = useDateFormatter();
	const [period, setPeriod] = useState<CalendarPeriod | null>(null);
	const { unit, startDate } = period ?? { unit: 'day', startDate: today };
	const isDay = unit === 'day';
	const endDate = isDay ? startDate : addCalendarDays(shiftMonth(startDate, 1), -1);

	const header = (
		<>
			<View className="mb-4 rounded-3xl bg-surface p-2 shadow-surface">
				<MonthCalendar
					month={startDate}
					markers={useDayMarkers(startDate).data}
					selectedDate={isDay ? startDate : null}
					onChangeMonth={(month) => setPeriod({ unit: 'month', startDate: month })}
					onSelectDate={(date) => setPeriod({ unit: 'day', startDate: date })}
				/>
			</View>
			<ListHeading title={formatDate(startDate, isDay ? 'fullDate' : 'monthAndYear')} />
		</>
	);

	return (
		<TitledScreen
			isTab
			title="Calendar"
			headerActions={
				<IconButton
					label="Go to today"
					icon={CalendarCheck}
					onPress={() => setPeriod(null)}
				/>
			}
		>
			<EventList
				query={useTimeline({ type: 'dateRange', startDate, endDate })}
				header={header}
				emptyState={
					<AppText className="pr-20 text-muted">
						No memories {isDay ? 'on this day' : 'in this month'}. Tap + to add one.
					</AppText>
				}
			/>
			<FloatingAddButton
				label={`Add memory on ${formatDate(startDate, 'longDate')}`}
				onPress={() => openNewEventEditor({ date: startDate })}
			/>
		</TitledScreen>
	);
}
