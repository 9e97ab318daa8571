import { sql } from 'drizzle-orm';
import {
	check,
	index,
	integer,
	primaryKey,
	real,
	sqliteTable,
	text,
	uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { EventDraft } from '../domain/event-draft';
import { NEUTRAL_COLOUR } from '../domain/theme-palette';

// `createdAt`, `updatedAt`, `deletedAt` and `lastBackupAt` are ISO 8601 instants in UTC.
// `occurredAt` and `takenAt` are wall-clock values. Maximum text lengths count grapheme clusters,
// which SQL cannot, so the domain schemas enforce them.

const IS_ACTIVE = sql`deleted_at is null`;

export const groups = sqliteTable(
	'groups',
	{
		id: text('id').primaryKey(),
		name: text('name').notNull(),
		/** The case-folded name. SQLite's NOCASE collation folds ASCII only. */
		normalizedName: text('normalized_name').notNull().unique(),
		colour: text('colour').notNull(),
		sortOrder: integer('sort_order').notNull(),
		createdAt: text('created_at').notNull(),
	},
	() => [
		check('groups_name', sql`name <> ''`),
		check('groups_colour', sql`colour glob '#??????'`),
	],
);

export const events = sqliteTable(
	'events',
	{
		id: text('id').primaryKey(),
		title: text('title').notNull(),
		occurredAt: text('occurred_at').notNull(),
		allDay: integer('all_day', { mode: 'boolean' }).notNull(),
		groupId: text('group_id').references(() => groups.id, { onDelete: 'set null' }),
		starred: integer('starred', { mode: 'boolean' }).notNull(),
		showCounter: integer('show_counter', { mode: 'boolean' }).notNull(),
		/** Derived from the event's reminders, so that anniversaries need no join. */
		hasYearlyReminder: integer('has_yearly_reminder', { mode: 'boolean' }).notNull(),
		placeName: text('place_name'),
		latitude: real('latitude'),
		longitude: real('longitude'),
		normalizedTitle: text('normalized_title').notNull(),
		normalizedPlaceName: text('normalized_place_name'),
		createdAt: text('created_at').notNull(),
		updatedAt: text('updated_at').notNull(),
		deletedAt: text('deleted_at'),
		// Last, so that reading any other column never follows an overflow page.
		notes: text('notes').notNull(),
	},
	(table) => [
		index('events_timeline')
			.on(table.occurredAt, table.id, table.groupId, table.showCounter)
			.where(IS_ACTIVE),
		// The leading constant columns make the query planner prefer these two partial indexes.
		index('events_starred')
			.on(table.starred, table.occurredAt, table.id)
			.where(sql`${IS_ACTIVE} and starred = 1`),
		index('events_anniversary')
			.on(table.hasYearlyReminder, table.showCounter, table.occurredAt, table.id)
			.where(sql`${IS_ACTIVE} and show_counter = 1 and has_yearly_reminder = 1`),
		index('events_group').on(table.groupId, table.deletedAt, table.occurredAt, table.id),
		index('events_title_search')
			.on(table.occurredAt, table.id, table.normalizedTitle)
			.where(IS_ACTIVE),
		index('events_place_search')
			.on(table.occurredAt, table.id, table.normalizedPlaceName)
			.where(sql`${IS_ACTIVE} and place_name is not null`),
		index('events_place')
			.on(
				table.normalizedPlaceName,
				table.occurredAt,
				table.placeName,
				table.latitude,
				table.longitude,
			)
			.where(sql`${IS_ACTIVE} and normalized_place_name is not null`),
		index('events_coordinates')
			.on(table.latitude, table.longitude, table.occurredAt, table.id)
			.where(sql`${IS_ACTIVE} and latitude is not null`),
		index('events_deleted')
			.on(table.deletedAt, table.id)
			.where(sql`deleted_at is not null`),
		index('events_updated').on(table.updatedAt),
		check('events_title', sql`title <> ''`),
		check('events_occurred_at', sql`occurred_at is strftime('%Y-%m-%dT%H:%M:%S', occurred_at)`),
		check('events_coordinate_pair', sql`(latitude is null) = (longitude is null)`),
		check('events_coordinate_range', sql`abs(latitude) <= 90 and abs(longitude) <= 180`),
	],
);

const eventReference = {
	eventId: text('event_id')
		.notNull()
		.references(() => events.id, { onDelete: 'cascade' }),
};

export const photos = sqliteTable(
	'photos',
	{
		id: text('id').primaryKey(),
		...eventReference,
		localUri: text('local_uri').notNull(),
		remoteKey: text('remote_key'),
		width: integer('width').notNull(),
		height: integer('height').notNull(),
		takenAt: text('taken_at'),
		takenAtOffsetMinutes: integer('taken_at_offset_minutes'),
		gpsLat: real('gps_lat'),
		gpsLng: real('gps_lng'),
		cameraMake: text('camera_make'),
		cameraModel: text('camera_model'),
		lensModel: text('lens_model'),
		focalLengthMm: real('focal_length_mm'),
		fNumber: real('f_number'),
		exposureSeconds: real('exposure_seconds'),
		iso: integer('iso'),
		sortOrder: integer('sort_order').notNull(),
		uploadState: text('upload_state', { enum: ['pending', 'uploading', 'done', 'failed'] })
			.notNull()
			.default('pending'),
	},
	(table) => [
		index('photos_event').on(table.eventId, table.sortOrder),
		index('photos_local_uri').on(table.localUri),
		check('photos_size', sql`width > 0 and height > 0`),
		check('photos_gps_pair', sql`(gps_lat is null) = (gps_lng is null)`),
		check('photos_gps_range', sql`abs(gps_lat) <= 90 and abs(gps_lng) <= 180`),
		check(
			'photos_upload_state',
			sql`upload_state in ('pending', 'uploading', 'done', 'failed')`,
		),
	],
);

export const tags = sqliteTable(
	'tags',
	{
		id: text('id').primaryKey(),
		name: text('name').notNull().unique(),
		createdAt: text('created_at').notNull(),
	},
	() => [check('tags_name', sql`name <> ''`)],
);

export const eventTags = sqliteTable(
	'event_tags',
	{
		...eventReference,
		tagId: text('tag_id')
			.notNull()
			.references(() => tags.id, { onDelete: 'cascade' }),
		/** A copy of the event's value, so that one index serves a tag's timeline. */
		occurredAt: text('occurred_at').notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.eventId, table.tagId] }),
		index('event_tags_timeline').on(table.tagId, table.occurredAt, table.eventId),
	],
);

export const eventContacts = sqliteTable(
	'event_contacts',
	{
		id: text('id').primaryKey(),
		...eventReference,
		contactId: text('contact_id').notNull(),
		displayName: text('display_name').notNull(),
		normalizedName: text('normalized_name').notNull(),
		/** A copy of the event's value, so that one index serves a contact search. */
		occurredAt: text('occurred_at').notNull(),
	},
	(table) => [
		uniqueIndex('event_contacts_event').on(table.eventId, table.contactId),
		index('event_contacts_search').on(table.occurredAt, table.eventId, table.normalizedName),
	],
);

export const reminders = sqliteTable(
	'reminders',
	{
		id: text('id').primaryKey(),
		...eventReference,
		kind: text('kind', { enum: ['once', 'yearly'] }).notNull(),
		offsetDays: integer('offset_days').notNull(),
		timeOfDay: text('time_of_day').notNull(),
		notificationId: text('notification_id'),
		enabled: integer('enabled', { mode: 'boolean' }).notNull(),
		isAwaitingPermission: integer('is_awaiting_permission', { mode: 'boolean' }).notNull(),
	},
	(table) => [
		index('reminders_event').on(table.eventId),
		check('reminders_kind', sql`kind in ('once', 'yearly')`),
		check('reminders_offset_days', sql`offset_days between 0 and 30`),
		check('reminders_time_of_day', sql`time_of_day is strftime('%H:%M', time_of_day)`),
	],
);

export const drafts = sqliteTable('drafts', {
	/** Not a foreign key: the draft of a new event precedes its row. */
	eventId: text('event_id').primaryKey(),
	content: text('content', { mode: 'json' }).$type<EventDraft>().notNull(),
	updatedAt: text('updated_at').notNull(),
});

export const settings = sqliteTable(
	'settings',
	{
		id: integer('id').primaryKey(),
		themeMode: text('theme_mode', { enum: ['light', 'dark', 'system'] })
			.notNull()
			.default('system'),
		backgroundColour: text('background_colour').notNull().default(NEUTRAL_COLOUR),
		backupEnabled: integer('backup_enabled', { mode: 'boolean' }).notNull().default(false),
		isBackupOfferDismissed: integer('is_backup_offer_dismissed', { mode: 'boolean' })
			.notNull()
			.default(false),
		lastBackupAt: text('last_backup_at'),
		/** Incremented by each transaction that changes the journal's content. */
		revision: integer('revision').notNull().default(0),
	},
	() => [
		check('settings_single_row', sql`id = 1`),
		check('settings_theme_mode', sql`theme_mode in ('light', 'dark', 'system')`),
	],
);

/** Checkpoints of background tasks. They describe this device and must not survive a restore. */
export const taskCheckpoints = sqliteTable('task_checkpoints', {
	taskName: text('task_name').primaryKey(),
	value: text('value', { mode: 'json' }).notNull(),
});
