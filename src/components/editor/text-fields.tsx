import type { ReactNode } from 'react';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import { isBlank, normalizeMultiline } from '@/domain/text-schema';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';

import { LimitedTextField } from '../ui/limited-text-field';

export function TitleField({
	session,
	hasSaveFailed,
}: DraftFieldProps & { readonly hasSaveFailed: boolean }): ReactNode {
	const [title, setTitle] = useDraftValue(session, 'title');
	return (
		<LimitedTextField
			label="Title"
			className="text-[18px]"
			returnKeyType="done"
			value={title}
			onChangeText={setTitle}
			characterLimit={MAX_TITLE_LENGTH}
			errorMessage={hasSaveFailed && isBlank(title) ? 'Give this memory a title.' : null}
		/>
	);
}

export function NotesField({ session }: DraftFieldProps): ReactNode {
	const [notes, setNotes] = useDraftValue(session, 'notes');
	return (
		<LimitedTextField
			multiline
			label="Notes"
			className="max-h-72 min-h-32 leading-6"
			textAlignVertical="top"
			value={notes}
			onChangeText={setNotes}
			characterLimit={MAX_NOTES_LENGTH}
			normalizeText={normalizeMultiline}
		/>
	);
}
