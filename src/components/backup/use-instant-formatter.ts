import { convertInstantToWallClock } from '@/domain/time-zone';
import { useDateFormatter } from '@/providers/clock-provider';
import { usePlatform } from '@/providers/platform-provider';

/** The result formats an ISO 8601 instant as a date and time in the device's time zone. */
export function useInstantFormatter(): (instant: string) => string {
	const { clock } = usePlatform();
	const formatDate = useDateFormatter();
	return (instant) => {
		const dateTime = convertInstantToWallClock(Date.parse(instant), clock.getTimeZone());
		return `${formatDate(dateTime, 'mediumDate')}, ${formatDate(dateTime, 'time')}`;
	};
}
