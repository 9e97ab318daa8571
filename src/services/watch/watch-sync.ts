import type { WatchPlatform } from '@/platform/watch-platform';

import { getCurrentDate } from '../current-time';
import { listCounterPage } from '../events/counter-service';
import { selectEventSummaries } from '../events/event-summary-query';
import { selectTimelineKeys } from '../events/timeline-service';
import type { JournalHandle } from '../journal';
import { readPrivacyPolicy } from '../lock/privacy-policy';
import { startReconciler, type Reconciler } from '../reconciler';
import { encodeWatchPayload } from './watch-payload';

const MAX_STARRED_COUNT = 50;

/** Sends unconditionally: both systems discard a payload that equals the previous one. */
export async function syncWatchPayload(
	journal: JournalHandle,
	{ watchTransport }: WatchPlatform,
): Promise<void> {
	const { clock, secretStore } = journal.platform;
	const today = getCurrentDate(clock);
	// A whole page, so that the watch can refill its five counters as dates pass.
	const counterPage = await listCounterPage(journal, today, null);
	const starredEvents = await journal.database.runQuery(async (executor) =>
		selectEventSummaries(
			executor,
			await selectTimelineKeys(executor, { type: 'starred' }, null, MAX_STARRED_COUNT),
		),
	);
	const { areTitlesHidden } = await readPrivacyPolicy(secretStore);
	await watchTransport.sendPayload(
		encodeWatchPayload({
			upcomingCounters: counterPage.items.filter(({ targetDate }) => targetDate >= today),
			starredEvents,
			areTitlesHidden,
		}),
	);
}

export function startWatchSync(journal: JournalHandle, platform: WatchPlatform): Reconciler {
	return startReconciler(journal, () => syncWatchPayload(journal, platform));
}

/** Needs no open journal. */
export function clearWatchPayload({ watchTransport }: WatchPlatform): Promise<void> {
	return watchTransport.sendPayload(
		encodeWatchPayload({ upcomingCounters: [], starredEvents: [], areTitlesHidden: true }),
	);
}
