import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useStore } from 'zustand';

import {
	BIOMETRIC_MODES,
	lockDeviceStore,
	SCREEN_LOCK_MODES,
	SECRET_STORE_MODES,
} from './lock-device-store';
import { lockRequestStore, lockStandIns } from './lock-stand-ins';
import { skipTime } from '../browser/browser-clock';
import { browserLifecycle } from '../browser/browser-lifecycle';
import { PanelSection, PanelSelect } from '../panel/panel-controls';

function backgroundApp(durationMs: number): void {
	flushSync(() => browserLifecycle.setState('background'));
	skipTime(durationMs);
	browserLifecycle.setState('active');
}

function rebootPhone(): void {
	lockDeviceStore.setState(({ bootTimeMs }) => ({
		bootTimeMs: bootTimeMs + lockStandIns.getUptimeMs(),
	}));
	location.assign('/');
}

export function LockPanel(): ReactNode {
	const device = useStore(lockDeviceStore);
	const { isPreviewHidden, promptCount } = useStore(lockRequestStore);
	const isActive =
		useSyncExternalStore(browserLifecycle.subscribe, browserLifecycle.getState) === 'active';
	const [backgroundSeconds, setBackgroundSeconds] = useState('120');

	return (
		<PanelSection title="Lock">
			<label>
				Seconds in background
				<input
					type="number"
					min={0}
					value={backgroundSeconds}
					onChange={({ target }) => setBackgroundSeconds(target.value)}
				/>
			</label>
			<button onClick={() => backgroundApp(Math.max(0, Number(backgroundSeconds)) * 1000)}>
				Background the app
			</button>
			<button onClick={() => browserLifecycle.setState(isActive ? 'inactive' : 'active')}>
				{isActive ? 'Open app switcher' : 'Close app switcher'}
			</button>
			<button onClick={rebootPhone}>Reboot the phone</button>
			<PanelSelect
				label="Biometrics"
				options={BIOMETRIC_MODES}
				value={device.biometrics}
				onChange={(biometrics) => {
					lockDeviceStore.setState({ biometrics });
					// On a phone, this change means a visit to the system settings.
					backgroundApp(0);
				}}
			/>
			<PanelSelect
				label="Screen lock"
				options={SCREEN_LOCK_MODES}
				value={device.screenLock}
				onChange={(screenLock) => lockDeviceStore.setState({ screenLock })}
			/>
			<PanelSelect
				label="Secret store"
				options={SECRET_STORE_MODES}
				value={device.secretStore}
				onChange={(secretStore) => lockDeviceStore.setState({ secretStore })}
			/>
			<p>App switcher preview: {isPreviewHidden ? 'hidden' : 'visible'}</p>
			<p>System prompts since launch: {promptCount}</p>
		</PanelSection>
	);
}
