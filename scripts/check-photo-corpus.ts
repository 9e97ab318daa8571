import { readFileMetadata } from '@dev/photos/file-metadata';
import { findMismatchedFields, listCorpusPhotos } from '@dev/photos/photo-corpus';

async function checkPhotoCorpus(corpusDirectory: string): Promise<void> {
	const photos = listCorpusPhotos(corpusDirectory);
	let matchCount = 0;
	for (const { filePath, expected } of photos) {
		const actual = await readFileMetadata(filePath);
		const mismatchedFields = findMismatchedFields(actual, expected);
		for (const field of mismatchedFields) {
			console.error(`${filePath}: ${field} is ${actual[field]}, expected ${expected[field]}`);
		}
		if (mismatchedFields.length === 0) matchCount++;
	}
	console.log(`${matchCount} of ${photos.length} photos match expected.json`);
	if (matchCount < photos.length) process.exitCode = 1;
}

if (process.argv[2]) {
	void checkPhotoCorpus(process.argv[2]);
} else {
	console.error('Usage: tsx scripts/check-photo-corpus.ts CORPUS_DIRECTORY');
	process.exitCode = 2;
}
