import { useState, type ReactNode } from 'react';

import { formatEventCount } from '@/domain/number-format';
import { isLargeExport } from '@/services/pdf/pdf-selection';

import { ExportProgressSheet, type PdfSelection } from './export-progress-sheet';
import { useConfirmation } from '../overlays/confirmation-provider';
import { TextButton } from '../ui/text-button';

interface ExportButtonProps {
	readonly selection: PdfSelection;
	readonly isDisabled: boolean;
}

export function ExportButton({ selection, isDisabled }: ExportButtonProps): ReactNode {
	const requestConfirmation = useConfirmation();
	const [activeSelection, setActiveSelection] = useState<PdfSelection | null>(null);

	async function startExport(): Promise<void> {
		const isConfirmed =
			!isLargeExport(selection.eventCount) ||
			(await requestConfirmation({
				title: `Export ${formatEventCount(selection.eventCount)}?`,
				message:
					'This can take a long time, and the PDF may be too large to send by email. A group or a shorter date range makes a smaller one.',
				confirmLabel: 'Export',
			}));
		if (isConfirmed) setActiveSelection(selection);
	}

	return (
		<>
			<TextButton
				label="Export PDF"
				isDisabled={isDisabled}
				onPress={() => void startExport()}
			/>
			{activeSelection && (
				<ExportProgressSheet
					selection={activeSelection}
					onClose={() => setActiveSelection(null)}
				/>
			)}
		</>
	);
}
