import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventReminder } from '@/domain/event';
import { useNotificationPermission, useReminderCounts } from '@/hooks/use-reminder-queries';
import { usePlatform } from '@/providers/platform-provider';

import { NoticeBanner } from '../ui/notice-banner';
import type { ButtonAction } from '../ui/text-button';

/** Prompts while the system allows it, and opens the system settings otherwise. */
export function usePermissionAction(): ButtonAction {
	const { notificationScheduler, openSystemSettings, reportError } = usePlatform();
	return useNotificationPermission() === 'undetermined'
		? {
				label: 'Allow',
				onPress: () => notificationScheduler.requestPermission().catch(reportError),
			}
		: { label: 'Open settings', onPress: () => openSystemSettings().catch(reportError) };
}

function PermissionBanner(): ReactNode {
	return (
		<NoticeBanner
			icon={BellOff}
			message="Reminders can't reach you until you allow notifications."
			action={usePermissionAction()}
		/>
	);
}

export function EventPermissionBanner({
	reminders,
}: {
	readonly reminders: readonly EventReminder[];
}): ReactNode {
	const permission = useNotificationPermission() ?? 'granted';
	const isPermissionNeeded = reminders.some(
		({ enabled, isAwaitingPermission }) => enabled || isAwaitingPermission,
	);
	return isPermissionNeeded && permission !== 'granted' && <PermissionBanner />;
}

function EnabledRemindersBanner(): ReactNode {
	const hasEnabledReminders = Boolean(useReminderCounts().data?.enabledCount);
	if (!hasEnabledReminders) return null;
	return (
		<View className="mb-3">
			<PermissionBanner />
		</View>
	);
}

/** Covers a journal that was restored, with its reminders, to a phone that has never prompted. */
export function JournalPermissionBanner(): ReactNode {
	return useNotificationPermission() === 'undetermined' && <EnabledRemindersBanner />;
}
