import { maxCount, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickAction, QuickActionRegistry } from '@/platform/launcher-platform';

/** Every Android version allows this many. `maxCount` is unset until an activity exists. */
const MIN_ANDROID_SHORTCUT_COUNT = 5;

const IOS_ICONS: Record<QuickAction['icon'], string> = {
	new: 'symbol:plus',
	search: 'symbol:magnifyingglass',
	counters: 'symbol:hourglass',
	event: 'symbol:calendar',
};

export function createQuickActionRegistry(): QuickActionRegistry {
	const isAndroid = Platform.OS === 'android';
	return {
		maxShortcutCount: isAndroid ? (maxCount ?? MIN_ANDROID_SHORTCUT_COUNT) : null,
		replaceActions: (actions) =>
			setItems(
				actions.map(({ id, title, icon }) => ({
					id,
					title,
					// The Android drawables are resources of modules/launcher.
					icon: isAndroid ? `shortcut_${icon}` : IOS_ICONS[icon],
				})),
			),
	};
}
