import type { LauncherPlatform } from '@/platform/launcher-platform';

import type { JournalHandle } from '../journal';
import type { Reconciler } from '../reconciler';
import { startIndexSync } from './index-sync';
import { FIXED_QUICK_ACTIONS, startQuickActionSync } from './quick-action-sync';

type SystemSearchPlatform = Pick<LauncherPlatform, 'quickActionRegistry' | 'systemSearchIndex'>;

/**
 * Keeps the system's search index and the quick actions in step with the journal. Must start before
 * any task that commits a change, which would otherwise cause a rebuild of the index.
 */
export function startSystemSearchSync(
	journal: JournalHandle,
	{ quickActionRegistry, systemSearchIndex }: SystemSearchPlatform,
): Reconciler {
	const indexSync = systemSearchIndex && startIndexSync(journal, systemSearchIndex);
	const quickActionSync = startQuickActionSync(journal, quickActionRegistry);
	return {
		async waitUntilIdle() {
			await Promise.all([indexSync?.waitUntilIdle(), quickActionSync.waitUntilIdle()]);
		},
	};
}

/** Removes every indexed item and event shortcut. Call it while the journal is closed. */
export async function clearSystemSearchIndex(platform: SystemSearchPlatform): Promise<void> {
	await platform.systemSearchIndex?.deleteAllItems();
	await platform.quickActionRegistry.replaceActions(FIXED_QUICK_ACTIONS);
}
