import { useState, type ReactNode } from 'react';

import type { EventGroup } from '@/domain/group';
import { formatEventCount } from '@/domain/number-format';
import { useJournal } from '@/providers/journal-provider';
import { deleteGroup } from '@/services/groups/group-service';

import { GroupForm } from './group-form';
import { useConfirmation } from '../overlays/confirmation-provider';
import { ModalSheet } from '../overlays/modal-sheet';
import { useToasts } from '../overlays/use-toasts';
import { TextButton } from '../ui/text-button';

interface GroupEditorSheetProps {
	/** Omitted for a new group. */
	readonly group?: EventGroup;
	readonly onClose: () => void;
}

export function GroupEditorSheet({ group, onClose }: GroupEditorSheetProps): ReactNode {
	const journal = useJournal();
	const requestConfirmation = useConfirmation();
	const { reportFailure } = useToasts();
	const [hasTypedText, setHasTypedText] = useState(false);

	async function confirmAndDelete({ id, name, eventCount }: EventGroup): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: `Delete “${name}”?`,
			message: `${formatEventCount(eventCount)} will move to “No group”. No memory is deleted.`,
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (
			isConfirmed &&
			(await reportFailure("Couldn't delete the group", deleteGroup(journal, id)))
		)
			onClose();
	}

	return (
		<ModalSheet
			title={group ? 'Edit group' : 'New group'}
			closeLabel="Cancel"
			isDismissible={!hasTypedText}
			onClose={onClose}
		>
			<GroupForm group={group} onEditName={() => setHasTypedText(true)} onSaved={onClose} />
			{group && (
				<TextButton
					label="Delete group"
					variant="ghost"
					labelClassName="text-danger"
					onPress={() => void confirmAndDelete(group)}
				/>
			)}
		</ModalSheet>
	);
}
