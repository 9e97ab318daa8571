import type { ReactNode } from 'react';

export function NavigationIntentHandler(): ReactNode {
	return null;
}
