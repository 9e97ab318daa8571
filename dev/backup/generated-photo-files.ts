import { photos } from '@/db/schema';
import { getThumbnailPath } from '@/domain/photo';
import type { JournalHandle } from '@/services/journal';

const FILE_BYTE_COUNT = 2048;

/** Writes a small, distinct file, which is not an image, for each photo of a generated journal. */
export async function writeGeneratedPhotoFiles({
	database,
	platform,
}: JournalHandle): Promise<void> {
	const rows = await database.runQuery((executor) =>
		executor.select({ localUri: photos.localUri }).from(photos),
	);
	for (const { localUri } of rows) {
		for (const path of [localUri, getThumbnailPath(localUri)])
			await platform.fileStore.writeFile(path, Buffer.alloc(FILE_BYTE_COUNT, path));
	}
}
