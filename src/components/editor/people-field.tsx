import Info from 'lucide-react-native/icons/info';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDeviceQuery } from '@/hooks/use-device-query';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';
import { usePlatform } from '@/providers/platform-provider';

import { SheetRow } from '../overlays/sheet-row';
import { useToasts } from '../overlays/use-toasts';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { NoticeBanner } from '../ui/notice-banner';
import { TextButton } from '../ui/text-button';

function AddContactControl({ session }: DraftFieldProps): ReactNode {
	const { contactPicker, openSystemSettings } = usePlatform();
	const { showToast } = useToasts();
	const permission = useDeviceQuery('contactsPermission', contactPicker.getPermission).data;
	const [wasPromptDeclined, setWasPromptDeclined] = useState(false);

	async function addContact(): Promise<void> {
		const isGranted = (await contactPicker.requestPermission()) === 'granted';
		setWasPromptDeclined(!isGranted);
		const contact = isGranted ? await contactPicker.pickContact() : null;
		if (contact)
			session.dispatch({
				type: 'addContact',
				contact: { ...contact, displayName: contact.displayName.trim() || 'No name' },
			});
	}

	return (
		<>
			{(permission === 'denied' || (wasPromptDeclined && permission !== 'granted')) && (
				<NoticeBanner
					icon={Info}
					message="Daymark isn't allowed to see your contacts. People you've already added stay, and you can still search for them."
					action={{ label: 'Open settings', onPress: () => void openSystemSettings() }}
				/>
			)}
			{permission !== 'denied' && (
				<TextButton
					label="Choose from contacts"
					onPress={() =>
						addContact().catch(() =>
							showToast({ message: "Couldn't open your contacts" }),
						)
					}
				/>
			)}
		</>
	);
}

export function PeopleField({ session }: DraftFieldProps): ReactNode {
	const [contacts, setContacts] = useDraftValue(session, 'contacts');
	return (
		<SheetRow
			icon={Users}
			label="People"
			value={contacts.map(({ displayName }) => displayName).join(', ') || 'Add'}
			renderContent={() => (
				<>
					<View>
						{contacts.length === 0 && (
							<AppText variant="secondary">
								Who was there? Daymark keeps only their names.
							</AppText>
						)}
						{contacts.map(({ contactId, displayName }) => (
							<ListRow key={contactId} icon={User} label={displayName}>
								<IconButton
									label={`Remove ${displayName}`}
									icon={X}
									variant="plain"
									colour="muted"
									onPress={() =>
										setContacts(
											contacts.filter(
												(contact) => contact.contactId !== contactId,
											),
										)
									}
								/>
							</ListRow>
						))}
					</View>
					<AddContactControl session={session} />
				</>
			)}
		/>
	);
}
