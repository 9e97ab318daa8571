import { useState, type ReactNode } from 'react';

import { GROUP_SWATCHES, GroupError, groupNameSchema, type EventGroup } from '@/domain/group';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/limits';
import { useGroups } from '@/hooks/use-group-query';
import { useJournal } from '@/providers/journal-provider';
import { saveGroup } from '@/services/groups/group-service';

import { describeFailure } from '../overlays/use-toasts';
import { LimitedTextField } from '../ui/limited-text-field';
import { SwatchGrid } from '../ui/swatch-grid';
import { TextButton } from '../ui/text-button';

interface GroupFormProps {
	/** Omitted for a new group. */
	readonly group?: EventGroup;
	readonly onEditName?: () => void;
	readonly onSaved: (groupId: string) => void;
}

export function GroupForm({ group, onEditName, onSaved }: GroupFormProps): ReactNode {
	const journal = useJournal();
	const usedColours = useGroups().data?.groups.map(({ colour }) => colour);
	const defaultSwatch =
		GROUP_SWATCHES.find(({ colour }) => !usedColours?.includes(colour)) ?? GROUP_SWATCHES[0];
	const [groupId] = useState(() => group?.id ?? journal.platform.generateUuid());
	const [name, setName] = useState(group?.name ?? '');
	const [colour, setColour] = useState<string>((group ?? defaultSwatch).colour);
	const [errorMessage, setErrorMessage] = useState<string | null>(null);

	function submitForm(): void {
		if (!groupNameSchema.safeParse(name).success) {
			setErrorMessage('Give this group a name.');
			return;
		}
		saveGroup(journal, groupId, { name, colour }).then(
			() => onSaved(groupId),
			(error) =>
				setErrorMessage(
					error instanceof GroupError
						? 'You already have a group with this name.'
						: describeFailure(error),
				),
		);
	}

	return (
		<>
			<LimitedTextField
				label="Group name"
				value={name}
				characterLimit={MAX_GROUP_NAME_LENGTH}
				errorMessage={errorMessage}
				onChangeText={(text) => {
					setName(text);
					setErrorMessage(null);
					onEditName?.();
				}}
				onSubmitEditing={submitForm}
			/>
			<SwatchGrid
				label="Group colour"
				swatches={GROUP_SWATCHES}
				selectedColour={colour}
				onSelect={setColour}
			/>
			<TextButton label={group ? 'Save' : 'Create group'} onPress={submitForm} />
		</>
	);
}
