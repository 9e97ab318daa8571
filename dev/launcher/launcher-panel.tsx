import type { ReactNode } from 'react';

export function LauncherPanel(): ReactNode {
	return null;
}
