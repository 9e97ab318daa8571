import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { addCalendarDays } from '@/domain/calendar-date';
import { useExportEventCount } from '@/hooks/use-export-event-count';
import { useGroups } from '@/hooks/use-group-query';
import { useCurrentDate } from '@/providers/clock-provider';
import { useJournal } from '@/providers/journal-provider';
import { listExportEventIds, type ExportFilter } from '@/services/pdf/pdf-selection';

import { DateRangeRows } from './date-range-rows';
import { ExportButton } from './export-button';
import { ExportSummary } from './export-summary';
import { GroupSelectRow } from '../groups/group-select-row';
import { TitledScreen } from '../layout/screen-frame';
import { ChoiceChip } from '../ui/choice-chip';
import { RowGroup } from '../ui/row-group';
import { QueryBoundary, StatusMessage } from '../ui/status-message';

const SCOPE_NAMES = ['all', 'group', 'dateRange'] as const;
const DEFAULT_RANGE_DAY_COUNT = 365;

type ScopeName = (typeof SCOPE_NAMES)[number];

interface ExportScope {
	readonly label: string;
	readonly filter: ExportFilter;
	readonly documentTitle: string;
	readonly emptyDescription: string;
	readonly controls?: ReactNode;
}

function useExportScopes(): Record<ScopeName, ExportScope> {
	const today = useCurrentDate();
	const groups = useGroups().data?.groups;
	// Until the user chooses, the first group is selected. `null` is the choice "No group".
	const [groupId = groups?.[0]?.id ?? null, setGroupId] = useState<string | null>();
	const [range, setRange] = useState({
		startDate: addCalendarDays(today, -DEFAULT_RANGE_DAY_COUNT),
		endDate: today,
	});
	return {
		all: {
			label: 'All',
			filter: { type: 'all' },
			documentTitle: `Daymark ${today}`,
			emptyDescription: 'Add a memory on the Timeline first.',
		},
		group: {
			label: 'One group',
			filter: { type: 'group', groupId },
			documentTitle:
				groups?.find(({ id }) => id === groupId)?.name ?? 'Memories without a group',
			emptyDescription: 'There are no memories in this group. Choose another one.',
			controls: (
				<RowGroup>
					<GroupSelectRow groupId={groupId} onChange={setGroupId} />
				</RowGroup>
			),
		},
		dateRange: {
			label: 'Date range',
			filter: { type: 'dateRange', ...range },
			documentTitle: `Daymark ${range.startDate} to ${range.endDate}`,
			emptyDescription: 'There are no memories on these days. Choose other dates.',
			controls: <DateRangeRows range={range} onChange={setRange} />,
		},
	};
}

export function ExportScreen(): ReactNode {
	const journal = useJournal();
	const scopes = useExportScopes();
	const [selectedName, setSelectedName] = useState<ScopeName>('all');
	const { filter, documentTitle, emptyDescription, controls } = scopes[selectedName];
	const query = useExportEventCount(filter);
	const eventCount = query.data ?? 0;

	return (
		<TitledScreen title="Export as PDF">
			<ScrollView contentContainerClassName="gap-3 px-4 py-2">
				<View className="flex-row flex-wrap gap-x-2">
					{SCOPE_NAMES.map((name) => (
						<ChoiceChip
							key={name}
							label={scopes[name].label}
							backdrop="page"
							isSelected={name === selectedName}
							onPress={() => setSelectedName(name)}
						/>
					))}
				</View>
				{controls}
				<QueryBoundary query={query}>
					{eventCount > 0 ? (
						<ExportSummary eventCount={eventCount} />
					) : (
						<StatusMessage
							icon={FileText}
							title="Nothing to export"
							description={emptyDescription}
						/>
					)}
				</QueryBoundary>
			</ScrollView>
			<View className="px-4 pt-2 pb-4">
				<ExportButton
					selection={{
						title: documentTitle,
						eventCount,
						listEventIds: () => listExportEventIds(journal, filter),
					}}
					// While fetching, `eventCount` still belongs to the previous filter.
					isDisabled={query.isFetching || eventCount === 0}
				/>
			</View>
		</TitledScreen>
	);
}
