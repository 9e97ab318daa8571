import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import type { DraftFieldProps } from '@/hooks/use-draft-value';
import { usePalette } from '@/providers/theme-provider';

import { navigateBack } from '../layout/navigation-actions';
import { AppText } from '../ui/app-text';

/** Save inverts the header's colours, because the accent can equal the header's fill. */
export function EditorHeader({
	session,
	onSave,
}: DraftFieldProps & { readonly onSave: () => void }): ReactNode {
	const { header, headerForeground } = usePalette();
	const isSaving = useStore(session.store, ({ status }) => status === 'saving');
	return (
		<>
			<Pressable
				role="button"
				onPress={navigateBack}
				className="mr-auto min-h-11 justify-center pr-4 active:opacity-60"
			>
				<AppText style={{ color: headerForeground }}>Cancel</AppText>
			</Pressable>
			<Pressable
				role="button"
				aria-label="Save"
				aria-busy={isSaving}
				onPress={onSave}
				className="min-h-11 justify-center rounded-full px-6 active:opacity-80"
				style={{ backgroundColor: headerForeground }}
			>
				<AppText variant="label" style={{ color: header }}>
					{isSaving ? 'Saving…' : 'Save'}
				</AppText>
			</Pressable>
		</>
	);
}
