CREATE TABLE `custom_tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`grow_id` text NOT NULL,
	`pot_id` text,
	`title` text NOT NULL,
	`note` text NOT NULL,
	`scheduled_on` text NOT NULL,
	`interval_days` integer,
	`completion_dates` text NOT NULL,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`pot_id`) REFERENCES `pots`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `custom_tasks_by_grow` ON `custom_tasks` (`grow_id`);--> statement-breakpoint
CREATE INDEX `custom_tasks_by_pot` ON `custom_tasks` (`pot_id`);--> statement-breakpoint
CREATE TABLE `grow_costs` (
	`grow_id` text PRIMARY KEY NOT NULL,
	`price_per_kwh` real,
	`other_cost` real,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `harvest_weights` (
	`pot_id` text PRIMARY KEY NOT NULL,
	`wet_weight_g` real,
	`dry_weight_g` real,
	FOREIGN KEY (`pot_id`) REFERENCES `pots`(`id`) ON UPDATE no action ON DELETE cascade
);
