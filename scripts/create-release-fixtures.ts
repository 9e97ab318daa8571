/** Writes the sample journal and its backup as the current schema version stores them. */
import { cpSync, existsSync } from 'node:fs';

import sharp from 'sharp';

import { SCHEMA_VERSION } from '@/db/migration-runner';
import { getPhotoPath, getThumbnailPath } from '@/domain/photo';
import { createNewEventDraft, storeDraft } from '@/services/drafts/draft-service';
import { createDirectoryObjectStorage } from '@dev/backup/directory-object-storage';
import { NodeInstallation } from '@dev/backup/node-installation';
import { createNodePlatform, type NodePlatform } from '@dev/node/node-platform';
import { createSampleJournal } from '@dev/sample-data/sample-journal';

const PHOTO_COLOURS = ['peru', 'navy', 'seagreen', 'orchid', 'teal'];

async function writePhoto(
	{ fileStore, generateUuid }: NodePlatform,
	background: string,
): Promise<string> {
	const localUri = getPhotoPath(generateUuid());
	const bytes = await sharp({ create: { width: 4, height: 3, channels: 3, background } })
		.jpeg()
		.toBuffer();
	for (const path of [localUri, getThumbnailPath(localUri)])
		await fileStore.writeFile(path, bytes);
	return localUri;
}

async function main(): Promise<void> {
	const outputDirectory = `fixtures/version-${SCHEMA_VERSION}`;
	if (existsSync(outputDirectory))
		throw new Error(`${outputDirectory} exists, and a released fixture must not change`);
	const platform = createNodePlatform();
	const installation = new NodeInstallation(
		platform,
		createDirectoryObjectStorage(`${outputDirectory}/backup`),
	);
	await installation.reopenJournal();
	const { journal } = installation;
	await createSampleJournal(
		journal,
		await Promise.all(PHOTO_COLOURS.map((colour) => writePhoto(platform, colour))),
	);
	const draft = createNewEventDraft(journal);
	await storeDraft(journal, { ...draft, values: { ...draft.values, title: 'Unsaved picnic' } });
	await installation.runBackup();
	await installation.closeJournal();
	cpSync(platform.rootDirectory, `${outputDirectory}/device`, { recursive: true });
	platform.deleteRootDirectory();
}

void main();
