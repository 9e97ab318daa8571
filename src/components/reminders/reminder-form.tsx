import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventReminder } from '@/domain/event';
import { MAX_REMINDER_OFFSET_DAYS } from '@/domain/limits';

import { formatOffsetDays } from './reminder-text';
import { AppText } from '../ui/app-text';
import { ChoiceChip } from '../ui/choice-chip';
import { IconButton } from '../ui/icon-button';
import { TimeField } from '../ui/time-field';

const OFFSET_PRESET_DAYS = [7, 14, MAX_REMINDER_OFFSET_DAYS];

interface ReminderFormProps {
	readonly reminder: EventReminder;
	readonly onUpdate: (update: Partial<EventReminder>) => void;
}

export function ReminderForm({
	reminder: { kind, offsetDays, timeOfDay },
	onUpdate,
}: ReminderFormProps): ReactNode {
	return (
		<View className="gap-1 border-t border-border pt-2">
			<View className="flex-row gap-2">
				<ChoiceChip
					label="Once"
					className="flex-1"
					isSelected={kind === 'once'}
					onPress={() => onUpdate({ kind: 'once' })}
				/>
				<ChoiceChip
					label="Yearly"
					className="flex-1"
					isSelected={kind === 'yearly'}
					onPress={() => onUpdate({ kind: 'yearly' })}
				/>
			</View>
			<View className="flex-row items-center">
				<IconButton
					label="One day later"
					icon={Minus}
					variant="plain"
					isDisabled={offsetDays === 0}
					onPress={() => onUpdate({ offsetDays: offsetDays - 1 })}
				/>
				<AppText variant="label" aria-live="polite" className="flex-1 text-center">
					{formatOffsetDays(offsetDays)}
				</AppText>
				<IconButton
					label="One day earlier"
					icon={Plus}
					variant="plain"
					isDisabled={offsetDays === MAX_REMINDER_OFFSET_DAYS}
					onPress={() => onUpdate({ offsetDays: offsetDays + 1 })}
				/>
			</View>
			<View className="mb-1 flex-row flex-wrap gap-x-1">
				{OFFSET_PRESET_DAYS.map((presetDays) => (
					<ChoiceChip
						key={presetDays}
						label={`${presetDays} days`}
						className="grow"
						isSelected={offsetDays === presetDays}
						onPress={() => onUpdate({ offsetDays: presetDays })}
					/>
				))}
			</View>
			<TimeField initialTime={timeOfDay} onChange={(time) => onUpdate({ timeOfDay: time })} />
		</View>
	);
}
