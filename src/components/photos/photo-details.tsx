import type { ReactNode } from 'react';

import type { EventPhoto } from '@/domain/photo';

export function PhotoDetails(_props: { readonly photo: EventPhoto }): ReactNode {
	return null;
}
