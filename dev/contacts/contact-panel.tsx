import type { ReactNode } from 'react';

export function ContactPanel(): ReactNode {
	return null;
}
