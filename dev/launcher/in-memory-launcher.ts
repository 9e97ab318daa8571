import type {
	QuickAction,
	QuickActionRegistry,
	SystemSearchIndex,
	SystemSearchItem,
} from '@/platform/launcher-platform';

interface InMemoryLauncher {
	readonly systemSearchIndex: SystemSearchIndex;
	readonly quickActionRegistry: QuickActionRegistry;
	readonly listIndexedItems: () => SystemSearchItem[];
	readonly listQuickActions: () => readonly QuickAction[];
}

/** Has both the index of iOS and, unless `maxShortcutCount` is `null`, the shortcuts of Android. */
export function createInMemoryLauncher(maxShortcutCount: number | null = 15): InMemoryLauncher {
	const itemsByEventId = new Map<string, SystemSearchItem>();
	let storedIndexId: string | null = null;
	let quickActions: readonly QuickAction[] = [];
	return {
		systemSearchIndex: {
			async applyBatch({ upsertedItems, deletedEventIds, indexId }) {
				for (const eventId of deletedEventIds) itemsByEventId.delete(eventId);
				for (const item of upsertedItems) itemsByEventId.set(item.eventId, item);
				storedIndexId = indexId;
			},
			readIndexId: async () => storedIndexId,
			async deleteAllItems() {
				itemsByEventId.clear();
				storedIndexId = null;
			},
		},
		quickActionRegistry: {
			maxShortcutCount,
			async replaceActions(actions) {
				quickActions = actions;
			},
		},
		listIndexedItems: () => [...itemsByEventId.values()],
		listQuickActions: () => quickActions,
	};
}
