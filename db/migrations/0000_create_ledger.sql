CREATE TABLE `batches` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`dish_name` text NOT NULL,
	`batch_type` text NOT NULL,
	`cooked_at` integer NOT NULL,
	`yield_katori` real NOT NULL,
	`portion_unit` text NOT NULL,
	`katori_ml` integer NOT NULL,
	`note` text,
	`status` text NOT NULL,
	`total_kcal` real NOT NULL,
	`total_protein` real NOT NULL,
	`total_carbs` real NOT NULL,
	`total_fat` real NOT NULL,
	`remaining_katoris` real DEFAULT 0 NOT NULL,
	`dish_key` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `batches_by_time` ON `batches` (`cooked_at`);--> statement-breakpoint
CREATE INDEX `batches_by_remainder` ON `batches` (`status`,`batch_type`,`remaining_katoris`);--> statement-breakpoint
CREATE INDEX `batches_by_dish` ON `batches` (`dish_key`,`batch_type`,`cooked_at`);--> statement-breakpoint
CREATE TABLE `dishes` (
	`dish_key` text PRIMARY KEY NOT NULL,
	`latest_batch_id` text,
	`last_cooked_at` integer
);
--> statement-breakpoint
CREATE INDEX `dishes_by_time` ON `dishes` (`last_cooked_at`,`dish_key`);--> statement-breakpoint
CREATE INDEX `dishes_by_batch` ON `dishes` (`latest_batch_id`);--> statement-breakpoint
CREATE TABLE `ingredients` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`fdc_id` integer,
	`catalog_id` text,
	`is_approximate` integer NOT NULL,
	`kcal_per100` real NOT NULL,
	`protein_per100` real NOT NULL,
	`carbs_per100` real NOT NULL,
	`fat_per100` real NOT NULL,
	`g_per_ml` real NOT NULL,
	`unit_grams` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`kcal_target` integer NOT NULL,
	`protein_g` integer NOT NULL,
	`carbs_g` integer NOT NULL,
	`fat_g` integer NOT NULL,
	`sort_order` integer NOT NULL,
	`previous_targets` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`label` text NOT NULL,
	`time` text NOT NULL,
	`weekdays` text NOT NULL,
	`enabled` integer NOT NULL,
	`os_notification_ids` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `servings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`batch_id` text NOT NULL,
	`member_id` text,
	`katoris` real NOT NULL,
	`served_at` integer NOT NULL,
	`kcal` real NOT NULL,
	`protein` real NOT NULL,
	`carbs` real NOT NULL,
	`fat` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `servings_by_time` ON `servings` (`served_at`);--> statement-breakpoint
CREATE INDEX `servings_by_batch` ON `servings` (`batch_id`,`member_id`);--> statement-breakpoint
CREATE INDEX `servings_by_member` ON `servings` (`member_id`,`served_at`);--> statement-breakpoint
CREATE TABLE `sync_states` (
	`entity` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`epoch` text,
	`cursor` integer NOT NULL,
	`pulled_row_count` integer NOT NULL,
	`last_pulled_at` integer
);
