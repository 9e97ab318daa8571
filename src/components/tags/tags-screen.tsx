import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatEventCount } from '@/domain/number-format';
import type { TagUsage } from '@/domain/tag';
import { useTagUsage } from '@/hooks/use-tag-queries';

import { TagEditorForm } from './tag-editor-form';
import { TitledScreen } from '../layout/screen-frame';
import { ScreenList } from '../layout/screen-list';
import { ModalSheet } from '../overlays/modal-sheet';
import { PressableRow } from '../ui/list-row';
import { QueryBoundary, StatusMessage } from '../ui/status-message';

export function TagsScreen(): ReactNode {
	const query = useTagUsage();
	const [editor, setEditor] = useState<{ tag: TagUsage; hasTypedText?: boolean } | null>(null);
	const closeEditor = (): void => setEditor(null);
	return (
		<TitledScreen title="Manage tags">
			<ScreenList
				data={query.data}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => (
					<View className="mb-2 rounded-2xl bg-surface px-4 shadow-surface">
						<PressableRow
							icon={Tag}
							label={item.name}
							description={formatEventCount(item.eventCount)}
							onPress={() => setEditor({ tag: item })}
						/>
					</View>
				)}
				ListEmptyComponent={
					<QueryBoundary query={query}>
						<StatusMessage
							icon={Tag}
							title="No tags yet"
							description="Add tags while you write a memory, and they appear here."
						/>
					</QueryBoundary>
				}
			/>
			{editor && (
				<ModalSheet
					isDismissible={!editor.hasTypedText}
					title="Edit tag"
					closeLabel="Cancel"
					onClose={closeEditor}
				>
					<TagEditorForm
						tag={editor.tag}
						onEditName={() => setEditor({ ...editor, hasTypedText: true })}
						onClose={closeEditor}
					/>
				</ModalSheet>
			)}
		</TitledScreen>
	);
}
