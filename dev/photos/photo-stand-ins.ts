import type { PhotoPlatform } from '@/platform/photo-platform';

import { canvasImageResizer } from './canvas-image-resizer';
import { fileInputPicker } from './file-input-picker';

export const photoStandIns: PhotoPlatform = {
	photoPicker: fileInputPicker,
	imageResizer: canvasImageResizer,
};
