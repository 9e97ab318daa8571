import {
	keepPreviousData,
	useInfiniteQuery,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { EventCursor, ResultPage } from '@/domain/pagination';
import { useJournal, type QueryScope } from '@/providers/journal-provider';
import type { JournalHandle } from '@/services/journal';

type JournalQueryKey = readonly [QueryScope, ...unknown[]];

interface JournalQueryOptions {
	/** Shows the previous key's result while the current one loads. */
	readonly shouldKeepPreviousData?: boolean;
	/** By default, a covered screen reloads when it is focused again, so that it cannot slow a save. */
	readonly shouldReloadWhileCovered?: boolean;
}

interface CommonOptions {
	readonly enabled: () => boolean;
	readonly placeholderData: typeof keepPreviousData | undefined;
}

/** Reads the focus without subscribing to it, so that covering a screen does not render it. */
function useCommonOptions(options: JournalQueryOptions): CommonOptions {
	const navigation = useNavigation();
	const queryClient = useQueryClient();
	useEffect(
		() =>
			navigation.addListener('focus', () => {
				void queryClient.refetchQueries(
					{
						type: 'active',
						predicate: ({ state }) => state.isInvalidated || state.status === 'pending',
					},
					{ cancelRefetch: false },
				);
			}),
		[navigation, queryClient],
	);
	return {
		enabled: () => options.shouldReloadWhileCovered || navigation.isFocused(),
		placeholderData: options.shouldKeepPreviousData ? keepPreviousData : undefined,
	};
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
		...useCommonOptions(options),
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
		...useCommonOptions(options),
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
