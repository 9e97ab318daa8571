import type { PhotoPlatform } from '@/platform/photo-platform';

import { nativeImageResizer } from './native-image-resizer';

export function createPhotoAdapters(): PhotoPlatform {
	return { imageResizer: nativeImageResizer };
}
