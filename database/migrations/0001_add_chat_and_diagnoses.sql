CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`grow_id` text NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	`reply` text,
	`failure` text,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chat_messages_by_grow` ON `chat_messages` (`grow_id`);--> statement-breakpoint
CREATE INDEX `chat_messages_without_reply` ON `chat_messages` (`failure`) WHERE reply IS NULL;--> statement-breakpoint
CREATE TABLE `diagnoses` (
	`id` text PRIMARY KEY NOT NULL,
	`grow_id` text NOT NULL,
	`pot_id` text,
	`created_at` integer NOT NULL,
	`stage` text NOT NULL,
	`week` integer NOT NULL,
	`region` text NOT NULL,
	`result` text NOT NULL,
	`entry_batch_id` text,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`pot_id`) REFERENCES `pots`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `diagnoses_by_grow` ON `diagnoses` (`grow_id`);--> statement-breakpoint
CREATE INDEX `diagnoses_by_pot` ON `diagnoses` (`pot_id`);--> statement-breakpoint
CREATE INDEX `diagnoses_by_time` ON `diagnoses` (`created_at`);