import type { ReactNode } from 'react';

import type { EventDetail } from '@/domain/event';

export function PlaceSection(_props: { readonly event: EventDetail }): ReactNode {
	return null;
}
