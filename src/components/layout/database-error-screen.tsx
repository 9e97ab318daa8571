import type { ReactNode } from 'react';

import { isStorageFullError, JournalError } from '@/domain/errors';
import { useJournalSession } from '@/providers/journal-provider';

import { FailureScreen } from './failure-screen';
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

export function DatabaseErrorScreen({ error }: { readonly error: unknown }): ReactNode {
	const session = useJournalSession();
	return (
		<FailureScreen
			title="Couldn't open your journal"
			description={`${describeDatabaseError(error)} Nothing has been changed or deleted.`}
			onRetry={() => void session.reopen()}
		/>
	);
}
