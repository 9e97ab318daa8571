import { useRoute } from 'expo-router';

/** Reads the route's first `q`. `useLocalSearchParams` would decode it again, turning `%41` into `A`. */
export function useLinkedSearchQuery(): string {
	const params: { readonly q?: string | string[] } | undefined = useRoute().params;
	return [params?.q].flat()[0] ?? '';
}
