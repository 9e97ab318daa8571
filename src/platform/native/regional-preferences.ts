import { getCalendars, getLocales } from 'expo-localization';

import type { RegionalPreferences } from '@/domain/date-format';

export function getRegionalPreferences(): RegionalPreferences {
	const [calendar] = getCalendars();
	return {
		locale: getLocales()[0].languageTag,
		is24HourClock: calendar.uses24hourClock ?? false,
		// expo-localization numbers Sunday as 1.
		firstWeekday: (calendar.firstWeekday ?? 1) - 1,
	};
}
