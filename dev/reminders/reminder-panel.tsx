import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getCalendarDate, getTimeOfDay } from '@/domain/calendar-date';
import { convertInstantToWallClock } from '@/domain/time-zone';
import type { ScheduledNotification } from '@/platform/reminder-platform';

import { browserScheduler, notificationPermission } from './reminder-stand-ins';
import { browserClock, clockStore } from '../browser/browser-clock';
import { PanelSection } from '../panel/panel-controls';
import { PermissionSelect } from '../panel/permission-select';

const LIST_STYLE = { maxHeight: 160, overflowY: 'auto' } as const;

function formatNotification({ fireAtMs, title, body }: ScheduledNotification): string {
	const fireAt = convertInstantToWallClock(fireAtMs, browserClock.getTimeZone());
	return `${getCalendarDate(fireAt)} ${getTimeOfDay(fireAt)} ${title}: ${body}`;
}

export function ReminderPanel(): ReactNode {
	useStore(clockStore);
	const { pending, delivered } = useStore(browserScheduler.store);
	return (
		<PanelSection title="Notifications">
			<PermissionSelect label="Notification permission" source={notificationPermission} />
			<p>
				{pending.length} pending, {delivered.length} delivered
			</p>
			<ul aria-label="Pending notifications" tabIndex={0} style={LIST_STYLE}>
				{pending.map((notification) => (
					<li key={notification.id}>{formatNotification(notification)}</li>
				))}
			</ul>
			<ul aria-label="Delivered notifications" style={LIST_STYLE}>
				{delivered.map((notification, index) => (
					<li key={index}>
						<button onClick={() => browserScheduler.tapNotification(notification)}>
							{formatNotification(notification)}
						</button>
					</li>
				))}
			</ul>
		</PanelSection>
	);
}
