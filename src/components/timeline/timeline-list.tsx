import type { ReactElement, ReactNode } from 'react';

import { getCalendarDate, getCalendarYear } from '@/domain/calendar-date';
import type { TimelineFilter } from '@/domain/timeline-filter';
import { useTimeline } from '@/hooks/use-event-queries';
import { useCurrentDate } from '@/providers/clock-provider';

import { EventList } from './event-list';

interface TimelineListProps {
	readonly filter: TimelineFilter;
	readonly header?: ReactElement;
	readonly emptyState: ReactNode;
}

export function TimelineList({ filter, ...listProps }: TimelineListProps): ReactNode {
	const today = useCurrentDate();
	return (
		<EventList
			{...listProps}
			query={useTimeline(filter)}
			scrollResetKey={JSON.stringify(filter)}
			getHeading={({ occurredAt }) =>
				getCalendarDate(occurredAt) > today
					? 'Upcoming'
					: String(getCalendarYear(occurredAt))
			}
		/>
	);
}
