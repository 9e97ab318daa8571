import type { ReactNode } from 'react';

export function LockPanel(): ReactNode {
	return null;
}
