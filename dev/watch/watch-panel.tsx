import type { ReactNode } from 'react';

export function WatchPanel(): ReactNode {
	return null;
}
