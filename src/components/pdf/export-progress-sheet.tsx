import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { isStorageFullError } from '@/domain/errors';
import { formatCount, formatInteger } from '@/domain/number-format';
import { useJournal } from '@/providers/journal-provider';
import { useLockSession } from '@/providers/lock-provider';
import { usePlatform } from '@/providers/platform-provider';
import { PdfError, type PdfErrorCode } from '@/services/pdf/pdf-error';
import { exportPdf } from '@/services/pdf/pdf-export';
import { waitUntilJournalVisible } from '@/services/pdf/share-gate';

import { ModalSheet } from '../overlays/modal-sheet';
import { describeFailure, useToasts } from '../overlays/use-toasts';
import { AppText } from '../ui/app-text';
import { ProgressBar } from '../ui/progress-bar';
import { LoadingIndicator } from '../ui/status-message';

export interface PdfSelection {
	readonly title: string;
	readonly eventCount: number;
	readonly listEventIds: () => Promise<readonly string[]>;
}

interface ExportProgressSheetProps {
	readonly selection: PdfSelection;
	/** Must unmount the sheet. */
	readonly onClose: () => void;
}

const DESCRIPTIONS_BY_CODE: Partial<Record<PdfErrorCode, string>> = {
	selectionEmpty: 'There are no memories to export.',
	renderFailed: "Your phone couldn't prepare the pages. Please try again.",
	renderTimedOut: 'Preparing the pages took too long. Please try again.',
	shareFailed: "Your phone couldn't open its sharing options. Please try again.",
};

function describeExportFailure(error: unknown): string {
	const isPdfFailure = error instanceof PdfError && !isStorageFullError(error);
	return (isPdfFailure && DESCRIPTIONS_BY_CODE[error.code]) || describeFailure(error);
}

/** Exports `selection` while it is mounted. Unmounting cancels the export. */
export function ExportProgressSheet({ selection, onClose }: ExportProgressSheetProps): ReactNode {
	const journal = useJournal();
	const platform = usePlatform();
	const { showToast } = useToasts();
	const lock = useLockSession();
	const [completedCount, setCompletedCount] = useState(0);
	const totalCount = selection.eventCount;

	const runExport = useEffectEvent(async (signal: AbortSignal) => {
		try {
			const { unreadablePhotoCount } = await exportPdf(journal, platform, {
				title: selection.title,
				eventIds: await selection.listEventIds(),
				signal,
				onProgress: setCompletedCount,
				waitUntilShareable: () => waitUntilJournalVisible(lock),
			});
			if (unreadablePhotoCount > 0) {
				showToast({
					message: 'The PDF is incomplete',
					description: `${formatCount(unreadablePhotoCount, 'photo')} couldn't be read.`,
				});
			}
		} catch (error) {
			if (signal.aborted) return;
			showToast({
				message: "Couldn't export the PDF",
				description: describeExportFailure(error),
			});
		}
		if (!signal.aborted) onClose();
	});

	useEffect(() => {
		const controller = new AbortController();
		void runExport(controller.signal);
		return () => controller.abort();
	}, []);

	return (
		<ModalSheet
			title="Creating PDF"
			closeLabel="Cancel"
			isDismissible={false}
			onClose={onClose}
		>
			{totalCount === 1 ? (
				<LoadingIndicator />
			) : (
				<>
					<ProgressBar
						label={`Memory ${formatInteger(completedCount + 1)} of ${formatInteger(totalCount)}`}
						completedCount={completedCount}
						totalCount={totalCount}
					/>
					<AppText variant="secondary">Keep Daymark open until the PDF is ready.</AppText>
				</>
			)}
		</ModalSheet>
	);
}
