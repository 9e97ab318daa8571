import type { PhotoPlatform } from '@/platform/photo-platform';

export const photoStandIns: PhotoPlatform = {};
