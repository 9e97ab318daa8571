import type { ReminderPlatform } from '@/platform/reminder-platform';

export function createReminderAdapters(): ReminderPlatform {
	return {};
}
