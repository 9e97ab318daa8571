import { dequal } from 'dequal';

import { createEventShortcutId } from '@/domain/navigation-intent';
import type { QuickAction, QuickActionRegistry } from '@/platform/launcher-platform';

import { getCurrentDate } from '../current-time';
import type { JournalHandle } from '../journal';
import { readPrivacyPolicy } from '../lock/privacy-policy';
import { startReconciler, type Reconciler } from '../reconciler';
import { selectShortcutEvents } from './shortcut-events-query';

export const FIXED_QUICK_ACTIONS: readonly QuickAction[] = [
	{ id: 'new', title: 'New memory', icon: 'new' },
	{ id: 'search', title: 'Search', icon: 'search' },
	{ id: 'counters', title: "Today's counters", icon: 'counters' },
];

async function listEventShortcuts(journal: JournalHandle, limit: number): Promise<QuickAction[]> {
	const { clock, secretStore } = journal.platform;
	if (limit <= 0 || (await readPrivacyPolicy(secretStore)).isSearchHidden) return [];
	const shortcutEvents = await journal.database.runQuery((executor) =>
		selectShortcutEvents(executor, getCurrentDate(clock), limit),
	);
	return shortcutEvents.map(({ id, title }) => ({
		id: createEventShortcutId(id),
		title,
		icon: 'event',
	}));
}

/** Keeps the fixed quick actions and the event shortcuts published. */
export function startQuickActionSync(
	journal: JournalHandle,
	registry: QuickActionRegistry,
): Reconciler {
	const maxEventCount = (registry.maxShortcutCount ?? 0) - FIXED_QUICK_ACTIONS.length;
	let publishedActions: readonly QuickAction[] | null = null;
	return startReconciler(journal, async () => {
		const eventShortcuts = await listEventShortcuts(journal, maxEventCount);
		const actions = [...FIXED_QUICK_ACTIONS, ...eventShortcuts];
		if (dequal(actions, publishedActions)) return;
		await registry.replaceActions(actions);
		// A call from the background may have been ignored, so the next run repeats it.
		publishedActions = journal.platform.lifecycle.getState() === 'active' ? actions : null;
	});
}
