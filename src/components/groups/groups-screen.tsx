import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { EventGroup } from '@/domain/group';
import { useGroups } from '@/hooks/use-group-query';
import { usePalette } from '@/providers/theme-provider';

import { GroupCard } from './group-card';
import { GroupEditorSheet } from './group-editor-sheet';
import { UNGROUPED_ROUTE_ID } from './group-timeline-screen';
import { FloatingAddButton, LIST_CONTENT_STYLE } from '../layout/floating-add-button';
import { TitledScreen } from '../layout/screen-frame';
import { AppText } from '../ui/app-text';
import { QueryBoundary } from '../ui/status-message';

export function GroupsScreen(): ReactNode {
	const query = useGroups();
	const { muted } = usePalette();
	const [editor, setEditor] = useState<{ group?: EventGroup } | null>(null);
	const { groups = [], ungroupedEventCount = 0 } = query.data ?? {};
	return (
		<TitledScreen isTab title="Groups">
			<ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
				<QueryBoundary query={query}>
					{groups.map((group) => (
						<GroupCard
							key={group.id}
							group={group}
							onEdit={() => setEditor({ group })}
						/>
					))}
					<GroupCard
						group={{
							id: UNGROUPED_ROUTE_ID,
							name: 'No group',
							colour: muted,
							eventCount: ungroupedEventCount,
						}}
					/>
					<AppText variant="secondary" className="px-6 py-3 text-center">
						{groups.length === 0
							? 'Groups keep related memories together, such as Travel or Family. Tap + to make one.'
							: 'Touch and hold a group to edit it.'}
					</AppText>
				</QueryBoundary>
			</ScrollView>
			<FloatingAddButton label="New group" onPress={() => setEditor({})} />
			{editor && <GroupEditorSheet group={editor.group} onClose={() => setEditor(null)} />}
		</TitledScreen>
	);
}
