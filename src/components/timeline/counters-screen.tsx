import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { useCounters } from '@/hooks/use-event-queries';
import { useCurrentDate } from '@/providers/clock-provider';

import { EventList } from './event-list';
import { openNewEventEditor } from '../layout/navigation-actions';
import { TitledScreen } from '../layout/screen-frame';
import { StatusMessage } from '../ui/status-message';
import { TextButton } from '../ui/text-button';

export function CountersScreen(): ReactNode {
	const today = useCurrentDate();
	return (
		<TitledScreen title="Today's counters">
			<EventList
				query={useCounters()}
				getHeading={({ targetDate }) => {
					if (targetDate === today) return 'On this day';
					return targetDate > today ? 'Coming up' : 'Days since';
				}}
				emptyState={
					<StatusMessage
						icon={Hourglass}
						title="No counters yet"
						description="Memories that show a day counter appear here."
					>
						<TextButton label="Add a memory" onPress={openNewEventEditor} />
					</StatusMessage>
				}
			/>
		</TitledScreen>
	);
}
