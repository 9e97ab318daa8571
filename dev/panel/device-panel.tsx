import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { JournalSession } from '@/services/journal-session';

import { ClockPanel } from './clock-panel';
import { JournalPanel } from './journal-panel';
import { panelVisibilityStore, setPanelOpen } from './panel-visibility';
import { BackupPanel } from '../backup/backup-panel';
import { ContactPanel } from '../contacts/contact-panel';
import { LauncherPanel } from '../launcher/launcher-panel';
import { LockPanel } from '../lock/lock-panel';
import { PhotoPanel } from '../photos/photo-panel';
import { PlacePanel } from '../places/place-panel';
import { ReminderPanel } from '../reminders/reminder-panel';
import { WatchPanel } from '../watch/watch-panel';

/** Controls the simulated phone. It is a separate React root, outside the app's screens. */
export function DevicePanel({ session }: { readonly session: JournalSession }): ReactNode {
	const { isOpen } = useStore(panelVisibilityStore);
	return (
		<>
			<button
				className="panel-toggle"
				aria-expanded={isOpen}
				onClick={() => setPanelOpen(!isOpen)}
			>
				Device panel
			</button>
			{isOpen && (
				<div className="panel-content">
					<JournalPanel session={session} />
					<ClockPanel />
					<PhotoPanel />
					<PlacePanel />
					<ContactPanel />
					<LockPanel />
					<LauncherPanel />
					<ReminderPanel />
					<WatchPanel />
					<BackupPanel session={session} />
				</div>
			)}
		</>
	);
}
