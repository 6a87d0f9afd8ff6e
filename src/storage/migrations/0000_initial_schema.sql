CREATE TABLE `feedbackItems` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`message` text NOT NULL,
	`appVersion` text NOT NULL,
	`deviceModel` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `games` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`pending` integer NOT NULL,
	`playerId` text NOT NULL,
	`teamId` text,
	`scheduleId` text,
	`date` text NOT NULL,
	`season` integer NOT NULL,
	`opponent` text NOT NULL,
	`venue` text,
	`homeAway` text NOT NULL,
	`gameType` text NOT NULL,
	`teamScore` integer,
	`oppScore` integer,
	`pa` integer GENERATED ALWAYS AS (batting ->> 'pa') STORED,
	`ab` integer GENERATED ALWAYS AS (batting ->> 'ab') STORED,
	`h` integer GENERATED ALWAYS AS (batting ->> 'h') STORED,
	`doubles` integer GENERATED ALWAYS AS (batting ->> 'doubles') STORED,
	`triples` integer GENERATED ALWAYS AS (batting ->> 'triples') STORED,
	`hr` integer GENERATED ALWAYS AS (batting ->> 'hr') STORED,
	`rbi` integer GENERATED ALWAYS AS (batting ->> 'rbi') STORED,
	`r` integer GENERATED ALWAYS AS (batting ->> 'r') STORED,
	`bb` integer GENERATED ALWAYS AS (batting ->> 'bb') STORED,
	`hbp` integer GENERATED ALWAYS AS (batting ->> 'hbp') STORED,
	`so` integer GENERATED ALWAYS AS (batting ->> 'so') STORED,
	`sf` integer GENERATED ALWAYS AS (batting ->> 'sf') STORED,
	`sh` integer GENERATED ALWAYS AS (batting ->> 'sh') STORED,
	`sb` integer GENERATED ALWAYS AS (batting ->> 'sb') STORED,
	`cs` integer GENERATED ALWAYS AS (batting ->> 'cs') STORED,
	`outs` integer GENERATED ALWAYS AS (pitching ->> 'outs') STORED,
	`pitchingH` integer GENERATED ALWAYS AS (pitching ->> 'h') STORED,
	`pitchingR` integer GENERATED ALWAYS AS (pitching ->> 'r') STORED,
	`er` integer GENERATED ALWAYS AS (pitching ->> 'er') STORED,
	`pitchingBb` integer GENERATED ALWAYS AS (pitching ->> 'bb') STORED,
	`pitchingHbp` integer GENERATED ALWAYS AS (pitching ->> 'hbp') STORED,
	`pitchingSo` integer GENERATED ALWAYS AS (pitching ->> 'so') STORED,
	`pitchingHr` integer GENERATED ALWAYS AS (pitching ->> 'hr') STORED,
	`pitches` integer GENERATED ALWAYS AS (pitching ->> 'pitches') STORED,
	`decision` text GENERATED ALWAYS AS (pitching ->> 'decision') STORED,
	`batting` text,
	`pitching` text,
	`memo` text
);
--> statement-breakpoint
CREATE INDEX `gamesByDate` ON `games` (`date`,`createdAt`,`id`) WHERE deletedAt is null;--> statement-breakpoint
CREATE INDEX `gamesBySeason` ON `games` (`season`,`date`,`createdAt`,`id`) WHERE deletedAt is null;--> statement-breakpoint
CREATE INDEX `gamesBySchedule` ON `games` (`scheduleId`) WHERE deletedAt is null and scheduleId is not null;--> statement-breakpoint
CREATE INDEX `gamesDeleted` ON `games` (`deletedAt`) WHERE deletedAt is not null;--> statement-breakpoint
CREATE INDEX `gamesPending` ON `games` (`id`) WHERE pending = 1;--> statement-breakpoint
CREATE TABLE `players` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`pending` integer NOT NULL,
	`name` text NOT NULL,
	`number` integer,
	`positions` text NOT NULL,
	`bats` text NOT NULL,
	`throws` text NOT NULL,
	`heightCm` integer,
	`weightKg` integer,
	`photoUri` text,
	`isDefault` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `practices` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`pending` integer NOT NULL,
	`playerId` text NOT NULL,
	`scheduleId` text,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`minutes` integer NOT NULL,
	`focus` text NOT NULL,
	`swings` integer,
	`pitches` integer,
	`notes` text
);
--> statement-breakpoint
CREATE INDEX `practicesByDate` ON `practices` (`date`,`createdAt`,`id`) WHERE deletedAt is null;--> statement-breakpoint
CREATE INDEX `practicesBySchedule` ON `practices` (`scheduleId`) WHERE deletedAt is null and scheduleId is not null;--> statement-breakpoint
CREATE INDEX `practicesDeleted` ON `practices` (`deletedAt`) WHERE deletedAt is not null;--> statement-breakpoint
CREATE INDEX `practicesPending` ON `practices` (`id`) WHERE pending = 1;--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`pending` integer NOT NULL,
	`kind` text NOT NULL,
	`startsAt` text NOT NULL,
	`title` text,
	`opponent` text,
	`venue` text,
	`teamId` text,
	`cancelled` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `schedulesByStart` ON `schedules` (`startsAt`) WHERE deletedAt is null;--> statement-breakpoint
CREATE INDEX `schedulesDeleted` ON `schedules` (`deletedAt`) WHERE deletedAt is not null;--> statement-breakpoint
CREATE INDEX `schedulesPending` ON `schedules` (`id`) WHERE pending = 1;--> statement-breakpoint
CREATE TABLE `syncState` (
	`ownerUserId` text PRIMARY KEY NOT NULL,
	`cursor` text
);
--> statement-breakpoint
CREATE TABLE `teams` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`pending` integer NOT NULL,
	`name` text NOT NULL,
	`shortName` text,
	`color` text NOT NULL,
	`league` text,
	`role` text NOT NULL,
	`archived` integer NOT NULL,
	`inningsPerGame` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text NOT NULL,
	`pending` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `tombstonesPending` ON `tombstones` (`id`) WHERE pending = 1;