import { and, asc, count, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '@/db/database';
import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events, photos, settings } from '@/db/schema';

import type { BackupManifest } from './backup-format';

/** What a backup of a database would hold. */
type ContentSummary = Pick<
	BackupManifest,
	'revision' | 'eventCount' | 'photoCount' | 'missingPhotoCount' | 'photoKeys'
>;

export const DELETED_EVENT_IDS = sql`(select id from ${events} where deleted_at is not null)`;
export const IS_ACTIVE_PHOTO = sql`${photos.eventId} not in ${DELETED_EVENT_IDS}`;
export const IS_UNSENT_PHOTO = ne(photos.uploadState, 'done');

export async function selectRevision(executor: QueryExecutor): Promise<number> {
	const [row] = await executor.select({ revision: settings.revision }).from(settings);
	return row?.revision ?? 0;
}

export async function countActiveEvents(executor: QueryExecutor): Promise<number> {
	const [row] = await executor.select({ rowCount: count() }).from(events).where(IS_ACTIVE_EVENT);
	return row?.rowCount ?? 0;
}

export async function countActivePhotos(executor: QueryExecutor, condition?: SQL): Promise<number> {
	const [row] = await executor
		.select({ rowCount: count() })
		.from(photos)
		.where(and(IS_ACTIVE_PHOTO, condition));
	return row?.rowCount ?? 0;
}

export async function summarizeContent(executor: QueryExecutor): Promise<ContentSummary> {
	const keyRows = await executor
		.selectDistinct({ remoteKey: photos.remoteKey })
		.from(photos)
		.where(and(IS_ACTIVE_PHOTO, eq(photos.uploadState, 'done')))
		.orderBy(asc(photos.remoteKey));
	return {
		revision: await selectRevision(executor),
		eventCount: await countActiveEvents(executor),
		photoCount: await countActivePhotos(executor),
		missingPhotoCount: await countActivePhotos(executor, IS_UNSENT_PHOTO),
		photoKeys: keyRows.flatMap(({ remoteKey }) => remoteKey ?? []),
	};
}
