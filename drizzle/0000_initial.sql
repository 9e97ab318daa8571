CREATE TABLE `drafts` (
	`event_id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `event_contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`event_id` text NOT NULL,
	`contact_id` text NOT NULL,
	`display_name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`occurred_at` text NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `event_contacts_event` ON `event_contacts` (`event_id`,`contact_id`);--> statement-breakpoint
CREATE INDEX `event_contacts_search` ON `event_contacts` (`occurred_at`,`event_id`,`normalized_name`);--> statement-breakpoint
CREATE TABLE `event_tags` (
	`event_id` text NOT NULL,
	`tag_id` text NOT NULL,
	`occurred_at` text NOT NULL,
	PRIMARY KEY(`event_id`, `tag_id`),
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `event_tags_timeline` ON `event_tags` (`tag_id`,`occurred_at`,`event_id`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`occurred_at` text NOT NULL,
	`all_day` integer NOT NULL,
	`group_id` text,
	`starred` integer NOT NULL,
	`show_counter` integer NOT NULL,
	`has_yearly_reminder` integer NOT NULL,
	`place_name` text,
	`latitude` real,
	`longitude` real,
	`normalized_title` text NOT NULL,
	`normalized_place_name` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`notes` text NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "events_title" CHECK(title <> ''),
	CONSTRAINT "events_occurred_at" CHECK(occurred_at is strftime('%Y-%m-%dT%H:%M:%S', occurred_at)),
	CONSTRAINT "events_coordinate_pair" CHECK((latitude is null) = (longitude is null)),
	CONSTRAINT "events_coordinate_range" CHECK(abs(latitude) <= 90 and abs(longitude) <= 180)
);
--> statement-breakpoint
CREATE INDEX `events_timeline` ON `events` (`occurred_at`,`id`,`group_id`,`show_counter`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `events_starred` ON `events` (`starred`,`occurred_at`,`id`) WHERE deleted_at is null and starred = 1;--> statement-breakpoint
CREATE INDEX `events_anniversary` ON `events` (`has_yearly_reminder`,`show_counter`,`occurred_at`,`id`) WHERE deleted_at is null and show_counter = 1 and has_yearly_reminder = 1;--> statement-breakpoint
CREATE INDEX `events_group` ON `events` (`group_id`,`deleted_at`,`occurred_at`,`id`);--> statement-breakpoint
CREATE INDEX `events_title_search` ON `events` (`occurred_at`,`id`,`normalized_title`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `events_place_search` ON `events` (`occurred_at`,`id`,`normalized_place_name`) WHERE deleted_at is null and place_name is not null;--> statement-breakpoint
CREATE INDEX `events_place` ON `events` (`normalized_place_name`,`occurred_at`,`place_name`,`latitude`,`longitude`) WHERE deleted_at is null and normalized_place_name is not null;--> statement-breakpoint
CREATE INDEX `events_coordinates` ON `events` (`latitude`,`longitude`,`occurred_at`,`id`) WHERE deleted_at is null and latitude is not null;--> statement-breakpoint
CREATE INDEX `events_deleted` ON `events` (`deleted_at`,`id`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `events_updated` ON `events` (`updated_at`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`colour` text NOT NULL,
	`sort_order` integer NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "groups_name" CHECK(name <> ''),
	CONSTRAINT "groups_colour" CHECK(colour glob '#??????')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `groups_normalized_name_unique` ON `groups` (`normalized_name`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`event_id` text NOT NULL,
	`local_uri` text NOT NULL,
	`remote_key` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` text,
	`taken_at_offset_minutes` integer,
	`gps_lat` real,
	`gps_lng` real,
	`camera_make` text,
	`camera_model` text,
	`lens_model` text,
	`focal_length_mm` real,
	`f_number` real,
	`exposure_seconds` real,
	`iso` integer,
	`sort_order` integer NOT NULL,
	`upload_state` text DEFAULT 'pending' NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "photos_size" CHECK(width > 0 and height > 0),
	CONSTRAINT "photos_gps_pair" CHECK((gps_lat is null) = (gps_lng is null)),
	CONSTRAINT "photos_gps_range" CHECK(abs(gps_lat) <= 90 and abs(gps_lng) <= 180),
	CONSTRAINT "photos_upload_state" CHECK(upload_state in ('pending', 'uploading', 'done', 'failed'))
);
--> statement-breakpoint
CREATE INDEX `photos_event` ON `photos` (`event_id`,`sort_order`);--> statement-breakpoint
CREATE INDEX `photos_local_uri` ON `photos` (`local_uri`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`event_id` text NOT NULL,
	`kind` text NOT NULL,
	`offset_days` integer NOT NULL,
	`time_of_day` text NOT NULL,
	`notification_id` text,
	`enabled` integer NOT NULL,
	`is_awaiting_permission` integer NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reminders_kind" CHECK(kind in ('once', 'yearly')),
	CONSTRAINT "reminders_offset_days" CHECK(offset_days between 0 and 30),
	CONSTRAINT "reminders_time_of_day" CHECK(time_of_day is strftime('%H:%M', time_of_day))
);
--> statement-breakpoint
CREATE INDEX `reminders_event` ON `reminders` (`event_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme_mode` text DEFAULT 'system' NOT NULL,
	`background_colour` text DEFAULT '#F5F5F5' NOT NULL,
	`backup_enabled` integer DEFAULT false NOT NULL,
	`is_backup_offer_dismissed` integer DEFAULT false NOT NULL,
	`last_backup_at` text,
	`revision` integer DEFAULT 0 NOT NULL,
	CONSTRAINT "settings_single_row" CHECK(id = 1),
	CONSTRAINT "settings_theme_mode" CHECK(theme_mode in ('light', 'dark', 'system'))
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "tags_name" CHECK(name <> '')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_name_unique` ON `tags` (`name`);--> statement-breakpoint
CREATE TABLE `task_checkpoints` (
	`task_name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
