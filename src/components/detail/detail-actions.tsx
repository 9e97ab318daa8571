import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventDetail } from '@/domain/event';
import { useJournal } from '@/providers/journal-provider';
import { updateEvent } from '@/services/events/event-service';

import { BackButton } from '../layout/screen-frame';
import { useEventEditorOpener } from '../links/use-event-editor-opener';
import { useToasts } from '../overlays/use-toasts';
import { SharePdfButton } from '../pdf/share-pdf-button';
import { IconButton } from '../ui/icon-button';

interface DetailActionsProps {
	readonly event: EventDetail;
	readonly onDelete: () => void;
}

export function DetailActions({ event, onDelete }: DetailActionsProps): ReactNode {
	const journal = useJournal();
	const openEventEditor = useEventEditorOpener();
	const { reportFailure } = useToasts();

	function toggleStar(): void {
		void reportFailure(
			"Couldn't change the star",
			updateEvent(journal, event.id, { starred: !event.starred }),
		);
	}

	return (
		<View className="flex-1 flex-row justify-between">
			<BackButton />
			<View className="flex-row gap-2">
				<IconButton
					label="Star"
					icon={Star}
					colour={event.starred ? 'star' : 'foreground'}
					isToggledOn={event.starred}
					onPress={toggleStar}
				/>
				<SharePdfButton event={event} />
				<IconButton label="Edit" icon={Pencil} onPress={() => openEventEditor(event.id)} />
				<IconButton label="Delete" icon={Trash} onPress={onDelete} />
			</View>
		</View>
	);
}
