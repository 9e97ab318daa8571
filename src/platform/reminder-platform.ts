import type { Unsubscribe } from '@/domain/emitter';

import type { PermissionState } from './permission';

export interface PendingNotification {
	readonly id: string;
	readonly title: string;
	readonly body: string;
}

export interface ScheduledNotification extends PendingNotification {
	readonly eventId: string;
	readonly fireAtMs: number;
}

export interface NotificationScheduler {
	readonly getPermission: () => Promise<PermissionState>;
	/** Prompts only when the system still allows it. */
	readonly requestPermission: () => Promise<PermissionState>;
	/** False when Android may delay notifications, because exact alarms are not allowed. */
	readonly canScheduleExactly: () => Promise<boolean>;
	readonly openExactAlarmSettings: () => Promise<void>;
	readonly listPending: () => Promise<PendingNotification[]>;
	/** `fireAtMs` must be in the future. */
	readonly schedule: (notification: ScheduledNotification) => Promise<void>;
	readonly cancel: (notificationId: string) => Promise<void>;
	readonly cancelAll: () => Promise<void>;
	readonly dismissDelivered: () => Promise<void>;
	/** Reports notifications that fire while the app is running. */
	readonly subscribeToDeliveries: (listener: () => void) => Unsubscribe;
	/** The first subscriber also receives the tap that launched the app. */
	readonly subscribeToTaps: (listener: (eventId: string) => void) => Unsubscribe;
}

export interface ReminderPlatform {
	readonly notificationScheduler: NotificationScheduler;
}
