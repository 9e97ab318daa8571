import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { EventGroup } from '@/domain/group';
import { formatEventCount } from '@/domain/number-format';

import { useGroupTint } from '../timeline/use-group-tint';
import { AppText } from '../ui/app-text';
import { ColourDot } from '../ui/colour-dot';
import { ThemedIcon } from '../ui/themed-icon';

const EDIT_ACTIONS = [{ name: 'edit', label: 'Edit group' }];

export function GroupCard({
	group,
	onEdit,
}: {
	readonly group: EventGroup;
	readonly onEdit?: () => void;
}): ReactNode {
	const eventCountText = formatEventCount(group.eventCount);
	return (
		<Pressable
			role="button"
			aria-label={`${group.name}, ${eventCountText}`}
			accessibilityActions={onEdit && EDIT_ACTIONS}
			onAccessibilityAction={onEdit}
			onLongPress={onEdit}
			onPress={() =>
				router.navigate({ pathname: '/group/[groupId]', params: { groupId: group.id } })
			}
			className="mb-3 flex-row items-center gap-4 rounded-3xl bg-surface p-3 pr-4 shadow-surface active:opacity-70"
		>
			<View
				className="size-16 items-center justify-center rounded-2xl"
				style={{ backgroundColor: useGroupTint(group.colour) }}
			>
				<ColourDot colour={group.colour} size={26} />
			</View>
			<View className="flex-1 gap-0.5">
				<AppText variant="headline">{group.name}</AppText>
				<AppText variant="secondary">{eventCountText}</AppText>
			</View>
			<ThemedIcon icon={ChevronRight} size={16} colour="muted" />
		</Pressable>
	);
}
