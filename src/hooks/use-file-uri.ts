import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePlatform } from '@/providers/platform-provider';

export function useFileUri(path: string): UseQueryResult<string> {
	const { fileStore } = usePlatform();
	return useQuery({ queryKey: ['fileUri', path], queryFn: () => fileStore.resolveUri(path) });
}
