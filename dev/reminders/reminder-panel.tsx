import type { ReactNode } from 'react';

export function ReminderPanel(): ReactNode {
	return null;
}
