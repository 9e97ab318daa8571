import type { UseQueryResult } from '@tanstack/react-query';

import type { PermissionState } from '@/platform/permission';
import { usePlatform } from '@/providers/platform-provider';
import { countReminders, type ReminderCounts } from '@/services/reminders/reminder-service';

import { useDeviceQuery } from './use-device-query';
import { useJournalQuery } from './use-journal-query';

export function useReminderCounts(): UseQueryResult<ReminderCounts> {
	return useJournalQuery(['content', 'reminderCounts'], countReminders);
}

export function useNotificationPermission(): PermissionState | undefined {
	return useDeviceQuery(
		'notificationPermission',
		usePlatform().notificationScheduler.getPermission,
	).data;
}

export function useCanScheduleExactly(): boolean | undefined {
	return useDeviceQuery('exactAlarms', usePlatform().notificationScheduler.canScheduleExactly)
		.data;
}
