import { useIsFocused } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStoredDrafts } from '@/hooks/use-draft-queries';
import { useJournal } from '@/providers/journal-provider';
import { createDraftSession } from '@/services/drafts/draft-session';

import { useDraftDiscard } from '../editor/use-draft-discard';
import { openEventEditor } from '../layout/navigation-actions';
import { NoticeBanner } from '../ui/notice-banner';

function StoredDraftBanners(): ReactNode {
	const journal = useJournal();
	const confirmAndDiscard = useDraftDiscard();
	return useStoredDrafts().data?.map((draft) => (
		<View key={draft.eventId} className="mb-3">
			<NoticeBanner
				icon={PencilLine}
				message={`Draft: ${draft.values.title.trim() || 'Untitled'}`}
				maxLineCount={2}
				action={{ label: 'Continue', onPress: () => openEventEditor(draft.eventId) }}
				dismissAction={{
					label: 'Discard draft',
					onPress: () => void confirmAndDiscard(createDraftSession(journal, draft)),
				}}
			/>
		</View>
	));
}

/** Unmounted behind an editor, where each keystroke would reload the list of drafts. */
export function DraftOffers(): ReactNode {
	return useIsFocused() && <StoredDraftBanners />;
}
