import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { JournalChange } from '@/domain/journal-change';
import type { JournalHandle } from '@/services/journal';
import type { JournalSession, JournalSessionState } from '@/services/journal-session';

import { useRequiredContext } from './use-required-context';

/** The first element of a query key. It selects the changes that invalidate the query. */
export type QueryScope = 'content' | 'drafts' | 'settings';

const INVALIDATED_SCOPES: Record<JournalChange['type'], readonly QueryScope[]> = {
	events: ['content', 'drafts'],
	groups: ['content'],
	tags: ['content'],
	reminders: ['content'],
	drafts: ['drafts'],
	settings: ['settings'],
	privacy: [],
};

export const JournalSessionContext = createContext<JournalSession | null>(null);
const JournalContext = createContext<JournalHandle | null>(null);

export function useJournalSession(): JournalSession {
	return useRequiredContext(JournalSessionContext, 'JournalSessionContext');
}

export function useJournalSessionState(): JournalSessionState {
	return useStore(useJournalSession().store);
}

export function useJournal(): JournalHandle {
	return useRequiredContext(JournalContext, 'JournalContext');
}

function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			queries: { networkMode: 'always', retry: false, staleTime: Infinity },
			mutations: { networkMode: 'always' },
		},
	});
}

/** Provides the open journal, if any, and a query cache that lives as long as it does. */
export function OpenJournalProvider({
	journal,
	children,
}: PropsWithChildren<{ readonly journal: JournalHandle | null }>): ReactNode {
	const { queryClient, changes } = useMemo(
		() => ({ queryClient: createQueryClient(), changes: journal?.changes }),
		[journal],
	);

	useEffect(
		() =>
			changes?.subscribe((change) => {
				for (const scope of INVALIDATED_SCOPES[change.type]) {
					// Removing unobserved results keeps a screen from opening on outdated data.
					queryClient.removeQueries({
						queryKey: [scope],
						predicate: (query) => query.getObserversCount() === 0,
					});
					// Invalidation alone does not restart a first fetch, which may predate the change.
					void queryClient
						.cancelQueries({ queryKey: [scope] })
						.then(() => queryClient.invalidateQueries({ queryKey: [scope] }));
				}
			}),
		[changes, queryClient],
	);

	return (
		<JournalContext value={journal}>
			<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
		</JournalContext>
	);
}
