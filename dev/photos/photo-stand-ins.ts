import type { PhotoPlatform } from '@/platform/photo-platform';

import { canvasImageResizer } from './canvas-image-resizer';

export const photoStandIns: PhotoPlatform = { imageResizer: canvasImageResizer };
