import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { photoPickerStore } from './file-input-picker';
import { PanelSection } from '../panel/panel-controls';

export function PhotoPanel(): ReactNode {
	const { isLocationRedacted } = useStore(photoPickerStore);
	return (
		<PanelSection title="Photos">
			<label>
				Report photo locations as hidden (Android)
				<input
					type="checkbox"
					checked={isLocationRedacted}
					onChange={({ target }) =>
						photoPickerStore.setState({ isLocationRedacted: target.checked })
					}
				/>
			</label>
		</PanelSection>
	);
}
