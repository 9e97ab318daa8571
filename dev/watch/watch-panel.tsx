import './watch-panel.css';

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { createDateFormatter } from '@/domain/date-format';
import { calculateDayCounter } from '@/domain/day-counter';
import { getCurrentDate } from '@/services/current-time';

import { listWatchSections } from './watch-sections';
import { updateWatchState, WATCH_CONNECTION_STATES, watchStore } from './watch-stand-ins';
import { browserClock, clockStore } from '../browser/browser-clock';
import { getBrowserRegionalPreferences } from '../browser/browser-regional-preferences';
import { PanelSection, PanelSelect } from '../panel/panel-controls';

/** Draws the watch app from the received payload and the clock, without access to the journal. */
export function WatchPanel(): ReactNode {
	useStore(clockStore);
	const { connectionState, receivedJson } = useStore(watchStore);
	const today = getCurrentDate(browserClock);
	const formatDate = createDateFormatter(getBrowserRegionalPreferences());
	const formatDayCount = (occurredAt: string): string =>
		calculateDayCounter({ occurredAt, hasYearlyReminder: false }, today).text;
	const sections = receivedJson ? listWatchSections(receivedJson, today) : [];

	return (
		<PanelSection title="Watch">
			<div className="watch-screen" role="region" aria-label="Watch screen" tabIndex={0}>
				{sections.length === 0 && <p>Upcoming and starred memories appear here.</p>}
				{sections.map(({ heading, rows }) => (
					<div key={heading}>
						<h3>{heading}</h3>
						<ul aria-label={heading}>
							{rows.map(({ title, date }, rowIndex) => (
								<li key={rowIndex}>
									<strong>{title}</strong> <span>{formatDayCount(date)}</span>{' '}
									<time>{formatDate(date, 'mediumDate')}</time>
								</li>
							))}
						</ul>
					</div>
				))}
			</div>
			<PanelSelect
				label="Watch connection"
				options={WATCH_CONNECTION_STATES}
				value={connectionState}
				onChange={(option) => updateWatchState({ connectionState: option })}
			/>
		</PanelSection>
	);
}
