import { onTestFinished } from 'vitest';

import { createEventValues, type EventReminder, type EventValues } from '@/domain/event';
import type { ResultPage } from '@/domain/pagination';
import {
	EMPTY_PHOTO_METADATA,
	getPhotoPath,
	getThumbnailPath,
	type EventPhoto,
} from '@/domain/photo';
import { getCurrentDateTime } from '@/services/current-time';
import { saveEvent } from '@/services/events/event-service';
import type { JournalHandle } from '@/services/journal';
import { openJournal } from '@/services/journal-startup';

import { createNodePlatform, type NodePlatform } from '../node/node-platform';

export interface TestJournal extends JournalHandle {
	readonly platform: NodePlatform;
}

/** The directory is deleted when the current test finishes. */
export function createTestPlatform(): NodePlatform {
	const platform = createNodePlatform();
	onTestFinished(platform.deleteRootDirectory);
	return platform;
}

/** Opens a journal on a real SQLite file. Passing a closed journal's `platform` simulates a restart. */
export async function openTestJournal(platform = createTestPlatform()): Promise<TestJournal> {
	const journal = await openJournal(platform);
	onTestFinished(journal.close);
	return { ...journal, platform };
}

/** Returns the id of the new event. */
export async function addTestEvent(
	journal: JournalHandle,
	values: Partial<EventValues> = {},
): Promise<string> {
	const eventId = journal.platform.generateUuid();
	const defaults = createEventValues(getCurrentDateTime(journal.platform.clock));
	await saveEvent(journal, eventId, { ...defaults, title: 'Test event', ...values });
	return eventId;
}

/** Writes a photo file and a thumbnail with unique bytes that are not a decodable image. */
export async function writeTestPhoto(
	{ platform }: JournalHandle,
	fields: Partial<EventPhoto> = {},
): Promise<EventPhoto> {
	const id = platform.generateUuid();
	const localUri = getPhotoPath(id);
	for (const path of [localUri, getThumbnailPath(localUri)]) {
		await platform.fileStore.writeFile(path, new TextEncoder().encode(path));
	}
	return { ...EMPTY_PHOTO_METADATA, id, localUri, width: 4, height: 3, ...fields };
}

export function createTestReminder(fields: Partial<EventReminder> = {}): EventReminder {
	return {
		id: crypto.randomUUID(),
		kind: 'yearly',
		offsetDays: 0,
		timeOfDay: '09:00',
		enabled: true,
		isAwaitingPermission: false,
		...fields,
	};
}

export async function collectPages<Item, Cursor>(
	loadPage: (cursor: Cursor | null) => Promise<ResultPage<Item, Cursor>>,
): Promise<Item[]> {
	const items: Item[] = [];
	let cursor: Cursor | null = null;
	do {
		const page: ResultPage<Item, Cursor> = await loadPage(cursor);
		items.push(...page.items);
		cursor = page.nextCursor;
	} while (cursor !== null);
	return items;
}
