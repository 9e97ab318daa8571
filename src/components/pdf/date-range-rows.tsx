import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import type { CalendarDate } from '@/domain/calendar-date';
import { useDateFormatter } from '@/providers/clock-provider';

import { DatePicker } from '../calendar/month-calendar';
import { SheetRow } from '../overlays/sheet-row';
import { RowGroup } from '../ui/row-group';

interface DateRange {
	readonly startDate: CalendarDate;
	readonly endDate: CalendarDate;
}

interface DateRowProps {
	readonly label: string;
	readonly date: CalendarDate;
	readonly onChange: (date: CalendarDate) => void;
}

function DateRow({ label, date, onChange }: DateRowProps): ReactNode {
	const formatDate = useDateFormatter();
	return (
		<SheetRow
			icon={Calendar}
			label={label}
			value={formatDate(date, 'mediumDate')}
			renderContent={(closeSheet) => (
				<DatePicker
					selectedDate={date}
					onSelectDate={(selectedDate) => {
						onChange(selectedDate);
						closeSheet();
					}}
				/>
			)}
		/>
	);
}

interface DateRangeRowsProps {
	readonly range: DateRange;
	readonly onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves both, so the range is never inverted. */
export function DateRangeRows({
	range: { startDate, endDate },
	onChange,
}: DateRangeRowsProps): ReactNode {
	return (
		<RowGroup>
			<DateRow
				label="First day"
				date={startDate}
				onChange={(date) =>
					onChange({ startDate: date, endDate: date > endDate ? date : endDate })
				}
			/>
			<DateRow
				label="Last day"
				date={endDate}
				onChange={(date) =>
					onChange({ startDate: date < startDate ? date : startDate, endDate: date })
				}
			/>
		</RowGroup>
	);
}
