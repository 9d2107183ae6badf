CREATE TABLE `cloud_photos` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE INDEX `cloud_photos_by_status` ON `cloud_photos` (`status`,`attempt_count`);--> statement-breakpoint
CREATE TABLE `file_deletions` (
	`path` text PRIMARY KEY NOT NULL,
	`queued_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`grow_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`path` text NOT NULL,
	`thumbnail_path` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` integer NOT NULL,
	`date` text NOT NULL,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_grow_date` ON `photos` (`grow_id`,`date`,`taken_at`);--> statement-breakpoint
CREATE INDEX `photos_by_batch` ON `photos` (`batch_id`);--> statement-breakpoint
DROP INDEX `entries_by_grow_date`;--> statement-breakpoint
DROP INDEX `entries_by_pot_type_date`;--> statement-breakpoint
CREATE INDEX `entries_by_grow_type_date` ON `entries` (`grow_id`,`type`,`date`,`logged_at`,`batch_id`);--> statement-breakpoint
CREATE INDEX `entries_by_pot_date` ON `entries` (`pot_id`,`date`,`logged_at`,`batch_id`);--> statement-breakpoint
CREATE INDEX `entries_by_grow_date` ON `entries` (`grow_id`,`date`,`logged_at`,`batch_id`);--> statement-breakpoint
CREATE INDEX `entries_by_pot_type_date` ON `entries` (`pot_id`,`type`,`date`,`logged_at`,`batch_id`);