import { createRoot } from 'react-dom/client';

import type { JournalSession } from '@/services/journal-session';

import { DevicePanel } from './device-panel';

export function mountDevicePanel(session: JournalSession): void {
	const container = document.createElement('aside');
	container.id = 'device-panel';
	document.body.append(container);
	createRoot(container).render(<DevicePanel session={session} />);
}
