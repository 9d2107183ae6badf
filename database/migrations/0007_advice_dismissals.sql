CREATE TABLE `advice_dismissals` (
	`grow_id` text NOT NULL,
	`kind` text NOT NULL,
	`dismissed_on` text NOT NULL,
	PRIMARY KEY(`grow_id`, `kind`),
	FOREIGN KEY (`grow_id`) REFERENCES `grows`(`id`) ON UPDATE no action ON DELETE cascade
);
