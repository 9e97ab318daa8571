import { requireNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/domain/emitter';
import type { ReminderPlatform, ScheduledNotification } from '@/platform/reminder-platform';

import { convertPermissionResponse, convertPromptResponse } from '../permission-state';

interface ExactAlarmModule {
	canScheduleExactAlarms(): boolean;
	openSettings(): void;
}

const CHANNEL_ID = 'reminders';

/** Idempotent. Android 13 shows the permission prompt only after a channel exists. */
async function createAndroidChannel(): Promise<void> {
	if (Platform.OS !== 'android') return;
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: 'Reminders',
		importance: Notifications.AndroidImportance.HIGH,
		lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
	});
}

async function scheduleNotification({
	id,
	title,
	body,
	eventId,
	fireAtMs,
}: ScheduledNotification): Promise<void> {
	await createAndroidChannel();
	await Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body, sound: true, data: { eventId } },
		trigger: {
			type: Notifications.SchedulableTriggerInputTypes.DATE,
			date: fireAtMs,
			channelId: CHANNEL_ID,
		},
	});
}

function subscribeToTaps(listener: (eventId: string) => void): Unsubscribe {
	function handleResponse(response: Notifications.NotificationResponse | null): void {
		const eventId = response?.notification.request.content.data?.eventId;
		if (typeof eventId !== 'string') return;
		Notifications.clearLastNotificationResponse();
		listener(eventId);
	}
	const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
	handleResponse(Notifications.getLastNotificationResponse());
	return () => subscription.remove();
}

export function createReminderAdapters(): ReminderPlatform {
	const exactAlarms =
		Platform.OS === 'android' ? requireNativeModule<ExactAlarmModule>('ExactAlarms') : null;
	// Without a handler, a notification that fires in the foreground is not shown.
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	return {
		notificationScheduler: {
			getPermission: async () =>
				convertPermissionResponse(await Notifications.getPermissionsAsync()),
			async requestPermission() {
				await createAndroidChannel();
				return convertPromptResponse(await Notifications.requestPermissionsAsync());
			},
			canScheduleExactly: async () => exactAlarms?.canScheduleExactAlarms() ?? true,
			openExactAlarmSettings: async () => exactAlarms?.openSettings(),
			async listPending() {
				const requests = await Notifications.getAllScheduledNotificationsAsync();
				return requests.map(({ identifier, content }) => ({
					id: identifier,
					title: content.title ?? '',
					body: content.body ?? '',
				}));
			},
			schedule: scheduleNotification,
			cancel: Notifications.cancelScheduledNotificationAsync,
			cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
			dismissDelivered: Notifications.dismissAllNotificationsAsync,
			subscribeToDeliveries(listener) {
				const subscription = Notifications.addNotificationReceivedListener(listener);
				return () => subscription.remove();
			},
			subscribeToTaps,
		},
	};
}
