import type { Unsubscribe } from '@/domain/emitter';
import type { LaunchRequest, QuickActionType } from '@/domain/navigation-intent';

export interface QuickAction {
	readonly id: string;
	readonly title: string;
	readonly icon: QuickActionType | 'event';
}

/** The menu that a long press on the app's icon opens. */
export interface QuickActionRegistry {
	/** The menu's capacity where it also lists events (Android); `null` where it lists none. */
	readonly maxShortcutCount: number | null;
	/** Replaces the whole menu. Android may ignore a call from the background. */
	readonly replaceActions: (actions: readonly QuickAction[]) => Promise<void>;
}

export interface SystemSearchItem {
	readonly eventId: string;
	readonly title: string;
	readonly subtitle: string;
	readonly keywords: readonly string[];
}

export interface SystemSearchBatch {
	readonly upsertedItems: readonly SystemSearchItem[];
	readonly deletedEventIds: readonly string[];
	/** Stored with the items and lost with them. At most 250 bytes. */
	readonly indexId: string;
}

export interface SystemSearchIndex {
	readonly applyBatch: (batch: SystemSearchBatch) => Promise<void>;
	/** Returns the last batch's `indexId`, or `null` when the index was emptied or lost since. */
	readonly readIndexId: () => Promise<string | null>;
	readonly deleteAllItems: () => Promise<void>;
}

export interface LauncherPlatform {
	/** The latest request that arrived without a subscriber is delivered once, to the next one. */
	readonly subscribeToLaunchRequests: (listener: (request: LaunchRequest) => void) => Unsubscribe;
	readonly quickActionRegistry: QuickActionRegistry;
	/** `null` on Android. */
	readonly systemSearchIndex: SystemSearchIndex | null;
}
