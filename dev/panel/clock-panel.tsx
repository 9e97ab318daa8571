import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { isSupportedDate } from '@/domain/calendar-month';
import { convertWallClockToInstant } from '@/domain/time-zone';
import { getCurrentDateTime } from '@/services/current-time';

import { PanelSection, PanelSelect } from './panel-controls';
import { browserClock, clockStore, setDeviceClock, skipTime } from '../browser/browser-clock';

const SKIP_DURATIONS_MS = { '1 minute': 60_000, '1 hour': 3_600_000, '1 day': 86_400_000 };

export function ClockPanel(): ReactNode {
	useStore(clockStore);
	const [typedValue, setTypedValue] = useState<string | null>(null);
	const timeZone = browserClock.getTimeZone();

	function applyDateTime(value: string): void {
		setTypedValue(value);
		if (value.length === 16 && isSupportedDate(value))
			setDeviceClock(convertWallClockToInstant(`${value}:00`, timeZone));
	}

	return (
		<PanelSection title="Clock">
			<label>
				Device date and time
				<input
					type="datetime-local"
					value={typedValue ?? getCurrentDateTime(browserClock).slice(0, 16)}
					onChange={({ target }) => applyDateTime(target.value)}
					onBlur={() => setTypedValue(null)}
				/>
			</label>
			<PanelSelect
				label="Time zone"
				options={[
					...new Set([timeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')]),
				].sort()}
				value={timeZone}
				onChange={(selectedZone) => clockStore.setState({ timeZone: selectedZone })}
			/>
			{Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
				<button key={label} onClick={() => skipTime(durationMs)}>
					Skip {label}
				</button>
			))}
			<button onClick={() => setDeviceClock(Date.now())}>Use real time</button>
		</PanelSection>
	);
}
