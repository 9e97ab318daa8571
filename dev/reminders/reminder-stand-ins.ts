import type { ReminderPlatform } from '@/platform/reminder-platform';

import {
	createFakeNotificationScheduler,
	EMPTY_NOTIFICATION_CENTRE,
} from './fake-notification-scheduler';
import { browserClock } from '../browser/browser-clock';
import { createPersistedStore } from '../browser/persisted-store';
import { createSimulatedPermission } from '../browser/simulated-permission';

const DELIVERY_POLL_INTERVAL_MS = 1000;

export const notificationPermission = createSimulatedPermission('notificationPermission');
export const browserScheduler = createFakeNotificationScheduler(
	browserClock,
	createPersistedStore('notifications', EMPTY_NOTIFICATION_CENTRE),
);

browserScheduler.deliverDueNotifications();
browserClock.subscribeToAdjustments(browserScheduler.deliverDueNotifications);
setInterval(browserScheduler.deliverDueNotifications, DELIVERY_POLL_INTERVAL_MS);

const { getPermission, requestPermission } = notificationPermission;

export const reminderStandIns: ReminderPlatform = {
	notificationScheduler: { ...browserScheduler, getPermission, requestPermission },
};
