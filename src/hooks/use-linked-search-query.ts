import { useLocalSearchParams } from 'expo-router';

export function useLinkedSearchQuery(): string {
	return useLocalSearchParams<{ q?: string }>().q ?? '';
}
