import type { ReactNode } from 'react';

import { contactsPermission } from './contact-stand-ins';
import { PanelSection } from '../panel/panel-controls';
import { PermissionSelect } from '../panel/permission-select';

export function ContactPanel(): ReactNode {
	return (
		<PanelSection title="Contacts">
			<PermissionSelect label="Contacts permission" source={contactsPermission} />
		</PanelSection>
	);
}
