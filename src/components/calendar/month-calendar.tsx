import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { isSupportedDate, shiftMonth } from '@/domain/calendar-month';
import { useDateFormatter, useRegionalPreferences } from '@/providers/clock-provider';

import { CalendarDay, DaySelectionContext, type DaySelection } from './calendar-day';
import { MonthPicker } from './month-picker';
import { AppText, MAX_DISPLAY_FONT_SCALE } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { ThemedIcon } from '../ui/themed-icon';

const REFERENCE_SUNDAY = '2023-01-01';
const SWIPE_THRESHOLD_POINTS = 24;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

function WeekdayHeader(): ReactNode {
	const formatDate = useDateFormatter();
	const { firstWeekday } = useRegionalPreferences();
	return (
		<View aria-hidden className="flex-row pb-2">
			{Array.from({ length: 7 }, (_, index) => (
				<AppText
					key={index}
					variant="caption"
					maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
					className="flex-1 text-center"
				>
					{formatDate(
						addCalendarDays(REFERENCE_SUNDAY, firstWeekday + index),
						'shortWeekday',
					)}
				</AppText>
			))}
		</View>
	);
}

interface MonthCalendarProps extends DaySelection {
	/** Any date in the visible month. */
	readonly month: CalendarDate;
	readonly onChangeMonth: (month: CalendarDate) => void;
}

export function MonthCalendar({
	month,
	onChangeMonth,
	...daySelection
}: MonthCalendarProps): ReactNode {
	const monthLabel = useDateFormatter()(month, 'monthAndYear');
	const { firstWeekday } = useRegionalPreferences();
	const [isPickingMonth, setIsPickingMonth] = useState(false);

	function showMonth(targetMonth: CalendarDate): void {
		setIsPickingMonth(false);
		if (isSupportedDate(targetMonth)) onChangeMonth(targetMonth);
	}

	const swipeGesture = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-SWIPE_THRESHOLD_POINTS, SWIPE_THRESHOLD_POINTS])
		.failOffsetY([-SWIPE_THRESHOLD_POINTS, SWIPE_THRESHOLD_POINTS])
		.onEnd(({ translationX, velocityX }) =>
			showMonth(shiftMonth(month, -Math.sign(translationX || velocityX))),
		);

	return (
		<View>
			<View className="mb-1 flex-row items-center">
				<Pressable
					role="button"
					aria-label={`${monthLabel}, choose year and month`}
					aria-expanded={isPickingMonth}
					onPress={() => setIsPickingMonth(!isPickingMonth)}
					className="min-h-11 flex-1 flex-row items-center gap-1 pl-2 active:opacity-60"
				>
					<AppText variant="headline" className="shrink">
						{monthLabel}
					</AppText>
					<ThemedIcon
						icon={isPickingMonth ? ChevronUp : ChevronDown}
						size={16}
						colour="muted"
					/>
				</Pressable>
				<IconButton
					label="Previous month"
					icon={ChevronLeft}
					variant="plain"
					onPress={() => showMonth(shiftMonth(month, -1))}
				/>
				<IconButton
					label="Next month"
					icon={ChevronRight}
					variant="plain"
					onPress={() => showMonth(shiftMonth(month, 1))}
				/>
			</View>
			{isPickingMonth ? (
				<MonthPicker initialMonth={month} onSelect={showMonth} />
			) : (
				<GestureDetector gesture={swipeGesture} touchAction="pan-y">
					<View collapsable={false}>
						<DaySelectionContext value={daySelection}>
							<Calendar
								hideExtraDays
								initialDate={`${month.slice(0, 7)}-15`}
								firstDay={firstWeekday}
								customHeader={WeekdayHeader}
								dayComponent={CalendarDay}
								theme={CALENDAR_THEME}
								style={CALENDAR_STYLE}
							/>
						</DaySelectionContext>
					</View>
				</GestureDetector>
			)}
		</View>
	);
}

/** A `MonthCalendar` that opens on the selected date and tracks the visible month itself. */
export function DatePicker(props: DaySelection): ReactNode {
	const [month, setMonth] = useState(props.selectedDate);
	return <MonthCalendar {...props} month={month} onChangeMonth={setMonth} />;
}
