import { useState, type ReactNode } from 'react';

import { MAX_TAG_NAME_LENGTH } from '@/domain/limits';
import { formatEventCount } from '@/domain/number-format';
import { normalizeTagName, TagError, tagNameSchema, type TagUsage } from '@/domain/tag';
import { useJournal } from '@/providers/journal-provider';
import { deleteTag, renameTag } from '@/services/tags/tag-edit-service';

import { useConfirmation } from '../overlays/confirmation-provider';
import { useToasts } from '../overlays/use-toasts';
import { LimitedTextField } from '../ui/limited-text-field';
import { TextButton } from '../ui/text-button';

interface TagEditorFormProps {
	readonly tag: TagUsage;
	readonly onEditName: () => void;
	readonly onClose: () => void;
}

export function TagEditorForm({ tag, onEditName, onClose }: TagEditorFormProps): ReactNode {
	const journal = useJournal();
	const requestConfirmation = useConfirmation();
	const { reportFailure } = useToasts();
	const [text, setText] = useState(tag.name);
	const isTextValid = tagNameSchema.safeParse(text).success;

	async function renameOrMerge(): Promise<void> {
		try {
			await renameTag(journal, tag.id, text);
		} catch (error) {
			if (!(error instanceof TagError)) throw error;
			const isConfirmed = await requestConfirmation({
				title: `Merge into “${normalizeTagName(text)}”?`,
				message: `That tag already exists. It will replace “${tag.name}” on ${formatEventCount(tag.eventCount)}.`,
				confirmLabel: 'Merge',
			});
			if (!isConfirmed) return;
			await renameTag(journal, tag.id, text, { shouldMerge: true });
		}
		onClose();
	}

	async function confirmAndDelete(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: `Delete “${tag.name}”?`,
			message: `The tag will be removed from ${formatEventCount(tag.eventCount)}. No memory is deleted.`,
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (
			isConfirmed &&
			(await reportFailure("Couldn't delete the tag", deleteTag(journal, tag.id)))
		)
			onClose();
	}

	function submitForm(): void {
		if (isTextValid) void reportFailure("Couldn't rename the tag", renameOrMerge());
	}

	return (
		<>
			<LimitedTextField
				label="Tag name"
				autoCapitalize="none"
				value={text}
				characterLimit={MAX_TAG_NAME_LENGTH}
				normalizeText={normalizeTagName}
				errorMessage={isTextValid ? null : 'Give this tag a name.'}
				onChange={onEditName}
				onChangeText={setText}
				onSubmitEditing={submitForm}
			/>
			<TextButton label="Save" onPress={submitForm} />
			<TextButton
				label="Delete tag"
				variant="ghost"
				labelClassName="text-danger"
				onPress={() => void confirmAndDelete()}
			/>
		</>
	);
}
