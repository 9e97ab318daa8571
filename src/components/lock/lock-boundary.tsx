import type { PropsWithChildren, ReactNode } from 'react';

export function LockBoundary({ children }: PropsWithChildren): ReactNode {
	return children;
}
