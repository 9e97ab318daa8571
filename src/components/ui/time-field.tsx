import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TimeOfDay } from '@/domain/calendar-date';
import { createTimeInput, parseTimeInput, type TimeInput } from '@/domain/time-input';
import { useRegionalPreferences } from '@/providers/clock-provider';

import { AppText } from './app-text';
import { AppTextInput } from './app-text-input';
import { ChoiceChip } from './choice-chip';
import { ThemedIcon } from './themed-icon';

interface TimeFieldProps {
	readonly initialTime: TimeOfDay;
	/** Receives the typed time, or the initial time while the input is invalid. */
	readonly onChange: (time: TimeOfDay) => void;
}

const DIGIT_INPUT_PROPS = {
	inputMode: 'numeric',
	placeholder: '00',
	selectTextOnFocus: true,
	maxFontSizeMultiplier: 1.6,
	className: 'w-12 px-0 text-center',
} as const;

export function TimeField({ initialTime, onChange }: TimeFieldProps): ReactNode {
	const { is24HourClock } = useRegionalPreferences();
	const [fallbackTime] = useState(initialTime);
	const [input, setInput] = useState(() => createTimeInput(initialTime, is24HourClock));

	function updateInput(update: Partial<TimeInput>): void {
		const nextInput = { ...input, ...update };
		setInput(nextInput);
		onChange(parseTimeInput(nextInput) ?? fallbackTime);
	}

	return (
		<View className="gap-1">
			<View className="flex-row flex-wrap items-center justify-end gap-1">
				<View className="grow flex-row items-center gap-3">
					<ThemedIcon icon={Clock} colour="muted" />
					<AppText variant="label">Time</AppText>
				</View>
				<AppTextInput
					{...DIGIT_INPUT_PROPS}
					label="Hour"
					value={input.hourText}
					onChangeText={(hourText) => updateInput({ hourText })}
				/>
				<AppText>:</AppText>
				<AppTextInput
					{...DIGIT_INPUT_PROPS}
					label="Minute"
					value={input.minuteText}
					onChangeText={(minuteText) => updateInput({ minuteText })}
				/>
				{input.dayPeriod &&
					(['AM', 'PM'] as const).map((dayPeriod) => (
						<ChoiceChip
							key={dayPeriod}
							label={dayPeriod}
							isSelected={input.dayPeriod === dayPeriod}
							onPress={() => updateInput({ dayPeriod })}
						/>
					))}
			</View>
			{parseTimeInput(input) === null && (
				<AppText variant="error" role="alert">
					Enter an hour from {is24HourClock ? '0 to 23' : '1 to 12'} and minutes from 0 to
					59.
				</AppText>
			)}
		</View>
	);
}
