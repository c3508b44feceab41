CREATE TABLE `day_totals` (
	`local_date` text PRIMARY KEY NOT NULL,
	`log_count` integer NOT NULL,
	`duration_sec` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercise_totals` (
	`exercise_name` text NOT NULL,
	`category` text NOT NULL,
	`log_count` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	PRIMARY KEY(`exercise_name`, `category`)
);
--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`category` text NOT NULL,
	`description` text NOT NULL,
	`suggested_minutes` integer NOT NULL,
	`is_quiet` integer NOT NULL,
	`is_standing` integer NOT NULL,
	`is_easy_on_knees` integer NOT NULL,
	`is_one_sided` integer NOT NULL,
	`is_built_in` integer NOT NULL,
	`is_hidden` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "exercise_name" CHECK(length("exercises"."name") between 1 and 40),
	CONSTRAINT "exercise_category" CHECK("exercises"."category" in ('cardio', 'strength', 'core', 'hiit', 'flexibility', 'yoga', 'balance', 'full_body')),
	CONSTRAINT "exercise_description" CHECK(length("exercises"."description") between 0 and 500),
	CONSTRAINT "exercise_minutes" CHECK("exercises"."suggested_minutes" between 1 and 60 and "exercises"."suggested_minutes" = round("exercises"."suggested_minutes"))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `exercises_custom_name` ON `exercises` (`category`,`name_key`) WHERE is_built_in = 0;--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`ended_at` integer,
	`status` text NOT NULL,
	CONSTRAINT "session_status" CHECK("sessions"."status" = case when "sessions"."ended_at" is null then 'active' else 'ended' end),
	CONSTRAINT "session_order" CHECK("sessions"."ended_at" >= "sessions"."started_at")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_one_active` ON `sessions` (`status`) WHERE status = 'active';--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`wheel_size` integer NOT NULL,
	`week_start` text NOT NULL,
	`sound_on` integer NOT NULL,
	`haptics_on` integer NOT NULL,
	`cues_on` integer NOT NULL,
	`weekly_goal` integer NOT NULL,
	`only_quiet` integer NOT NULL,
	`only_standing` integer NOT NULL,
	`only_easy_on_knees` integer NOT NULL,
	`max_minutes` integer,
	`only_categories` text NOT NULL,
	`catalog_version` integer NOT NULL,
	`last_backup_at` integer,
	CONSTRAINT "settings_only_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_wheel_size" CHECK("settings"."wheel_size" in (6, 8, 10, 12)),
	CONSTRAINT "settings_week_start" CHECK("settings"."week_start" in ('locale', 'mon', 'sun')),
	CONSTRAINT "settings_weekly_goal" CHECK("settings"."weekly_goal" in (1, 2, 3, 4, 5, 6, 7)),
	CONSTRAINT "settings_max_minutes" CHECK("settings"."max_minutes" between 1 and 60 and "settings"."max_minutes" = round("settings"."max_minutes"))
);
--> statement-breakpoint
CREATE TABLE `timer_state` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`log_id` text NOT NULL,
	`session_id` text NOT NULL,
	`slot_position` integer NOT NULL,
	`exercise_id` text,
	`exercise_name` text NOT NULL,
	`category` text NOT NULL,
	`description` text NOT NULL,
	`suggested_minutes` integer NOT NULL,
	`is_one_sided` integer NOT NULL,
	`started_at` integer NOT NULL,
	`paused_accum_ms` integer NOT NULL,
	`paused_at` integer,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "timer_only_row" CHECK("timer_state"."id" = 1),
	CONSTRAINT "timer_pauses" CHECK("timer_state"."paused_accum_ms" >= 0)
);
--> statement-breakpoint
CREATE TABLE `wheel_slots` (
	`position` integer PRIMARY KEY NOT NULL,
	`session_id` text,
	`exercise_id` text,
	`exercise_name` text NOT NULL,
	`category` text NOT NULL,
	`completed` integer NOT NULL,
	`log_id` text,
	`cycle` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "slot_position" CHECK("wheel_slots"."position" between 0 and 11 and "wheel_slots"."position" = round("wheel_slots"."position")),
	CONSTRAINT "slot_cycle" CHECK("wheel_slots"."cycle" >= 1),
	CONSTRAINT "slot_mark" CHECK(not "wheel_slots"."completed" or "wheel_slots"."log_id" is not null)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `wheel_slots_exercise_id_unique` ON `wheel_slots` (`exercise_id`);--> statement-breakpoint
CREATE TABLE `workout_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text,
	`exercise_id` text,
	`exercise_name` text NOT NULL,
	`category` text NOT NULL,
	`started_at` integer NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`local_date` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "log_name" CHECK(length("workout_logs"."exercise_name") between 1 and 40),
	CONSTRAINT "log_category" CHECK("workout_logs"."category" in ('cardio', 'strength', 'core', 'hiit', 'flexibility', 'yoga', 'balance', 'full_body')),
	CONSTRAINT "log_duration" CHECK("workout_logs"."duration_sec" between 1 and 10800 and "workout_logs"."duration_sec" = round("workout_logs"."duration_sec")),
	CONSTRAINT "log_date" CHECK("workout_logs"."local_date" is date("workout_logs"."started_at" / 1000 + "workout_logs"."utc_offset_min" * 60, 'unixepoch'))
);
--> statement-breakpoint
CREATE INDEX `logs_by_day` ON `workout_logs` (`local_date`,`started_at`);--> statement-breakpoint
CREATE INDEX `logs_by_session` ON `workout_logs` (`session_id`);--> statement-breakpoint
CREATE INDEX `logs_by_exercise` ON `workout_logs` (`exercise_id`);