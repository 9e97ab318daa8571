import type { PlacePlatform } from '@/platform/place-platform';

export const placeStandIns: PlacePlatform = {};
