import { dequal } from 'dequal';
import {
	createContext,
	useEffect,
	useMemo,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from 'react';

import type { CalendarDate } from '@/domain/calendar-date';
import {
	createDateFormatter,
	type DateFormatter,
	type RegionalPreferences,
} from '@/domain/date-format';
import { getCurrentDate } from '@/services/current-time';

import { usePlatform } from './platform-provider';
import { useClockValue } from './use-clock-value';
import { useRequiredContext } from './use-required-context';

interface ClockState {
	readonly today: CalendarDate;
	readonly preferences: RegionalPreferences;
	readonly formatDate: DateFormatter;
}

const ClockContext = createContext<ClockState | null>(null);

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
	const { lifecycle, getRegionalPreferences } = usePlatform();
	const today = useClockValue(getCurrentDate);
	const [preferences, setPreferences] = useState(getRegionalPreferences);

	useEffect(
		() =>
			lifecycle.subscribe(() => {
				const current = getRegionalPreferences();
				setPreferences((previous) => (dequal(previous, current) ? previous : current));
			}),
		[lifecycle, getRegionalPreferences],
	);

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
