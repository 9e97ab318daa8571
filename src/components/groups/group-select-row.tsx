import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useGroups } from '@/hooks/use-group-query';
import { usePalette } from '@/providers/theme-provider';

import { GroupForm } from './group-form';
import { SheetRow } from '../overlays/sheet-row';
import { ColourDot } from '../ui/colour-dot';
import { RadioRow } from '../ui/radio-row';
import { QueryBoundary } from '../ui/status-message';
import { TextButton } from '../ui/text-button';

interface GroupSelectionProps {
	readonly groupId: string | null;
	readonly onChange: (groupId: string | null) => void;
	readonly canCreateGroup?: boolean;
}

function GroupOptions({ groupId, onChange, canCreateGroup }: GroupSelectionProps): ReactNode {
	const query = useGroups();
	const { muted } = usePalette();
	const [isCreating, setIsCreating] = useState(false);
	if (isCreating) return <GroupForm onSaved={onChange} />;
	return (
		<QueryBoundary query={query}>
			<View role="radiogroup" aria-label="Group">
				{[{ id: null, name: 'No group', colour: muted }, ...(query.data?.groups ?? [])].map(
					({ id, name, colour }) => (
						<RadioRow
							key={id}
							label={name}
							leadingContent={<ColourDot colour={colour} size={14} />}
							isSelected={id === groupId}
							onPress={() => onChange(id)}
						/>
					),
				)}
			</View>
			{canCreateGroup && (
				<TextButton
					label="New group"
					variant="tertiary"
					onPress={() => setIsCreating(true)}
				/>
			)}
		</QueryBoundary>
	);
}

export function GroupSelectRow(props: GroupSelectionProps): ReactNode {
	const group = useGroups().data?.groups.find(({ id }) => id === props.groupId);
	return (
		<SheetRow
			icon={Layers}
			label="Group"
			value={group?.name ?? 'No group'}
			renderContent={(closeSheet) => (
				<GroupOptions
					{...props}
					onChange={(groupId) => {
						props.onChange(groupId);
						closeSheet();
					}}
				/>
			)}
		/>
	);
}
