import { SCHEMA_VERSION } from '@/db/migration-runner';

import {
	BACKUP_FORMAT_VERSION,
	getManifestKey,
	getSnapshotKey,
	manifestSchema,
	manifestVersionSchema,
	parseBackupKey,
	type BackupIdentity,
	type BackupManifest,
} from './backup-format';
import { runWithTemporaryDirectory, transferConcurrently, type StoreContext } from './transfer';

type BackupContent =
	| { readonly status: 'restorable'; readonly manifest: BackupManifest }
	/** The manifest or the snapshot is absent. */
	| { readonly status: 'unfinished'; readonly manifest: BackupManifest | null }
	/** A manifest exists, but which photos it names is unknown. */
	| { readonly status: 'damaged' | 'tooNew'; readonly manifest: null };

export type StoredBackup = BackupIdentity & BackupContent;
export type RestorableBackup = Extract<StoredBackup, { status: 'restorable' }>;

export function isRestorable(backup: StoredBackup): backup is RestorableBackup {
	return backup.status === 'restorable';
}

function parseManifest(bytes: Uint8Array): BackupContent {
	try {
		const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
		const { formatVersion, schemaVersion } = manifestVersionSchema.parse(json);
		return formatVersion > BACKUP_FORMAT_VERSION || schemaVersion > SCHEMA_VERSION
			? { status: 'tooNew', manifest: null }
			: { status: 'restorable', manifest: manifestSchema.parse(json) };
	} catch {
		return { status: 'damaged', manifest: null };
	}
}

/** Downloads the manifests among `keys`. Returns the backups newest first. */
export async function readBackups(
	{ platform, store, signal }: StoreContext,
	keys: readonly string[],
): Promise<StoredBackup[]> {
	const keySet = new Set(keys);
	const identities = keys.flatMap((key) => parseBackupKey(key) ?? []);
	const distinctIdentities = [
		...new Map(identities.map((identity) => [identity.id, identity])).values(),
	];
	const backups: StoredBackup[] = [];

	async function readContent(
		identity: BackupIdentity,
		directory: string,
	): Promise<BackupContent> {
		const key = getManifestKey(identity);
		const path = `${directory}/${key}`;
		if (!keySet.has(key) || !(await store.get(key, path, signal)))
			return { status: 'unfinished', manifest: null };
		const content = parseManifest(await platform.fileStore.readFile(path));
		return content.manifest && !keySet.has(getSnapshotKey(identity))
			? { ...content, status: 'unfinished' }
			: content;
	}

	await runWithTemporaryDirectory(platform, (directory) =>
		transferConcurrently(distinctIdentities, signal, async (identity) =>
			backups.push({ ...identity, ...(await readContent(identity, directory)) }),
		),
	);
	return backups.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

export async function listBackups(context: StoreContext): Promise<StoredBackup[]> {
	return readBackups(context, await context.store.list(context.signal));
}
