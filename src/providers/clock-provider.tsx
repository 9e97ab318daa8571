import { dequal } from 'dequal';
import {
	createContext,
	useEffect,
	useMemo,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from 'react';

import { getCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import {
	createDateFormatter,
	type DateFormatter,
	type RegionalPreferences,
} from '@/domain/date-format';
import { getCurrentDateTime } from '@/services/current-time';

import { usePlatform } from './platform-provider';
import { useRequiredContext } from './use-required-context';

const MINUTE_MS = 60_000;

interface ClockState {
	readonly today: CalendarDate;
	readonly preferences: RegionalPreferences;
	readonly formatDate: DateFormatter;
}

const ClockContext = createContext<ClockState | null>(null);

/** Checks the date at each minute boundary, which includes midnight in every zone. */
export function ClockProvider({ children }: PropsWithChildren): ReactNode {
	const { clock, lifecycle, getRegionalPreferences } = usePlatform();
	const [today, setToday] = useState(() => getCalendarDate(getCurrentDateTime(clock)));
	const [preferences, setPreferences] = useState(getRegionalPreferences);

	useEffect(() => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		function refreshDate(): void {
			setToday(getCalendarDate(getCurrentDateTime(clock)));
			clearTimeout(timer);
			timer = setTimeout(refreshDate, MINUTE_MS - (clock.getEpochMs() % MINUTE_MS));
		}
		refreshDate();
		const unsubscribeFromClock = clock.subscribeToAdjustments(refreshDate);
		const unsubscribeFromLifecycle = lifecycle.subscribe((state) => {
			if (state !== 'active') return;
			refreshDate();
			const current = getRegionalPreferences();
			setPreferences((previous) => (dequal(previous, current) ? previous : current));
		});
		return () => {
			clearTimeout(timer);
			unsubscribeFromClock();
			unsubscribeFromLifecycle();
		};
	}, [clock, lifecycle, getRegionalPreferences]);

	const state = useMemo(
		() => ({ today, preferences, formatDate: createDateFormatter(preferences) }),
		[today, preferences],
	);
	return <ClockContext value={state}>{children}</ClockContext>;
}

export function useCurrentDate(): CalendarDate {
	return useRequiredContext(ClockContext, 'ClockContext').today;
}

export function useDateFormatter(): DateFormatter {
	return useRequiredContext(ClockContext, 'ClockContext').formatDate;
}

export function useRegionalPreferences(): RegionalPreferences {
	return useRequiredContext(ClockContext, 'ClockContext').preferences;
}
