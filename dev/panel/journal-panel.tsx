import { useState, type ReactNode } from 'react';

import { formatInteger } from '@/domain/number-format';
import type { JournalHandle } from '@/services/journal';
import type { JournalSession } from '@/services/journal-session';
import { openJournal } from '@/services/journal-startup';

import { PanelSection } from './panel-controls';
import { browserPlatform } from '../browser/browser-platform';
import { generateJournal } from '../sample-data/journal-generator';
import { writeLandscapePhotos } from '../sample-data/landscape-photos';
import { createSampleJournal } from '../sample-data/sample-journal';

type PopulateJournal = (journal: JournalHandle, photoUris: readonly string[]) => Promise<void>;

async function deleteAppData(): Promise<void> {
	await browserPlatform.fileStore.deleteDirectory('');
	await browserPlatform.sqlDriver.deleteDatabase();
}

async function replaceAppData(populateJournal: PopulateJournal): Promise<void> {
	await deleteAppData();
	await browserPlatform.notificationScheduler.requestPermission();
	const journal = await openJournal(browserPlatform);
	await populateJournal(journal, await writeLandscapePhotos(browserPlatform)).finally(
		journal.close,
	);
}

export function JournalPanel({ session }: { readonly session: JournalSession }): ReactNode {
	const [status, setStatus] = useState<
		'Each button replaces the whole journal.' | 'Working…' | 'Finished.'
	>('Each button replaces the whole journal.');
	const [seed, setSeed] = useState(1);

	function renderButton(label: string, operation: () => Promise<void>): ReactNode {
		async function runOperation(): Promise<void> {
			setStatus('Working…');
			await session.reopen(operation);
			setStatus('Finished.');
		}
		return (
			<button
				key={label}
				disabled={status === 'Working…'}
				onClick={() => void runOperation()}
			>
				{label}
			</button>
		);
	}

	return (
		<PanelSection title="Journal">
			{renderButton('Load sample journal', () => replaceAppData(createSampleJournal))}
			{renderButton('Reset', deleteAppData)}
			{[5000, 50_000].map((eventCount) =>
				renderButton(`Load ${formatInteger(eventCount)} events`, () =>
					replaceAppData((journal, sharedPhotoUris) =>
						generateJournal(journal, { eventCount, seed, sharedPhotoUris }),
					),
				),
			)}
			<label>
				Seed
				<input
					type="number"
					value={seed}
					onChange={({ target }) => setSeed(Number(target.value))}
				/>
			</label>
			<p>{status}</p>
		</PanelSection>
	);
}
