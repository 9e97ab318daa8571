import './contact-picker.css';

import type { EventContact } from '@/domain/event';
import type { ContactPlatform } from '@/platform/contact-platform';

import { createSimulatedPermission } from '../browser/simulated-permission';

const SAMPLE_CONTACT_NAMES = [
	'Amara Okafor',
	'Ana Costa',
	'Kenji Tanaka',
	'Sam Rivera',
	'Tomás O’Neill',
	'Zoë Müller',
];

export const contactsPermission = createSimulatedPermission('contactsPermission');

/** Shows the sample contacts in a browser dialog, in place of the system's picker. */
function pickSampleContact(): Promise<EventContact | null> {
	const dialog = document.createElement('dialog');
	dialog.className = 'contact-picker';
	dialog.ariaLabel = 'Contacts';
	for (const name of [...SAMPLE_CONTACT_NAMES, '']) {
		const button = dialog.appendChild(document.createElement('button'));
		button.textContent = name || 'Cancel';
		button.onclick = () => dialog.close(name);
	}
	document.body.appendChild(dialog).showModal();
	return new Promise((resolve) => {
		dialog.onclose = () => {
			dialog.remove();
			const name = dialog.returnValue;
			resolve(name ? { contactId: name, displayName: name } : null);
		};
	});
}

export const contactStandIns: ContactPlatform = {
	contactPicker: { ...contactsPermission, pickContact: pickSampleContact },
};
