import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { TimelineFilter } from '@/domain/timeline-filter';
import { useTimeline } from '@/hooks/use-event-queries';
import { useUsedTags } from '@/hooks/use-tag-queries';

import { DraftOffers } from './draft-offers';
import { FilterChips } from './filter-chips';
import { TimelineList } from './timeline-list';
import { BackupNotice } from '../backup/backup-notice';
import { RestoreButton } from '../backup/restore-button';
import { FloatingAddButton } from '../layout/floating-add-button';
import { openNewEventEditor } from '../layout/navigation-actions';
import { TitledScreen } from '../layout/screen-frame';
import { JournalPermissionBanner } from '../reminders/permission-banner';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { StatusMessage } from '../ui/status-message';
import { TextButton } from '../ui/text-button';
import { ThemedIcon } from '../ui/themed-icon';

function SearchButton(): ReactNode {
	return (
		<Pressable
			role="button"
			onPress={() => router.navigate('/search')}
			className="mx-4 mt-3 mb-2 min-h-12 flex-row items-center gap-3 rounded-2xl bg-surface px-4 shadow-surface active:opacity-70"
		>
			<ThemedIcon icon={Search} size={18} colour="muted" />
			<AppText className="text-muted">Search memories</AppText>
		</Pressable>
	);
}

function EmptyTimeline({ filter }: { readonly filter: TimelineFilter }): ReactNode {
	if (filter.type === 'starred') {
		return (
			<StatusMessage
				icon={Star}
				title="No starred memories"
				description="Open a memory and tap the star to keep it here."
			/>
		);
	}
	return (
		<StatusMessage
			icon={Sunrise}
			title="No memories yet"
			description="Start with a day that matters."
		>
			<TextButton label="Add" className="px-10" onPress={openNewEventEditor} />
			<RestoreButton />
		</StatusMessage>
	);
}

export function TimelineScreen(): ReactNode {
	const tags = useUsedTags().data ?? [];
	const [selectedFilter, setSelectedFilter] = useState<TimelineFilter>({ type: 'all' });
	const isTagUnused =
		selectedFilter.type === 'tag' && !tags.some(({ id }) => id === selectedFilter.tagId);
	const filter: TimelineFilter = isTagUnused ? { type: 'all' } : selectedFilter;
	const hasEvents = useTimeline({ type: 'all' }).items.length > 0;

	return (
		<TitledScreen
			isTab
			title="Timeline"
			headerActions={
				<IconButton
					label="Today's counters"
					icon={Hourglass}
					onPress={() => router.navigate('/counters')}
				/>
			}
		>
			<SearchButton />
			{(hasEvents || filter.type !== 'all') && (
				<FilterChips tags={tags} filter={filter} onChange={setSelectedFilter} />
			)}
			<TimelineList
				filter={filter}
				header={
					<>
						<DraftOffers />
						<BackupNotice />
						<JournalPermissionBanner />
					</>
				}
				emptyState={<EmptyTimeline filter={filter} />}
			/>
			<FloatingAddButton label="New memory" onPress={openNewEventEditor} />
		</TitledScreen>
	);
}
