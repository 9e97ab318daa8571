import { z } from 'zod';

import { BackupError } from '@/domain/backup-errors';
import type { BackupStore } from '@/platform/backup-platform';

import { parseResponseBody, type DriveClient } from './drive-client';

const APP_DATA_SPACE = 'appDataFolder';
const CONTENT_TYPE = 'application/octet-stream';
const MAX_UPLOAD_SESSION_COUNT = 2;
const STATUS_INCOMPLETE = 308;
const STATUS_NOT_FOUND = 404;

const filePageSchema = z.object({
	nextPageToken: z.string().optional(),
	files: z.array(z.object({ id: z.string(), name: z.string() })),
});

type DriveFile = z.infer<typeof filePageSchema>['files'][number];

/** Stores each object as a file in Drive's app data folder, where names need not be unique. */
export function createDriveBackupStore(sendRequest: DriveClient, apiOrigin: string): BackupStore {
	const filesUrl = `${apiOrigin}/drive/v3/files`;
	const getFileUrl = ({ id }: DriveFile): string => `${filesUrl}/${encodeURIComponent(id)}`;

	async function listFiles(
		filter: Record<string, string>,
		signal: AbortSignal,
	): Promise<DriveFile[]> {
		const files: DriveFile[] = [];
		let pageToken: string | undefined;
		do {
			const query = new URLSearchParams({
				spaces: APP_DATA_SPACE,
				fields: 'nextPageToken,files(id,name)',
				pageSize: '1000',
				...filter,
				...(pageToken && { pageToken }),
			});
			const response = await sendRequest({
				method: 'GET',
				url: `${filesUrl}?${query}`,
				signal,
			});
			const page = parseResponseBody(response, filePageSchema);
			if (!page) throw new BackupError('retryable', 'files.list returned an invalid body');
			files.push(...page.files);
			pageToken = page.nextPageToken;
		} while (pageToken);
		return files;
	}

	/** Returns the newest first. Keys contain no character that a query would have to escape. */
	function findFiles(key: string, signal: AbortSignal): Promise<DriveFile[]> {
		return listFiles({ q: `name = '${key}'`, orderBy: 'modifiedTime desc' }, signal);
	}

	/** Resolves to `false` when the session has expired or received only part of the file. */
	async function runUploadSession(
		key: string,
		uploadPath: string,
		signal: AbortSignal,
	): Promise<boolean> {
		const { locationHeader } = await sendRequest({
			method: 'POST',
			url: `${apiOrigin}/upload/drive/v3/files?uploadType=resumable`,
			headers: {
				'Content-Type': 'application/json; charset=UTF-8',
				'X-Upload-Content-Type': CONTENT_TYPE,
			},
			body: JSON.stringify({ name: key, parents: [APP_DATA_SPACE] }),
			signal,
		});
		if (!locationHeader)
			throw new BackupError('retryable', 'The upload session has no Location header');
		const { status } = await sendRequest(
			{
				method: 'PUT',
				url: locationHeader,
				headers: { 'Content-Type': CONTENT_TYPE },
				uploadPath,
				signal,
			},
			[STATUS_INCOMPLETE, STATUS_NOT_FOUND],
		);
		return status < 300;
	}

	return {
		async put(key, sourcePath, signal) {
			for (let sessionIndex = 0; sessionIndex < MAX_UPLOAD_SESSION_COUNT; sessionIndex++) {
				if (await runUploadSession(key, sourcePath, signal)) return;
			}
			throw new BackupError(
				'retryable',
				`${MAX_UPLOAD_SESSION_COUNT} upload sessions failed for key ${key}`,
			);
		},
		async get(key, downloadPath, signal) {
			const [file] = await findFiles(key, signal);
			if (!file) return false;
			const url = `${getFileUrl(file)}?alt=media`;
			const { status } = await sendRequest({ method: 'GET', url, downloadPath, signal }, [
				STATUS_NOT_FOUND,
			]);
			return status !== STATUS_NOT_FOUND;
		},
		list: async (signal) => [...new Set((await listFiles({}, signal)).map(({ name }) => name))],
		async delete(key, signal) {
			for (const file of await findFiles(key, signal))
				await sendRequest({ method: 'DELETE', url: getFileUrl(file), signal }, [
					STATUS_NOT_FOUND,
				]);
		},
	};
}
