import { useState, type ReactNode } from 'react';

import { isStorageFullError, JournalError } from '@/domain/errors';
import { useBackAction } from '@/hooks/use-back-action';
import { useJournalSession } from '@/providers/journal-provider';

import { FailureScreen } from './failure-screen';
import { RestoreButton } from '../backup/restore-button';
import { RestoreScreen } from '../backup/restore-screen';
import { useRestoreOutcomeToast } from '../backup/use-restore';
import { describeFailure } from '../overlays/use-toasts';

function describeDatabaseError(error: unknown): string {
	if (isStorageFullError(error)) return describeFailure(error);
	switch (error instanceof JournalError && error.code) {
		case 'databaseTooNew':
			return 'It was saved by a newer version of Daymark. Update the app to open it.';
		case 'databaseMissing':
			return 'Your photos are here, but the file with your memories is missing.';
		default:
			return "The file with your memories couldn't be read.";
	}
}

/** The router's stack is not mounted while the journal is closed. */
function StandaloneRestoreScreen({ onBack }: { readonly onBack: () => void }): ReactNode {
	useBackAction(onBack);
	return <RestoreScreen onBack={onBack} />;
}

export function DatabaseErrorScreen({ error }: { readonly error: unknown }): ReactNode {
	const session = useJournalSession();
	const [isRestoreOpen, setIsRestoreOpen] = useState(false);
	useRestoreOutcomeToast();
	if (isRestoreOpen) return <StandaloneRestoreScreen onBack={() => setIsRestoreOpen(false)} />;
	return (
		<FailureScreen
			title="Couldn't open your journal"
			description={`${describeDatabaseError(error)} Nothing has been changed or deleted.`}
			onRetry={() => void session.reopen()}
		>
			<RestoreButton onOpen={() => setIsRestoreOpen(true)} />
		</FailureScreen>
	);
}
