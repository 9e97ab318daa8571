import type { WallClockDateTime } from '@/domain/calendar-date';
import type { EventReminder } from '@/domain/event';
import { formatCount } from '@/domain/number-format';
import { findNextFireTime } from '@/domain/reminder-schedule';
import { convertInstantToWallClock } from '@/domain/time-zone';
import { useDateFormatter } from '@/providers/clock-provider';
import { usePlatform } from '@/providers/platform-provider';
import { useClockValue } from '@/providers/use-clock-value';
import { getCurrentDateTime } from '@/services/current-time';

export function formatOffsetDays(offsetDays: number): string {
	return offsetDays === 0 ? 'On the day' : `${formatCount(offsetDays, 'day')} before`;
}

export function formatReminderRule({ kind, offsetDays }: EventReminder): string {
	return `${kind === 'once' ? 'Once' : 'Yearly'}, ${formatOffsetDays(offsetDays).toLowerCase()}`;
}

/** The returned function says when a reminder of the event at `occurredAt` next fires. */
export function useReminderStatus(
	occurredAt: WallClockDateTime,
): (reminder: EventReminder) => string {
	const { clock } = usePlatform();
	const formatDate = useDateFormatter();
	useClockValue(getCurrentDateTime);
	return (reminder) => {
		const timeZone = clock.getTimeZone();
		const fireAtMs = findNextFireTime(
			{ ...reminder, occurredAt },
			clock.getEpochMs(),
			timeZone,
		);
		if (fireAtMs === null) return 'Passed';
		if (!reminder.enabled) return 'Off';
		const fireAt = convertInstantToWallClock(fireAtMs, timeZone);
		return `Next: ${formatDate(fireAt, 'mediumDate')}, ${formatDate(fireAt, 'time')}`;
	};
}
