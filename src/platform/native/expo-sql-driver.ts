import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver } from '../sql-driver';
import {
	DATABASE_NAME,
	deleteExpoDatabase,
	replaceExpoDatabase,
	wrapExpoDatabase,
} from './expo-database';
import { getFileUri, prepareDestinationFile } from './native-file-store';

const FILE_SCHEME = 'file://';

function openDatabaseFile(path: string): Promise<SQLiteDatabase> {
	const file = new File(getFileUri(path));
	return openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri);
}

export const expoSqlDriver: SqlDriver = {
	openDatabase: async () => wrapExpoDatabase(await openDatabaseAsync(DATABASE_NAME)),
	deleteDatabase: deleteExpoDatabase,
	async writeSnapshot(connection, path) {
		const { uri } = prepareDestinationFile(path);
		await connection.queryRows('vacuum into ?', [
			decodeURIComponent(uri.slice(FILE_SCHEME.length)),
		]);
	},
	openSnapshot: async (path) => wrapExpoDatabase(await openDatabaseFile(path)),
	replaceDatabase: async (snapshotPath) =>
		replaceExpoDatabase(await openDatabaseFile(snapshotPath)),
	async copyDatabaseFile(destinationPath) {
		const file = new File(FILE_SCHEME + encodeURI(defaultDatabaseDirectory), DATABASE_NAME);
		if (file.exists) await file.copy(prepareDestinationFile(destinationPath));
	},
};
