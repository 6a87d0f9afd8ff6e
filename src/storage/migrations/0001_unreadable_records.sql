CREATE TABLE `unreadableRecords` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`body` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
