import type { RegionalPreferences } from '@/domain/date-format';

interface LocaleWithWeekInfo {
	readonly getWeekInfo?: () => { readonly firstDay: number };
}

export function getBrowserRegionalPreferences(): RegionalPreferences {
	const { locale, hour12 } = Intl.DateTimeFormat(undefined, {
		hour: 'numeric',
	}).resolvedOptions();
	const weekInfo = (new Intl.Locale(locale) as LocaleWithWeekInfo).getWeekInfo?.();
	return { locale, is24HourClock: !hour12, firstWeekday: (weekInfo?.firstDay ?? 1) % 7 };
}
