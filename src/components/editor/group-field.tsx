import type { ReactNode } from 'react';

import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';

import { GroupSelectRow } from '../groups/group-select-row';

export function GroupField({ session }: DraftFieldProps): ReactNode {
	const [groupId, setGroupId] = useDraftValue(session, 'groupId');
	return <GroupSelectRow canCreateGroup groupId={groupId} onChange={setGroupId} />;
}
