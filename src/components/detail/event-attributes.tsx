import Layers from 'lucide-react-native/icons/layers';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { EventDetail } from '@/domain/event';

import { ColourDot } from '../ui/colour-dot';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

export function EventAttributes({ event }: { readonly event: EventDetail }): ReactNode {
	const { groupName, groupColour, tagNames, contacts } = event;
	if (!groupName && tagNames.length === 0 && contacts.length === 0) return null;
	return (
		<RowGroup>
			{groupName && groupColour && (
				<ListRow icon={Layers} label={groupName} description="Group">
					<ColourDot colour={groupColour} size={12} />
				</ListRow>
			)}
			{tagNames.length > 0 && (
				<ListRow icon={Tag} label={tagNames.join(', ')} description="Tags" />
			)}
			{contacts.length > 0 && (
				<ListRow
					icon={Users}
					label={contacts.map(({ displayName }) => displayName).join(', ')}
					description="People"
				/>
			)}
		</RowGroup>
	);
}
