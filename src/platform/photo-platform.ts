import type { ImageResizer } from './image-resizer';
import type { PhotoPicker } from './photo-picker';

export interface PhotoPlatform {
	readonly photoPicker: PhotoPicker;
	readonly imageResizer: ImageResizer;
}
