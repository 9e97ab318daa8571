import { eq, isNotNull } from 'drizzle-orm';

import { isInList } from '@/db/predicates';
import { reminders } from '@/db/schema';
import type { NotificationScheduler, PendingNotification } from '@/platform/reminder-platform';

import type { JournalHandle } from '../journal';
import {
	planNotifications,
	selectEnabledRules,
	type PlannedNotification,
	type StoredRule,
} from './notification-plan';
import { readPrivacyPolicy } from '../lock/privacy-policy';
import { startReconciler, type Reconciler, type ReconcileTrigger } from '../reconciler';

function subtractNotifications<Item extends PendingNotification>(
	items: readonly Item[],
	excludedItems: readonly PendingNotification[],
): Item[] {
	return items.filter(
		(item) =>
			!excludedItems.some(
				({ id, title, body }) =>
					id === item.id && title === item.title && body === item.body,
			),
	);
}

/** Stores the id of each reminder's next notification. `notifications` must be earliest first. */
function storeNotificationIds(
	journal: JournalHandle,
	notifications: readonly PlannedNotification[],
): Promise<void> {
	const expectedIds = new Map(
		notifications.map(({ reminderId, id }) => [reminderId, id] as const).reverse(),
	);
	return journal.database.runTransaction(async (executor) => {
		const rows = await executor
			.select()
			.from(reminders)
			.where(isNotNull(reminders.notificationId));
		const storedIds = new Map(rows.map(({ id, notificationId }) => [id, notificationId]));
		for (const reminderId of new Set([...expectedIds.keys(), ...storedIds.keys()])) {
			if (expectedIds.get(reminderId) === storedIds.get(reminderId)) continue;
			await executor
				.update(reminders)
				.set({ notificationId: expectedIds.get(reminderId) ?? null })
				.where(eq(reminders.id, reminderId));
		}
	});
}

/** Makes the pending notifications match the journal, changing only those that differ. */
async function syncNotifications(
	journal: JournalHandle,
	scheduler: NotificationScheduler,
	rules: readonly StoredRule[],
): Promise<void> {
	const { clock, secretStore } = journal.platform;
	const { areTitlesHidden } = await readPrivacyPolicy(secretStore);
	const options = {
		areTitlesHidden,
		isExact: await scheduler.canScheduleExactly(),
		nowMs: clock.getEpochMs(),
		timeZone: clock.getTimeZone(),
	};
	const isGranted = (await scheduler.getPermission()) === 'granted';
	const planned = isGranted
		? await journal.database.runQuery((executor) => planNotifications(executor, rules, options))
		: [];
	const pending = await scheduler.listPending();
	const isFuture = ({ fireAtMs }: PlannedNotification): boolean => fireAtMs > clock.getEpochMs();

	for (const { id } of subtractNotifications(pending, planned)) await scheduler.cancel(id);
	for (const notification of subtractNotifications(planned, pending)) {
		if (isFuture(notification)) await scheduler.schedule(notification);
	}
	await storeNotificationIds(journal, planned.filter(isFuture));
}

/** Reads only the changed events' rules. Returns `rules` itself when none of them has or had one. */
async function refreshRules(
	journal: JournalHandle,
	rules: readonly StoredRule[],
	triggers: readonly ReconcileTrigger[],
): Promise<readonly StoredRule[]> {
	if (!triggers.every((trigger) => trigger.type === 'events'))
		return journal.database.runQuery((executor) => selectEnabledRules(executor));
	const eventIds = triggers.flatMap((trigger) => trigger.eventIds);
	const changedRules = await journal.database.runQuery((executor) =>
		selectEnabledRules(executor, isInList(reminders.eventId, eventIds)),
	);
	const otherRules = rules.filter(({ eventId }) => !eventIds.includes(eventId));
	return changedRules.length === 0 && otherRules.length === rules.length
		? rules
		: [...otherRules, ...changedRules];
}

export function startNotificationSync(
	journal: JournalHandle,
	scheduler: NotificationScheduler,
): Reconciler {
	const unsubscribe = scheduler.subscribeToDeliveries(() =>
		journal.changes.emit({ type: 'reminders' }),
	);
	journal.addCloseHandler(async () => unsubscribe());
	let syncedRules: readonly StoredRule[] = [];
	return startReconciler(journal, async (triggers) => {
		const hasPrivacyChanged = triggers.some(({ type }) => type === 'privacy');
		if (
			hasPrivacyChanged &&
			(await readPrivacyPolicy(journal.platform.secretStore)).areTitlesHidden
		)
			await scheduler.dismissDelivered();
		const rules = await refreshRules(journal, syncedRules, triggers);
		if (rules !== syncedRules) await syncNotifications(journal, scheduler, rules);
		syncedRules = rules;
	});
}
