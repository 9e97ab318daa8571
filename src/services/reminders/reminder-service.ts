import { and, eq, sql } from 'drizzle-orm';

import { IS_ACTIVE_EVENT, isTrue } from '@/db/predicates';
import { events, reminders } from '@/db/schema';
import type { EventReminder } from '@/domain/event';
import type { NotificationScheduler } from '@/platform/reminder-platform';

import { commitChange, type JournalHandle } from '../journal';

export interface ReminderCounts {
	readonly enabledCount: number;
	readonly awaitingPermissionCount: number;
}

/** Asks for the permission if necessary, and returns the state of a reminder that the user turns on. */
export async function requestReminderActivation(
	scheduler: NotificationScheduler,
): Promise<Pick<EventReminder, 'enabled' | 'isAwaitingPermission'>> {
	const isGranted = (await scheduler.requestPermission()) === 'granted';
	return { enabled: isGranted, isAwaitingPermission: !isGranted };
}

export async function countReminders(journal: JournalHandle): Promise<ReminderCounts> {
	const [counts] = await journal.database.runQuery((executor) =>
		executor
			.select({
				enabledCount: sql<number>`total(${reminders.enabled})`,
				awaitingPermissionCount: sql<number>`total(${reminders.isAwaitingPermission})`,
			})
			.from(reminders)
			.crossJoin(events)
			.where(and(eq(events.id, reminders.eventId), IS_ACTIVE_EVENT)),
	);
	return counts as ReminderCounts;
}

/** Enables the reminders that a denied permission disabled, but none that the user turned off. */
export async function enableAwaitingReminders(journal: JournalHandle): Promise<void> {
	await commitChange(journal, { type: 'reminders' }, (executor) =>
		executor
			.update(reminders)
			.set({ enabled: true, isAwaitingPermission: false })
			.where(isTrue(reminders.isAwaitingPermission)),
	);
}
