import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/domain/emitter';
import type { Clock } from '@/platform/clock';
import type { NotificationScheduler, ScheduledNotification } from '@/platform/reminder-platform';

export interface NotificationCentreState {
	readonly pending: ScheduledNotification[];
	readonly delivered: ScheduledNotification[];
}

export interface FakeNotificationScheduler extends NotificationScheduler {
	readonly store: StoreApi<NotificationCentreState>;
	readonly deliverDueNotifications: () => void;
	readonly tapNotification: (notification: ScheduledNotification) => void;
}

export const EMPTY_NOTIFICATION_CENTRE: NotificationCentreState = { pending: [], delivered: [] };

/** Its permission is granted; a caller overrides the permission functions to simulate another state. */
export function createFakeNotificationScheduler(
	clock: Clock,
	store = createStore(() => EMPTY_NOTIFICATION_CENTRE),
): FakeNotificationScheduler {
	const deliveries = createEmitter<undefined>();
	const taps = createEmitter<string>();
	return {
		store,
		getPermission: async () => 'granted',
		requestPermission: async () => 'granted',
		canScheduleExactly: async () => true,
		openExactAlarmSettings: async () => undefined,
		listPending: async () => store.getState().pending,
		async schedule(notification) {
			if (notification.fireAtMs <= clock.getEpochMs())
				throw new RangeError(
					`fireAtMs must be in the future, received ${notification.fireAtMs}`,
				);
			store.setState(({ pending }) => ({
				pending: [...pending, notification].sort(
					(left, right) => left.fireAtMs - right.fireAtMs,
				),
			}));
		},
		cancel: async (notificationId) =>
			store.setState(({ pending }) => ({
				pending: pending.filter(({ id }) => id !== notificationId),
			})),
		cancelAll: async () => store.setState({ pending: [] }),
		dismissDelivered: async () => store.setState({ delivered: [] }),
		subscribeToDeliveries: deliveries.subscribe,
		subscribeToTaps: taps.subscribe,
		deliverDueNotifications() {
			const { pending, delivered } = store.getState();
			const dueNotifications = pending.filter(
				({ fireAtMs }) => fireAtMs <= clock.getEpochMs(),
			);
			if (dueNotifications.length === 0) return;
			store.setState({
				pending: pending.slice(dueNotifications.length),
				delivered: [...delivered, ...dueNotifications],
			});
			deliveries.emit(undefined);
		},
		tapNotification(notification) {
			store.setState(({ delivered }) => ({
				delivered: delivered.filter(({ id }) => id !== notification.id),
			}));
			taps.emit(notification.eventId);
		},
	};
}
