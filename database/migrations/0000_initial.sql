CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`grow_id` text NOT NULL,
	`pot_id` text,
	`batch_id` text NOT NULL,
	`type` text NOT NULL,
	`logged_at` integer NOT NULL,
	`date` text NOT NULL,
	`volume_l` real,
	`ph` real,
	`ec_in` real,
	`runoff_ec` real,
	`runoff_ph` real,
	`temp_c` real,
	`rh` real,
	`height_cm` real,
	`note` text,
	`doses` text,
	`targets` text,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`pot_id`) REFERENCES `pots`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entries_by_grow_date` ON `entries` (`grow_id`,`date`,`logged_at`);--> statement-breakpoint
CREATE INDEX `entries_by_pot_type_date` ON `entries` (`pot_id`,`type`,`date`);--> statement-breakpoint
CREATE INDEX `entries_by_batch` ON `entries` (`batch_id`);--> statement-breakpoint
CREATE TABLE `grows` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`setting` text NOT NULL,
	`photoperiod` text NOT NULL,
	`medium` text NOT NULL,
	`strain` text,
	`location` text,
	`room` text NOT NULL,
	`recipe` text,
	`feed_strength_pct` integer NOT NULL,
	`disabled_products` text NOT NULL,
	`watering_intervals` text NOT NULL,
	`stage_plan` text NOT NULL,
	`confirmed_stages` text NOT NULL,
	`created_on` text NOT NULL,
	`finished_on` text
);
--> statement-breakpoint
CREATE TABLE `lamps` (
	`id` text PRIMARY KEY NOT NULL,
	`grow_id` text NOT NULL,
	`catalog_lamp_id` text,
	`name` text NOT NULL,
	`technology` text NOT NULL,
	`watts` real NOT NULL,
	`ppf` real NOT NULL,
	`footprint_w_cm` real NOT NULL,
	`footprint_d_cm` real NOT NULL,
	`x_cm` real NOT NULL,
	`y_cm` real NOT NULL,
	`height_cm` real NOT NULL,
	`dimmer_pct` integer NOT NULL,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lamps_by_grow` ON `lamps` (`grow_id`);--> statement-breakpoint
CREATE TABLE `pots` (
	`id` text PRIMARY KEY NOT NULL,
	`grow_id` text NOT NULL,
	`label` text NOT NULL,
	`plant_name` text NOT NULL,
	`volume_l` real NOT NULL,
	`transplants` text NOT NULL,
	`shape` text NOT NULL,
	`size_cm` real NOT NULL,
	`x_cm` real NOT NULL,
	`y_cm` real NOT NULL,
	`removed_on` text,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pots_by_grow` ON `pots` (`grow_id`);--> statement-breakpoint
CREATE TABLE `task_records` (
	`grow_id` text NOT NULL,
	`task_key` text NOT NULL,
	`date` text NOT NULL,
	`outcome` text NOT NULL,
	PRIMARY KEY(`grow_id`, `task_key`, `date`),
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `watering_postponements` (
	`pot_id` text NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`pot_id`, `date`),
	FOREIGN KEY (`pot_id`) REFERENCES `pots`(`id`) ON UPDATE no action ON DELETE cascade
);
