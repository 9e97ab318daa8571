import type { PhotoPlatform } from '@/platform/photo-platform';

import { nativeImageResizer } from './native-image-resizer';
import { createNativePhotoPicker } from './native-photo-picker';

export function createPhotoAdapters(): PhotoPlatform {
	return { photoPicker: createNativePhotoPicker(), imageResizer: nativeImageResizer };
}
