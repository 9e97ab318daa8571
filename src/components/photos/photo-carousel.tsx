import type { ReactNode } from 'react';

import type { EventPhoto } from '@/domain/photo';

export function PhotoCarousel(_props: {
	readonly photos: readonly EventPhoto[];
	readonly photoIndex: number;
	readonly onChangePhotoIndex: (photoIndex: number) => void;
}): ReactNode {
	return null;
}
