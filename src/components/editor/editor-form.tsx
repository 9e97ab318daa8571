import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { DraftFieldProps } from '@/hooks/use-draft-value';
import { usePlatform } from '@/providers/platform-provider';

import { DateField } from './date-field';
import { DisplayOptions } from './display-options';
import { EditorHeader } from './editor-header';
import { GroupField } from './group-field';
import { PeopleField } from './people-field';
import { ReminderField } from './reminder-field';
import { SaveErrorNotice } from './save-error-notice';
import { TagsField } from './tags-field';
import { NotesField, TitleField } from './text-fields';
import { useEditorNavigation } from './use-editor-navigation';
import { ScreenFrame } from '../layout/screen-frame';
import { PhotosField } from '../photos/photos-field';
import { PlaceField } from '../places/place-field';
import { AppText } from '../ui/app-text';
import { RowGroup } from '../ui/row-group';

export function EditorForm({ session }: DraftFieldProps): ReactNode {
	const { lifecycle } = usePlatform();
	const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
	const [saveError, setSaveError] = useState<unknown>(null);
	useEditorNavigation(session);
	useEffect(() => lifecycle.subscribe(() => void session.flush()), [lifecycle, session]);

	function saveDraft(): void {
		session.save().catch((error) => {
			setSaveError(error);
			scrollViewRef.current?.scrollTo({ y: 0 });
		});
	}

	return (
		<ScreenFrame header={<EditorHeader session={session} onSave={saveDraft} />}>
			<KeyboardAwareScrollView
				ref={scrollViewRef}
				bottomOffset={48}
				keyboardShouldPersistTaps="handled"
			>
				<View className="gap-3 px-4 pt-2 pb-8">
					<AppText variant="title" role="heading">
						{session.store.getState().draft.isNewEvent ? 'New memory' : 'Edit memory'}
					</AppText>
					<SaveErrorNotice session={session} saveError={saveError} />
					<TitleField session={session} hasSaveFailed={saveError !== null} />
					<PhotosField session={session} />
					<RowGroup>
						<DateField session={session} />
						<PlaceField session={session} />
						<GroupField session={session} />
						<TagsField session={session} />
						<PeopleField session={session} />
						<ReminderField session={session} />
					</RowGroup>
					<NotesField session={session} />
					<DisplayOptions session={session} />
				</View>
			</KeyboardAwareScrollView>
		</ScreenFrame>
	);
}
