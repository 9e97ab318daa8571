import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDraftSession } from '@/hooks/use-draft-queries';
import type { DraftPresets } from '@/services/drafts/draft-service';

import { EditorForm } from './editor-form';
import { MissingEventScreen } from '../detail/missing-event-screen';

export function EditEventScreen({
	presets = null,
}: {
	readonly presets?: DraftPresets | null;
}): ReactNode {
	const { eventId } = useLocalSearchParams<{ eventId?: string }>();
	const query = useDraftSession(eventId, presets);
	return query.data ? <EditorForm session={query.data} /> : <MissingEventScreen query={query} />;
}

export function NewEventScreen(): ReactNode {
	const { date, groupId } = useLocalSearchParams<{ date?: string; groupId?: string }>();
	return <EditEventScreen presets={{ date, groupId }} />;
}
