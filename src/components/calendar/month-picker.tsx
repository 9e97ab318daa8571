import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import {
	createCalendarDate,
	getCalendarMonth,
	getCalendarYear,
	type CalendarDate,
} from '@/domain/calendar-date';
import { MAX_YEAR, MIN_YEAR } from '@/domain/limits';
import { useDateFormatter } from '@/providers/clock-provider';

import { AppText, MAX_DISPLAY_FONT_SCALE } from '../ui/app-text';

interface OptionGridProps {
	readonly title: string;
	readonly options: readonly number[];
	readonly selectedOption: number;
	readonly formatOption: (option: number) => string;
	readonly onSelect: (option: number) => void;
}

function OptionGrid({
	title,
	options,
	selectedOption,
	formatOption,
	onSelect,
}: OptionGridProps): ReactNode {
	return (
		<View
			role="group"
			aria-label={title}
			className="flex-row flex-wrap border-t border-border py-1"
		>
			{options.map((option) => {
				const isSelected = option === selectedOption;
				return (
					<Pressable
						key={option}
						role="button"
						aria-pressed={isSelected}
						accessibilityState={{ selected: isSelected }}
						onPress={() => onSelect(option)}
						className={twMerge(
							'min-h-11 items-center justify-center rounded-full active:opacity-60',
							options.length % 4 === 0 ? 'w-1/4' : 'w-1/5',
							isSelected && 'bg-accent',
						)}
					>
						<AppText
							maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
							className={twMerge('text-sm', isSelected && 'text-accent-foreground')}
						>
							{formatOption(option)}
						</AppText>
					</Pressable>
				);
			})}
		</View>
	);
}

function createRange(first: number, last: number, step: number): number[] {
	return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

interface MonthPickerProps {
	readonly initialMonth: CalendarDate;
	/** Receives the first day of the chosen month. */
	readonly onSelect: (month: CalendarDate) => void;
}

/** Reaches any month of `MIN_YEAR..MAX_YEAR` in at most four taps. */
export function MonthPicker({ initialMonth, onSelect }: MonthPickerProps): ReactNode {
	const formatDate = useDateFormatter();
	const [year, setYear] = useState(getCalendarYear(initialMonth));
	const century = year - (year % 100);
	const decade = year - (year % 10);
	return (
		<View>
			<OptionGrid
				title="Century"
				options={createRange(MIN_YEAR, MAX_YEAR, 100)}
				selectedOption={century}
				formatOption={(option) => (option === MAX_YEAR ? `${option}` : `${option}–99`)}
				onSelect={(option) => setYear(Math.min(option + (year % 100), MAX_YEAR))}
			/>
			{year < MAX_YEAR && (
				<>
					<OptionGrid
						title="Decade"
						options={createRange(century, century + 90, 10)}
						selectedOption={decade}
						formatOption={(option) => `${option}s`}
						onSelect={(option) => setYear(option + (year % 10))}
					/>
					<OptionGrid
						title="Year"
						options={createRange(decade, decade + 9, 1)}
						selectedOption={year}
						formatOption={String}
						onSelect={setYear}
					/>
				</>
			)}
			<OptionGrid
				title="Month"
				options={createRange(1, 12, 1)}
				selectedOption={
					year === getCalendarYear(initialMonth) ? getCalendarMonth(initialMonth) : 0
				}
				formatOption={(month) =>
					formatDate(createCalendarDate(year, month, 1), 'shortMonth')
				}
				onSelect={(month) => onSelect(createCalendarDate(year, month, 1))}
			/>
		</View>
	);
}
