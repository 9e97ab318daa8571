import { basename } from 'node:path';

import type { PhotoMetadata } from '@/domain/photo';

import { readFileMetadata } from './file-metadata';

async function printPhotoMetadata(filePaths: readonly string[]): Promise<void> {
	const fileNames = filePaths.map((filePath) => basename(filePath));
	const entries: [string, PhotoMetadata][] = [];
	for (const filePath of filePaths) {
		const fileName = basename(filePath);
		const isNameUnique = fileNames.indexOf(fileName) === fileNames.lastIndexOf(fileName);
		try {
			entries.push([isNameUnique ? fileName : filePath, await readFileMetadata(filePath)]);
		} catch (error) {
			console.error(`Cannot read ${filePath}: ${(error as Error).message}`);
			process.exitCode = 1;
		}
	}
	console.log(JSON.stringify(Object.fromEntries(entries), null, 2));
}

if (process.argv.length > 2) {
	void printPhotoMetadata([...new Set(process.argv.slice(2))]);
} else {
	console.error('Usage: npm run --silent photo-metadata -- FILE...');
	process.exitCode = 2;
}
