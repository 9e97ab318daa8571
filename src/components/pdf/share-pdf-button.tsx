import type { ReactNode } from 'react';

import type { EventDetail } from '@/domain/event';

export function SharePdfButton(_props: { readonly event: EventDetail }): ReactNode {
	return null;
}
