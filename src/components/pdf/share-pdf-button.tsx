import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import type { EventDetail } from '@/domain/event';

import { ExportProgressSheet } from './export-progress-sheet';
import { IconButton } from '../ui/icon-button';

export function SharePdfButton({ event }: { readonly event: EventDetail }): ReactNode {
	const [isExporting, setIsExporting] = useState(false);
	return (
		<>
			<IconButton label="Share as PDF" icon={Share} onPress={() => setIsExporting(true)} />
			{isExporting && (
				<ExportProgressSheet
					selection={{
						title: event.title,
						eventCount: 1,
						listEventIds: async () => [event.id],
					}}
					onClose={() => setIsExporting(false)}
				/>
			)}
		</>
	);
}
