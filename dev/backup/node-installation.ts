import { readFile } from 'node:fs/promises';

import type { BackupStore } from '@/platform/backup-platform';
import type { FileStore } from '@/platform/file-store';
import type { ImageResizer } from '@/platform/image-resizer';
import type { Authenticator } from '@/platform/lock-platform';
import {
	isRestorable,
	listBackups,
	type RestorableBackup,
	type StoredBackup,
} from '@/services/backup/backup-catalog';
import { runBackup, type BackupContext, type BackupResult } from '@/services/backup/backup-run';
import { restoreBackup, type RestoreContext } from '@/services/backup/restore-service';
import type { TransferContext } from '@/services/backup/transfer';
import type { JournalHandle } from '@/services/journal';
import { openJournal } from '@/services/journal-startup';
import { sweepPhotoFiles } from '@/services/photo-file-cleanup';

import { createFakeBackupStore, type ObjectStorage, type StoreMode } from './fake-backup-store';
import type { NodePlatform } from '../node/node-platform';

/** Writes each thumbnail as a copy of its photo, which need not be an image. */
function createCopyingResizer(fileStore: FileStore): ImageResizer {
	return {
		async resizeImage(sourceUri, targets) {
			for (const { path } of targets)
				await fileStore.writeFile(path, await readFile(new URL(sourceUri)));
			return { width: 1, height: 1 };
		},
	};
}

/** One phone's journal and its cloud account, for tests, benchmarks and the release fixtures. */
export class NodeInstallation {
	readonly platform: NodePlatform & RestoreContext['platform'];
	readonly store: BackupStore;
	storeMode: StoreMode = 'working';
	private openHandle: JournalHandle | null = null;

	constructor(platform: NodePlatform, storage: ObjectStorage) {
		const authenticator: Authenticator = {
			getBiometricSupport: async () => ({ availability: 'absent', method: 'unspecified' }),
			hasScreenLock: async () => true,
			authenticateUser: async () => true,
		};
		this.platform = {
			...platform,
			authenticator,
			imageResizer: createCopyingResizer(platform.fileStore),
		};
		this.store = createFakeBackupStore(storage, platform.fileStore, () => this.storeMode);
	}

	get journal(): JournalHandle {
		if (!this.openHandle) throw new Error('The journal is not open');
		return this.openHandle;
	}

	createContext(): TransferContext & Pick<RestoreContext, 'platform'> {
		const { platform, store } = this;
		return {
			platform,
			store,
			signal: new AbortController().signal,
			reportProgress: () => undefined,
		};
	}

	async closeJournal(): Promise<void> {
		await this.openHandle?.close();
		this.openHandle = null;
	}

	async reopenJournal(whileClosed?: () => Promise<void>): Promise<void> {
		await this.closeJournal();
		await whileClosed?.();
		this.openHandle = await openJournal(this.platform);
		await sweepPhotoFiles(this.openHandle);
	}

	runBackup(overrides: Partial<BackupContext> = {}): Promise<BackupResult> {
		return runBackup({
			...this.createContext(),
			journal: this.journal,
			isForced: false,
			...overrides,
		});
	}

	listBackups(): Promise<StoredBackup[]> {
		return listBackups(this.createContext());
	}

	async restoreNewestBackup(overrides: Partial<RestoreContext> = {}): Promise<boolean> {
		const backup = (await this.listBackups()).find(isRestorable);
		if (!backup) throw new Error('The store has no restorable backup');
		return this.restoreBackup(backup, overrides);
	}

	restoreBackup(
		backup: RestorableBackup,
		overrides: Partial<RestoreContext> = {},
	): Promise<boolean> {
		const context: RestoreContext = {
			...this.createContext(),
			journal: this.openHandle,
			reopenJournal: (whileClosed) => this.reopenJournal(whileClosed),
			confirmImpact: async () => true,
			...overrides,
		};
		return restoreBackup(context, backup);
	}
}
