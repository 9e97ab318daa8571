import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelSelect, PERMISSION_STATES } from './panel-controls';
import type { SimulatedPermission } from '../browser/simulated-permission';

export function PermissionSelect({
	label,
	source,
}: {
	readonly label: string;
	readonly source: SimulatedPermission;
}): ReactNode {
	return (
		<PanelSelect
			label={label}
			options={PERMISSION_STATES}
			value={useStore(source.store).permission}
			onChange={(permission) => source.store.setState({ permission })}
		/>
	);
}
