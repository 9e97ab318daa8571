import { z } from 'zod';

import { PHOTO_DIRECTORY } from '@/domain/photo';

export const BACKUP_FORMAT_VERSION = 1;

const BACKUP_KEY_PATTERN = /^(?:manifest|snapshot)\.(([\w-]+)\.(\d{1,15})-[\w-]+)\.(?:json|db)$/;
const PHOTO_KEY_PATTERN = /^photo\.([\w-]+)\.([0-9a-f]{32})\.[\w-]+\.jpg$/;

/** Every format version starts with these fields. */
export const manifestVersionSchema = z.object({
	formatVersion: z.int().positive(),
	schemaVersion: z.int().positive(),
});

export const manifestSchema = manifestVersionSchema.extend({
	installationId: z.string(),
	createdAt: z.string(),
	/** The snapshot's `settings.revision`, which orders an installation's backups without a clock. */
	revision: z.int().nonnegative(),
	eventCount: z.int().nonnegative(),
	/** Includes `missingPhotoCount`. */
	photoCount: z.int().nonnegative(),
	/** Greater than 0 in a partial backup. */
	missingPhotoCount: z.int().nonnegative(),
	snapshotChecksum: z.string(),
	/** Sorted and distinct. */
	photoKeys: z.array(z.string().regex(PHOTO_KEY_PATTERN)),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

export interface BackupIdentity {
	/** The part that the keys of a manifest and of its snapshot share. */
	readonly id: string;
	readonly installationId: string;
	readonly createdAt: string;
}

export function createBackupIdentity(
	installationId: string,
	createdAt: string,
	uuid: string,
): BackupIdentity {
	return {
		id: `${installationId}.${Date.parse(createdAt)}-${uuid.slice(0, 8)}`,
		installationId,
		createdAt,
	};
}

/** Returns `null` unless `key` names a manifest or a snapshot. */
export function parseBackupKey(key: string): BackupIdentity | null {
	const [, id, installationId, epochMs] = BACKUP_KEY_PATTERN.exec(key) ?? [];
	if (!id || !installationId) return null;
	return { id, installationId, createdAt: new Date(Number(epochMs)).toISOString() };
}

export function getManifestKey({ id }: BackupIdentity): string {
	return `manifest.${id}.json`;
}

export function getSnapshotKey({ id }: BackupIdentity): string {
	return `snapshot.${id}.db`;
}

export function createPhotoKey(installationId: string, checksum: string, localUri: string): string {
	return `photo.${installationId}.${checksum}.${localUri.slice(PHOTO_DIRECTORY.length + 1)}`;
}

/** `installationId` is that of the uploader. Returns `null` unless `key` names a photo. */
export function parsePhotoKey(
	key: string,
): { readonly installationId: string; readonly checksum: string } | null {
	const [, installationId, checksum] = PHOTO_KEY_PATTERN.exec(key) ?? [];
	return installationId && checksum ? { installationId, checksum } : null;
}
