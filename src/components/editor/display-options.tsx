import Hourglass from 'lucide-react-native/icons/hourglass';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';

import { RowGroup } from '../ui/row-group';
import { SwitchRow } from '../ui/switch-row';

export function DisplayOptions({ session }: DraftFieldProps): ReactNode {
	const [isStarred, setIsStarred] = useDraftValue(session, 'starred');
	const [isCounterShown, setIsCounterShown] = useDraftValue(session, 'showCounter');
	return (
		<RowGroup>
			<SwitchRow icon={Star} label="Star" isOn={isStarred} onChange={setIsStarred} />
			<SwitchRow
				icon={Hourglass}
				label="Show day counter"
				isOn={isCounterShown}
				onChange={setIsCounterShown}
			/>
		</RowGroup>
	);
}
