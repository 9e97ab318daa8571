import { useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState, type ReactNode } from 'react';

import { useGroups } from '@/hooks/use-group-query';

import { GroupEditorSheet } from './group-editor-sheet';
import { FloatingAddButton } from '../layout/floating-add-button';
import { navigateBack, openNewEventEditor } from '../layout/navigation-actions';
import { TitledScreen } from '../layout/screen-frame';
import { TimelineList } from '../timeline/timeline-list';
import { IconButton } from '../ui/icon-button';
import { StatusMessage } from '../ui/status-message';

export const UNGROUPED_ROUTE_ID = 'none';

export function GroupTimelineScreen(): ReactNode {
	const routeId = useLocalSearchParams<{ groupId: string }>().groupId;
	const groupId = routeId === UNGROUPED_ROUTE_ID ? null : routeId;
	const overview = useGroups().data;
	const group = overview?.groups.find(({ id }) => id === groupId);
	const [isEditing, setIsEditing] = useState(false);

	const isGroupDeleted = groupId !== null && overview !== undefined && !group;
	useEffect(() => {
		if (isGroupDeleted) navigateBack();
	}, [isGroupDeleted]);

	return (
		<TitledScreen
			title={groupId === null ? 'No group' : (group?.name ?? 'Group')}
			headerActions={
				group && (
					<IconButton
						label="Edit group"
						icon={Pencil}
						onPress={() => setIsEditing(true)}
					/>
				)
			}
		>
			<TimelineList
				filter={{ type: 'group', groupId }}
				emptyState={
					<StatusMessage
						icon={Layers}
						title="Nothing here yet"
						description="Tap + to add a memory here, or change the group of an existing one."
					/>
				}
			/>
			<FloatingAddButton
				label="New memory"
				onPress={() => openNewEventEditor({ groupId: group?.id })}
			/>
			{isEditing && group && (
				<GroupEditorSheet group={group} onClose={() => setIsEditing(false)} />
			)}
		</TitledScreen>
	);
}
