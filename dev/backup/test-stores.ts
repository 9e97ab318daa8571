import { onTestFinished } from 'vitest';

import type { BackupStore } from '@/platform/backup-platform';
import type { FileStore } from '@/platform/file-store';
import { createDriveBackupStore } from '@/platform/native/backup/drive-backup-store';
import { createDriveClient } from '@/platform/native/backup/drive-client';
import { sendTextRequest, type HttpTransport } from '@/platform/native/backup/http-transport';
import {
	createICloudBackupStore,
	type ICloudContainerModule,
} from '@/platform/native/backup/icloud-backup-store';

import { createDriveError, startDriveTestServer, type DriveTestServer } from './drive-test-server';
import type { StoreMode } from './fake-backup-store';

function createNodeTransport(fileStore: FileStore): HttpTransport {
	return async (request) => {
		const { url, method, headers, signal, uploadPath, downloadPath } = request;
		if (!uploadPath && !downloadPath) return sendTextRequest(request);
		const body = uploadPath ? await fileStore.readFile(uploadPath) : undefined;
		const response = await fetch(url, { method, headers, signal, body });
		if (!downloadPath || !response.ok)
			return { status: response.status, body: await response.text() };
		await fileStore.writeFile(downloadPath, new Uint8Array(await response.arrayBuffer()));
		return { status: response.status, body: '' };
	};
}

/** The production Drive client, connected to a loopback server. */
export async function createTestDriveStore(
	fileStore: FileStore,
	getMode: () => StoreMode,
): Promise<BackupStore & { readonly drive: DriveTestServer }> {
	const drive = await startDriveTestServer();
	onTestFinished(drive.close);
	drive.interceptRequest = ({ method }) => {
		const mode = getMode();
		if (mode === 'offline') return 'disconnect';
		if (mode === 'failing') return createDriveError(503, 'backendError');
		if (mode === 'signed out') return createDriveError(401, 'authError');
		return mode === 'full' && method === 'PUT'
			? createDriveError(403, 'storageQuotaExceeded')
			: undefined;
	};
	let cachedToken = drive.accessToken;
	const client = createDriveClient(createNodeTransport(fileStore), {
		getAccessToken: async () => cachedToken,
		invalidateAccessToken: async () => (cachedToken = drive.accessToken),
	});
	return { ...createDriveBackupStore(client, drive.origin), drive };
}

/** The production iCloud store, on a container that transfers items only while the store waits. */
export function createTestICloudStore(fileStore: FileStore, getMode: () => StoreMode): BackupStore {
	const items = new Map<
		string,
		{ bytes: Uint8Array; isUploaded: boolean; location: 'device' | 'cloud' | 'downloading' }
	>();
	const getItem = (name: string): NonNullable<ReturnType<typeof items.get>> => {
		const item = items.get(name);
		if (!item) throw new Error(`No item has name ${name}`);
		return item;
	};
	const container: ICloudContainerModule = {
		isAvailable: async () => getMode() !== 'signed out',
		listUploadedItems: async () => [...items.keys()].filter((name) => getItem(name).isUploaded),
		async getItemState(name) {
			if (!items.has(name)) return null;
			const { bytes, isUploaded, location } = getItem(name);
			const errorCode = !isUploaded && getMode() === 'full' ? 4354 : 0;
			return {
				byteCount: bytes.length,
				isUploaded,
				isDownloaded: location === 'device',
				errorCode,
			};
		},
		async importItem(name, path) {
			if (items.has(name)) throw new Error(`An item already has name ${name}`);
			items.set(name, {
				bytes: await fileStore.readFile(path),
				isUploaded: false,
				location: 'device',
			});
		},
		startDownload: async (name) => void (getItem(name).location = 'downloading'),
		exportItem: (name, path) =>
			fileStore.writeFile(
				path,
				getItem(name).location === 'device' ? getItem(name).bytes : new Uint8Array(),
			),
		evictItem: async (name) => void (getItem(name).location = 'cloud'),
		deleteItem: async (name) => void (getItem(name) && items.delete(name)),
	};
	return createICloudBackupStore({
		container,
		getFileUri: (path) => path,
		isInternetReachable: async () => getMode() !== 'offline',
		async waitForDelay() {
			for (const item of items.values()) {
				item.isUploaded ||= getMode() === 'working';
				if (item.location === 'downloading') item.location = 'device';
			}
		},
	});
}
