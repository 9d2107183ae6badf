ALTER TABLE `diagnoses` ADD `path` text NOT NULL;--> statement-breakpoint
ALTER TABLE `diagnoses` ADD `thumbnail_path` text NOT NULL;--> statement-breakpoint
ALTER TABLE `diagnoses` ADD `width` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `diagnoses` ADD `height` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `diagnoses` ADD `taken_at` integer;