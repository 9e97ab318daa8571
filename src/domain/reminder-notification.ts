import { getCalendarYear } from './calendar-date';
import { formatCount } from './number-format';
import type { ReminderOccurrence, ReminderRule } from './reminder-schedule';

function formatLeadTime(offsetDays: number): string {
	return ['Today', 'Tomorrow'][offsetDays] ?? `In ${offsetDays} days`;
}

/** An `eventTitle` of `null` produces text that reveals nothing about the event. */
export function formatNotificationText(
	{ rule, targetDate }: ReminderOccurrence<ReminderRule>,
	eventTitle: string | null,
): { readonly title: string; readonly body: string } {
	if (eventTitle === null)
		return { title: 'Daymark', body: 'You have a reminder. Open Daymark to see it.' };
	const yearCount = getCalendarYear(targetDate) - getCalendarYear(rule.occurredAt);
	const leadTime = formatLeadTime(rule.offsetDays);
	return {
		title: eventTitle,
		body: yearCount > 0 ? `${leadTime} · ${formatCount(yearCount, 'year')}` : leadTime,
	};
}
