import type { ImageResizer } from './image-resizer';

export interface PhotoPlatform {
	readonly imageResizer: ImageResizer;
}
