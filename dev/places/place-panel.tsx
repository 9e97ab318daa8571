import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { locationPermission, locationStore, SIGNAL_STATES } from './place-stand-ins';
import { PanelSection, PanelSelect } from '../panel/panel-controls';
import { PermissionSelect } from '../panel/permission-select';

const COORDINATE_INPUTS = [
	{ axis: 'latitude', label: 'Latitude', maxDegrees: 90 },
	{ axis: 'longitude', label: 'Longitude', maxDegrees: 180 },
] as const;

export function PlacePanel(): ReactNode {
	const state = useStore(locationStore);
	return (
		<PanelSection title="Location">
			<PermissionSelect label="Location permission" source={locationPermission} />
			{COORDINATE_INPUTS.map(({ axis, label, maxDegrees }) => (
				<label key={axis}>
					{label}
					<input
						required
						type="number"
						step="any"
						min={-maxDegrees}
						max={maxDegrees}
						style={{ width: 120 }}
						defaultValue={state.position[axis]}
						onChange={({ target }) => {
							const position = { ...state.position, [axis]: target.valueAsNumber };
							if (target.reportValidity()) locationStore.setState({ position });
						}}
					/>
				</label>
			))}
			<PanelSelect
				label="Location signal"
				options={SIGNAL_STATES}
				value={state.signalState}
				onChange={(signalState) => locationStore.setState({ signalState })}
			/>
		</PanelSection>
	);
}
