import { cpSync, readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { SCHEMA_VERSION } from '@/db/migration-runner';
import { createDirectoryObjectStorage } from '@dev/backup/directory-object-storage';
import { createTestInstallation, readJournalContent } from '@dev/backup/test-installation';
import {
	addTestEvent,
	createTestPlatform,
	openTestJournal,
	writeTestPhoto,
} from '@dev/testing/test-journal';

import { listDrafts } from '../drafts/draft-service';
import { findEvent } from '../events/event-detail-query';
import { listTimelinePage } from '../events/timeline-service';

const fixtureNames = readdirSync('fixtures').filter((name) => name.startsWith('version-'));

it('has a fixture for the current schema version', () => {
	expect(fixtureNames).toContain(`version-${SCHEMA_VERSION}`);
});

describe.each(fixtureNames)('%s', (fixtureName) => {
	function openFixtureJournal() {
		const platform = createTestPlatform();
		cpSync(`fixtures/${fixtureName}/device`, platform.rootDirectory, { recursive: true });
		return openTestJournal(platform);
	}

	it('opens, reads and extends the database', async () => {
		const journal = await openFixtureJournal();
		await addTestEvent(journal, {
			tagNames: ['added'],
			photos: [await writeTestPhoto(journal)],
		});
		const { items } = await listTimelinePage(journal, { type: 'all' }, null);
		expect(items).toHaveLength(10);
		const { id } = items.find(({ title }) => title === 'Bilbao by the river');
		expect(await findEvent(journal, id)).toMatchObject({
			occurredAt: '2024-06-02T10:14:05',
			placeName: 'Bilbao',
			photos: [{ takenAtOffsetMinutes: 120 }, { takenAtOffsetMinutes: 120 }],
			reminders: [{ kind: 'yearly', offsetDays: 1, timeOfDay: '09:00' }],
		});
		expect(await listDrafts(journal)).toMatchObject([{ values: { title: 'Unsaved picnic' } }]);
	});

	it('restores the backup to the content of the database', async () => {
		const installation = await createTestInstallation(
			createDirectoryObjectStorage(`fixtures/${fixtureName}/backup`),
		);
		await installation.restoreNewestBackup();
		expect(await readJournalContent(installation.journal)).toEqual({
			...(await readJournalContent(await openFixtureJournal())),
			drafts: [],
		});
	});
});
