import type { ReactNode } from 'react';

export function PlacePanel(): ReactNode {
	return null;
}
