CREATE TABLE `inventory_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` real NOT NULL,
	`low_threshold` real NOT NULL,
	`pack_size` real NOT NULL,
	`product_link` text,
	`is_low_notified` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stock_deductions` (
	`batch_id` text NOT NULL,
	`item_id` text NOT NULL,
	`grow_id` text NOT NULL,
	`amount_ml` real NOT NULL,
	PRIMARY KEY(`batch_id`, `item_id`),
	FOREIGN KEY (`item_id`) REFERENCES `inventory_items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `stock_deductions_by_item` ON `stock_deductions` (`item_id`);--> statement-breakpoint
CREATE INDEX `stock_deductions_by_grow` ON `stock_deductions` (`grow_id`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`brand` text NOT NULL,
	`program` text NOT NULL,
	`medium` text,
	`ec_basis` text,
	`weeks` text NOT NULL
);
