import {
	keepPreviousData,
	useInfiniteQuery,
	useQuery,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { EventCursor, ResultPage } from '@/domain/pagination';
import { useJournal, type QueryScope } from '@/providers/journal-provider';
import type { JournalHandle } from '@/services/journal';

type JournalQueryKey = readonly [QueryScope, ...unknown[]];

interface JournalQueryOptions {
	/** Shows the previous key's result while the current one loads. */
	readonly shouldKeepPreviousData?: boolean;
}

export interface QueryStatus {
	readonly status: 'pending' | 'error' | 'success';
	readonly refetch: () => unknown;
}

export interface PagedQuery<Item> extends QueryStatus {
	readonly items: readonly Item[];
	readonly hasNextPage: boolean;
	readonly loadNextPage: () => void;
}

export function useJournalQuery<Data>(
	queryKey: JournalQueryKey,
	loadData: (journal: JournalHandle) => Promise<Data>,
	options: JournalQueryOptions = {},
): UseQueryResult<Data> {
	const journal = useJournal();
	return useQuery({
		queryKey,
		queryFn: () => loadData(journal),
		placeholderData: options.shouldKeepPreviousData ? keepPreviousData : undefined,
	});
}

export function usePagedJournalQuery<Item>(
	queryKey: JournalQueryKey,
	loadPage: (
		journal: JournalHandle,
		cursor: EventCursor | null,
	) => Promise<ResultPage<Item, EventCursor>>,
	options: JournalQueryOptions = {},
): PagedQuery<Item> {
	const journal = useJournal();
	const { data, status, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam }) => loadPage(journal, pageParam),
		initialPageParam: null as EventCursor | null,
		getNextPageParam: (page) => page.nextCursor,
		placeholderData: options.shouldKeepPreviousData ? keepPreviousData : undefined,
	});
	const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
	return {
		items,
		status,
		refetch,
		hasNextPage,
		loadNextPage() {
			if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
		},
	};
}
