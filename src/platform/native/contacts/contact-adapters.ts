import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ContactPicker, ContactPlatform } from '@/platform/contact-platform';

import { convertPermissionResponse, convertPromptResponse } from '../permission-state';

/** The legacy picker returns the name itself, so iOS needs no access to the address book. */
const iosContactPicker: ContactPicker = {
	getPermission: async () => 'granted',
	requestPermission: async () => 'granted',
	async pickContact() {
		const contact = await presentContactPickerAsync();
		// The picker copies the contact's picture into this directory.
		const pictureDirectory = new Directory(Paths.cache, 'Contacts');
		if (pictureDirectory.exists) pictureDirectory.delete();
		return contact ? { contactId: contact.id, displayName: contact.name ?? '' } : null;
	},
};

const androidContactPicker: ContactPicker = {
	getPermission: async () => convertPermissionResponse(await getPermissionsAsync()),
	requestPermission: async () => convertPromptResponse(await requestPermissionsAsync()),
	async pickContact() {
		const contact = await Contact.presentPicker();
		return contact
			? { contactId: contact.id, displayName: (await contact.getFullName()) ?? '' }
			: null;
	},
};

export function createContactAdapters(): ContactPlatform {
	return { contactPicker: Platform.OS === 'ios' ? iosContactPicker : androidContactPicker };
}
