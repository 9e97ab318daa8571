import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { formatCount } from '@/domain/number-format';
import {
	useCanScheduleExactly,
	useNotificationPermission,
	useReminderCounts,
} from '@/hooks/use-reminder-queries';
import type { PermissionState } from '@/platform/permission';
import { useJournal } from '@/providers/journal-provider';
import { usePlatform } from '@/providers/platform-provider';
import { enableAwaitingReminders } from '@/services/reminders/reminder-service';

import { usePermissionAction } from './permission-banner';
import { useToasts } from '../overlays/use-toasts';
import { PressableRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

const PERMISSION_LABELS: Record<PermissionState, string> = {
	granted: 'Allowed',
	denied: 'Not allowed',
	undetermined: 'Not set up',
};

export function NotificationSettings(): ReactNode {
	const journal = useJournal();
	const { notificationScheduler, reportError } = usePlatform();
	const { reportFailure } = useToasts();
	const permission = useNotificationPermission();
	const permissionAction = usePermissionAction();
	const canScheduleExactly = useCanScheduleExactly();
	const awaitingCount = useReminderCounts().data?.awaitingPermissionCount ?? 0;
	return (
		<RowGroup title="Reminders">
			<PressableRow
				icon={Bell}
				label="Notifications"
				value={permission && PERMISSION_LABELS[permission]}
				onPress={permissionAction.onPress}
			/>
			{permission === 'granted' && awaitingCount > 0 && (
				<PressableRow
					icon={BellRing}
					label={`Turn on ${formatCount(awaitingCount, 'reminder')}`}
					description="Saved while notifications weren't allowed"
					trailingIcon={null}
					onPress={() =>
						void reportFailure(
							"Couldn't turn the reminders on",
							enableAwaitingReminders(journal),
						)
					}
				/>
			)}
			{permission === 'granted' && canScheduleExactly === false && (
				<PressableRow
					icon={AlarmClock}
					label="Allow exact times"
					description="Without this, a reminder can be up to an hour late"
					onPress={() =>
						notificationScheduler.openExactAlarmSettings().catch(reportError)
					}
				/>
			)}
		</RowGroup>
	);
}
