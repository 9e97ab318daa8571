import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform } from '@/providers/platform-provider';

/** Reads device state that the system settings can change: on mount and on each foregrounding. */
export function useDeviceQuery<Data>(
	name: string,
	loadData: () => Promise<Data>,
): UseQueryResult<Data> {
	const { lifecycle } = usePlatform();
	const query = useQuery({ queryKey: ['device', name], queryFn: () => loadData(), staleTime: 0 });
	const { refetch } = query;
	useEffect(
		() =>
			lifecycle.subscribe((state) => {
				if (state === 'active') void refetch();
			}),
		[lifecycle, refetch],
	);
	return query;
}
