import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LaunchRequest } from '@/domain/navigation-intent';

import { launcherStore, simulateLaunch } from './launcher-stand-ins';
import { SystemSearchPanel } from './system-search-panel';
import { PanelSection, PanelSelect } from '../panel/panel-controls';

const START_TYPES = ['warm', 'cold'] as const;

export function LauncherPanel(): ReactNode {
	const { quickActions } = useStore(launcherStore);
	const [startType, setStartType] = useState<(typeof START_TYPES)[number]>('warm');
	const [url, setUrl] = useState('daymark://new');

	function launchApp(source: LaunchRequest['source'], value: string): void {
		simulateLaunch({ source, value }, startType === 'cold');
	}

	return (
		<>
			<PanelSection title="Links">
				<PanelSelect
					label="App start"
					options={START_TYPES}
					value={startType}
					onChange={setStartType}
				/>
				<label>
					Link URL
					<input value={url} onChange={({ target }) => setUrl(target.value)} />
				</label>
				<button onClick={() => launchApp('link', url)}>Open link</button>
				<p>App start also applies to quick actions and system search.</p>
			</PanelSection>
			<PanelSection title="Quick actions">
				{quickActions.map(({ id, title, icon }) => (
					<button key={id} onClick={() => launchApp('quickAction', id)}>
						{icon === 'event' ? 'Shortcut' : 'Quick action'}: {title}
					</button>
				))}
			</PanelSection>
			<SystemSearchPanel onOpenResult={(eventId) => launchApp('searchResult', eventId)} />
		</>
	);
}
