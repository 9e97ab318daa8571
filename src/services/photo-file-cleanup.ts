import { sql } from 'drizzle-orm';

import { drafts, photos } from '@/db/schema';
import { getThumbnailPath, PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/photo';

import type { JournalHandle } from './journal';

function filterUnreferencedUris(
	journal: JournalHandle,
	localUris: readonly string[],
): Promise<string[]> {
	return journal.database.runQuery(async (executor) => {
		const rows = await executor.values<[string]>(sql`
			select value from json_each(${JSON.stringify(localUris)})
			where not exists (select 1 from ${photos} where ${photos.localUri} = value)`);
		const draftRows = await executor.select().from(drafts);
		const draftUris = new Set(
			draftRows.flatMap(({ content }) =>
				content.values.photos.map(({ localUri }) => localUri),
			),
		);
		return rows.map(([localUri]) => localUri).filter((localUri) => !draftUris.has(localUri));
	});
}

/**
 * Deletes the photo and the thumbnail of each of `localUris` that no row and no draft references.
 * Never rejects: the next sweep removes a file that could not be deleted.
 */
export async function deleteUnreferencedPhotoFiles(
	journal: JournalHandle,
	localUris: readonly string[],
): Promise<void> {
	if (localUris.length === 0) return;
	const { fileStore, reportError } = journal.platform;
	try {
		for (const localUri of await filterUnreferencedUris(journal, localUris)) {
			await fileStore.deleteFile(getThumbnailPath(localUri));
			await fileStore.deleteFile(localUri);
		}
	} catch (error) {
		reportError(error);
	}
}

async function isPhotoTableIntact(journal: JournalHandle): Promise<boolean> {
	const rows = await journal.database.runQuery((executor) =>
		executor.values(sql`pragma integrity_check(photos)`),
	);
	return rows[0]?.[0] === 'ok';
}

/**
 * Deletes the files that an interrupted import or save left behind. Must start before any editor
 * opens, because an import writes its file before the draft references it.
 */
export async function sweepPhotoFiles(journal: JournalHandle): Promise<void> {
	const listings = await Promise.all(
		[PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY].map((directory) =>
			journal.platform.fileStore.listDirectory(directory),
		),
	);
	const localUris = [...new Set(listings.flat())].map(
		(fileName) => `${PHOTO_DIRECTORY}/${fileName}`,
	);
	const unreferencedUris = await filterUnreferencedUris(journal, localUris);
	// A damaged index would make referenced files appear unreferenced.
	if (unreferencedUris.length > 0 && (await isPhotoTableIntact(journal))) {
		await deleteUnreferencedPhotoFiles(journal, unreferencedUris);
	}
}
