import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getDraftValues } from '@/domain/event-draft';
import { MAX_TAG_NAME_LENGTH } from '@/domain/limits';
import { normalizeSearchText } from '@/domain/search-normalization';
import { normalizeTagName, tagNameSchema } from '@/domain/tag';
import { useDraftValue, type DraftFieldProps } from '@/hooks/use-draft-value';
import { useUsedTags } from '@/hooks/use-tag-queries';

import { SheetRow } from '../overlays/sheet-row';
import { ChoiceChip } from '../ui/choice-chip';
import { LimitedTextField } from '../ui/limited-text-field';
import { TextButton } from '../ui/text-button';

const MAX_SUGGESTION_COUNT = 30;

function TagsForm({ session }: DraftFieldProps): ReactNode {
	const [tagNames] = useDraftValue(session, 'tagNames');
	const text = useStore(session.store, ({ draft }) => draft.pendingTagText);
	const isTextValid = tagNameSchema.safeParse(text).success;
	const searchText = normalizeSearchText(normalizeTagName(text));
	const suggestions = (useUsedTags().data ?? [])
		.map(({ name }) => name)
		.filter(
			(name) => !tagNames.includes(name) && normalizeSearchText(name).includes(searchText),
		)
		.slice(0, MAX_SUGGESTION_COUNT);

	function addTypedTag(): void {
		if (isTextValid) session.dispatch({ type: 'addTag', text });
	}

	return (
		<>
			<View className="flex-row items-start gap-2">
				<View className="flex-1">
					<LimitedTextField
						label="Tag name"
						placeholder="Find or create a tag"
						autoCapitalize="none"
						submitBehavior="submit"
						value={text}
						characterLimit={MAX_TAG_NAME_LENGTH}
						normalizeText={normalizeTagName}
						onChangeText={(nextText) =>
							session.dispatch({ type: 'setPendingTagText', text: nextText })
						}
						onSubmitEditing={addTypedTag}
					/>
				</View>
				<TextButton
					label="Add tag"
					className="min-h-12"
					isDisabled={!isTextValid}
					onPress={addTypedTag}
				/>
			</View>
			<View className="min-h-11 flex-row flex-wrap gap-x-2">
				{tagNames.map((tagName) => (
					<ChoiceChip
						key={tagName}
						label={tagName}
						isSelected
						onPress={() => session.dispatch({ type: 'removeTag', tagName })}
					/>
				))}
				{suggestions.map((name) => (
					<ChoiceChip
						key={name}
						label={name}
						isSelected={false}
						onPress={() => session.dispatch({ type: 'addTag', text: name })}
					/>
				))}
			</View>
		</>
	);
}

export function TagsField({ session }: DraftFieldProps): ReactNode {
	const summary = useStore(session.store, ({ draft }) =>
		getDraftValues(draft).tagNames.join(', '),
	);
	return (
		<SheetRow
			icon={Tag}
			label="Tags"
			value={summary || 'Add'}
			renderContent={() => <TagsForm session={session} />}
		/>
	);
}
