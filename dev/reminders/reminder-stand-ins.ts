import type { ReminderPlatform } from '@/platform/reminder-platform';

export const reminderStandIns: ReminderPlatform = {};
