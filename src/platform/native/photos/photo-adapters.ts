import type { PhotoPlatform } from '@/platform/photo-platform';

export function createPhotoAdapters(): PhotoPlatform {
	return {};
}
