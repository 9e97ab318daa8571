import type { PlacePlatform } from '@/platform/place-platform';

export function createPlaceAdapters(): PlacePlatform {
	return {};
}
