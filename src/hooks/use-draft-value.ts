import { useStore } from 'zustand';

import type { EventValues } from '@/domain/event';
import type { DraftSession } from '@/services/drafts/draft-session';

export interface DraftFieldProps {
	readonly session: DraftSession;
}

/** Subscribes to one value of the draft, so that typing renders only that field. */
export function useDraftValue<Key extends keyof EventValues>(
	session: DraftSession,
	key: Key,
): [EventValues[Key], (value: EventValues[Key]) => void] {
	return [
		useStore(session.store, ({ draft }) => draft.values[key]),
		(value) => session.dispatch({ type: 'updateValues', values: { [key]: value } }),
	];
}
