import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT, isInList, isTrue } from '@/db/predicates';
import { events, reminders } from '@/db/schema';
import { formatNotificationText } from '@/domain/reminder-notification';
import {
	iterateOccurrences,
	type ReminderOccurrence,
	type ReminderRule,
} from '@/domain/reminder-schedule';
import type { ScheduledNotification } from '@/platform/reminder-platform';

/** iOS holds 64 pending notifications and drops arbitrary ones beyond that. */
const MAX_PENDING_COUNT = 60;
const MAX_YEAR_COUNT = 5;
/** Android delivers an inexact alarm up to an hour late; until then it must not be cancelled. */
const DELIVERY_GRACE_MS = millisecondsInHour;

export interface StoredRule extends ReminderRule {
	readonly reminderId: string;
	readonly eventId: string;
}

export interface PlannedNotification extends ScheduledNotification {
	readonly reminderId: string;
}

interface PlanOptions {
	readonly nowMs: number;
	readonly timeZone: string;
	readonly areTitlesHidden: boolean;
	readonly isExact: boolean;
}

export function selectEnabledRules(
	executor: QueryExecutor,
	condition?: SQL,
): Promise<StoredRule[]> {
	const { id, eventId, kind, offsetDays, timeOfDay } = reminders;
	// SQLite never reorders a cross join, so the smaller table stays the outer loop.
	return executor
		.select({
			reminderId: id,
			eventId,
			kind,
			offsetDays,
			timeOfDay,
			occurredAt: events.occurredAt,
		})
		.from(reminders)
		.crossJoin(events)
		.where(and(eq(events.id, eventId), isTrue(reminders.enabled), IS_ACTIVE_EVENT, condition));
}

function listEarliestOccurrences(
	rules: readonly StoredRule[],
	{ nowMs, timeZone }: PlanOptions,
): ReminderOccurrence<StoredRule>[] {
	const yearlyRuleCount = rules.filter(({ kind }) => kind === 'yearly').length;
	const yearCount = Math.min(MAX_YEAR_COUNT, Math.ceil(MAX_PENDING_COUNT / yearlyRuleCount));
	const occurrences: ReminderOccurrence<StoredRule>[] = [];
	let futureCount = 0;
	for (const occurrence of iterateOccurrences(rules, {
		startMs: nowMs - DELIVERY_GRACE_MS,
		timeZone,
		yearCount,
	})) {
		occurrences.push(occurrence);
		if (occurrence.fireAtMs > nowMs && ++futureCount === MAX_PENDING_COUNT) break;
	}
	return occurrences;
}

/** Returns the notifications that may be pending, earliest first, including any just overdue. */
export async function planNotifications(
	executor: QueryExecutor,
	rules: readonly StoredRule[],
	options: PlanOptions,
): Promise<PlannedNotification[]> {
	// A fixed order keeps simultaneous occurrences from displacing each other at the limit.
	const sortedRules = [...rules].sort((left, right) =>
		left.reminderId < right.reminderId ? -1 : 1,
	);
	const occurrences = listEarliestOccurrences(sortedRules, options);
	const titledEventIds = options.areTitlesHidden
		? []
		: occurrences.map(({ rule }) => rule.eventId);
	const titleRows = await executor
		.select({ id: events.id, title: events.title })
		.from(events)
		.where(isInList(events.id, titledEventIds));
	const titlesByEventId = new Map(titleRows.map(({ id, title }) => [id, title]));
	return occurrences.map((occurrence) => {
		const {
			fireAtMs,
			rule: { reminderId, eventId },
		} = occurrence;
		return {
			// The scheduler does not report a trigger reliably, so the id encodes all of its inputs.
			id: [reminderId, fireAtMs, options.isExact ? 'exact' : 'inexact'].join('_'),
			reminderId,
			eventId,
			fireAtMs,
			...formatNotificationText(occurrence, titlesByEventId.get(eventId) ?? null),
		};
	});
}
