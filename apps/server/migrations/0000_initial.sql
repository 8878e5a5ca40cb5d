CREATE TABLE `accounts` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`name` text NOT NULL,
	`kind` text DEFAULT 'personal' NOT NULL,
	`type` text NOT NULL,
	`opening_balance_cents` integer DEFAULT 0 NOT NULL,
	`opened_on` text NOT NULL,
	`chosen_as_default` integer DEFAULT false NOT NULL,
	`connection_id` text,
	`bank_balance_cents` integer,
	`external_id` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `accounts_id_unique` ON `accounts` (`id`);--> statement-breakpoint
CREATE INDEX `accounts_by_user` ON `accounts` (`user_id`);--> statement-breakpoint
CREATE TABLE `alerts` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`detail` text NOT NULL,
	`created_at` integer NOT NULL,
	`read_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `alerts_id_unique` ON `alerts` (`id`);--> statement-breakpoint
CREATE INDEX `alerts_by_user` ON `alerts` (`user_id`);--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`channel` text NOT NULL,
	`thread_id` text NOT NULL,
	`started_at` integer NOT NULL,
	`day_key` text NOT NULL,
	`last_message_at` integer NOT NULL,
	`question` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `conversations_by_thread` ON `conversations` (`user_id`,`thread_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `conversations_by_day` ON `conversations` (`user_id`,`day_key`);--> statement-breakpoint
CREATE TABLE `exchanges` (
	`seq` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`message_id` text NOT NULL,
	`thread_id` text NOT NULL,
	`sent_at` integer NOT NULL,
	`text` text NOT NULL,
	`reply` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `exchanges_by_message` ON `exchanges` (`user_id`,`message_id`);--> statement-breakpoint
CREATE INDEX `exchanges_by_thread` ON `exchanges` (`user_id`,`thread_id`);--> statement-breakpoint
CREATE TABLE `learned_categories` (
	`user_id` text NOT NULL,
	`keyword` text NOT NULL,
	`type` text NOT NULL,
	`category_id` text NOT NULL,
	PRIMARY KEY(`user_id`, `keyword`, `type`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`opened_by` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `sign_in_links` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sign_in_links_by_user` ON `sign_in_links` (`user_id`);--> statement-breakpoint
CREATE TABLE `connections` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`institution_id` text NOT NULL,
	`institution_name` text NOT NULL,
	`external_id` text NOT NULL,
	`consent_url` text NOT NULL,
	`stage` text NOT NULL,
	`bank_accounts` text NOT NULL,
	`last_sync_at` integer,
	`sync_due_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `connections_id_unique` ON `connections` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `connections_external_id_unique` ON `connections` (`external_id`);--> statement-breakpoint
CREATE INDEX `connections_by_user` ON `connections` (`user_id`);--> statement-breakpoint
CREATE TABLE `imported_lines` (
	`user_id` text NOT NULL,
	`account_id` text NOT NULL,
	`external_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`date` text NOT NULL,
	`installment_number` integer,
	`wired_at` integer,
	`transaction_id` text NOT NULL,
	`synced_id` text,
	PRIMARY KEY(`account_id`, `external_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `imported_lines_by_amount` ON `imported_lines` (`user_id`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `imported_lines_by_transaction` ON `imported_lines` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `subscriptions` (
	`store` text NOT NULL,
	`external_id` text NOT NULL,
	`user_id` text NOT NULL,
	`store_product_id` text NOT NULL,
	`paid_until` integer NOT NULL,
	`renews` integer NOT NULL,
	`checked_at` integer NOT NULL,
	PRIMARY KEY(`store`, `external_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `subscriptions_by_user` ON `subscriptions` (`user_id`);--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`category_id` text NOT NULL,
	`limit_cents` integer NOT NULL,
	`alert_pct` integer DEFAULT 80 NOT NULL,
	`alerted_month` text,
	`alerted_level` text,
	`predicted_on` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `budgets_by_category` ON `budgets` (`user_id`,`category_id`);--> statement-breakpoint
CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`title` text NOT NULL,
	`starts_at` integer NOT NULL,
	`note` text,
	`source` text NOT NULL,
	`reminded` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `appointments_by_user` ON `appointments` (`user_id`,`starts_at`);--> statement-breakpoint
CREATE INDEX `appointments_to_remind` ON `appointments` (`reminded`,`starts_at`);--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`look` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `categories_by_user` ON `categories` (`user_id`);--> statement-breakpoint
CREATE TABLE `scenarios` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`name` text NOT NULL,
	`monthly_delta_cents` integer NOT NULL,
	`start_month` text NOT NULL,
	`months` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scenarios_by_user` ON `scenarios` (`user_id`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`name` text NOT NULL,
	`target_cents` integer NOT NULL,
	`saved_cents` integer DEFAULT 0 NOT NULL,
	`deadline` text NOT NULL,
	`reached_on` text,
	`warned_deadline` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `goals_by_user` ON `goals` (`user_id`);--> statement-breakpoint
CREATE TABLE `access_records` (
	`user_id` text NOT NULL,
	`address` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `access_records_by_user` ON `access_records` (`user_id`);--> statement-breakpoint
CREATE INDEX `access_records_by_age` ON `access_records` (`created_at`);--> statement-breakpoint
CREATE TABLE `consents` (
	`user_id` text NOT NULL,
	`purpose` text NOT NULL,
	`subject` text,
	`given` integer NOT NULL,
	`notice_version` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `consents_by_user` ON `consents` (`user_id`);--> statement-breakpoint
CREATE TABLE `receipts` (
	`key` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`items` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `receipts_by_user` ON `receipts` (`user_id`,`created_at`,`key`);--> statement-breakpoint
CREATE TABLE `challenges` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`week_start` text NOT NULL,
	`category_id` text NOT NULL,
	`description` text NOT NULL,
	`target_value` integer NOT NULL,
	`final_progress` integer,
	`status` text DEFAULT 'active' NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `challenges_by_week` ON `challenges` (`user_id`,`week_start`);--> statement-breakpoint
CREATE TABLE `xp_gains` (
	`seq` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`reason` text NOT NULL,
	`subject` text NOT NULL,
	`xp` integer NOT NULL,
	`earned_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `xp_gains_by_subject` ON `xp_gains` (`user_id`,`reason`,`subject`);--> statement-breakpoint
CREATE TABLE `support_tickets` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`body` text NOT NULL,
	`priority` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `support_tickets_by_user` ON `support_tickets` (`user_id`);--> statement-breakpoint
CREATE TABLE `transactions` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`type` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`date` text NOT NULL,
	`description` text NOT NULL,
	`account_id` text,
	`to_account_id` text,
	`category_id` text,
	`first_installment_id` text,
	`installment` text,
	`source` text NOT NULL,
	`external_id` text,
	`receipt_key` text,
	`ai_confidence` real,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`to_account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `transactions_id_unique` ON `transactions` (`id`);--> statement-breakpoint
CREATE INDEX `transactions_by_day` ON `transactions` (`user_id`,`deleted_at`,`date`,`seq`,`type`,`category_id`,`account_id`,`amount_cents`,`source`);--> statement-breakpoint
CREATE INDEX `transactions_by_account` ON `transactions` (`account_id`,`date`,`type`,`amount_cents`,`deleted_at`);--> statement-breakpoint
CREATE INDEX `transactions_by_destination` ON `transactions` (`to_account_id`,`date`) WHERE to_account_id is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_purchase` ON `transactions` (`first_installment_id`) WHERE first_installment_id is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_receipt` ON `transactions` (`receipt_key`) WHERE receipt_key is not null;--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`password_hash` text,
	`email_confirmed_at` integer,
	`created_at` integer NOT NULL,
	`timezone` text NOT NULL,
	`trial_ends_at` integer,
	`premium_until` integer,
	`monthly_income_cents` integer,
	`summary_hour` integer DEFAULT 8 NOT NULL,
	`summary_enabled` integer DEFAULT true NOT NULL,
	`alerts_enabled` integer DEFAULT true NOT NULL,
	`xp` integer DEFAULT 0 NOT NULL,
	`streak_days` integer DEFAULT 0 NOT NULL,
	`last_active_date` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE TABLE `whatsapp_inbox` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`number_id` text NOT NULL,
	`message_id` text NOT NULL,
	`address` text NOT NULL,
	`sent_at` integer NOT NULL,
	`quoted_id` text,
	`content` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`number_id`) REFERENCES `whatsapp_numbers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `whatsapp_inbox_by_user` ON `whatsapp_inbox` (`user_id`);--> statement-breakpoint
CREATE INDEX `whatsapp_inbox_by_number` ON `whatsapp_inbox` (`number_id`,`sent_at`);--> statement-breakpoint
CREATE TABLE `whatsapp_numbers` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`e164` text NOT NULL,
	`verified_at` integer,
	`code_hash` text,
	`code_expires_at` integer,
	`wrong_codes` integer DEFAULT 0 NOT NULL,
	`accepts_notices` integer DEFAULT false NOT NULL,
	`unreachable` integer DEFAULT false NOT NULL,
	`wa_phone` text,
	`wa_user_id` text,
	`last_wrote_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `whatsapp_numbers_id_unique` ON `whatsapp_numbers` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `whatsapp_numbers_by_user` ON `whatsapp_numbers` (`user_id`,`e164`);--> statement-breakpoint
CREATE UNIQUE INDEX `whatsapp_numbers_one_owner` ON `whatsapp_numbers` (`e164`) WHERE verified_at is not null;--> statement-breakpoint
CREATE INDEX `whatsapp_numbers_by_wa_phone` ON `whatsapp_numbers` (`wa_phone`);--> statement-breakpoint
CREATE INDEX `whatsapp_numbers_by_wa_user` ON `whatsapp_numbers` (`wa_user_id`);--> statement-breakpoint
CREATE TABLE `whatsapp_outbox` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text,
	`number_id` text,
	`queue` text NOT NULL,
	`address` text NOT NULL,
	`text` text NOT NULL,
	`buttons` text NOT NULL,
	`template` text NOT NULL,
	`window_closed` integer DEFAULT false NOT NULL,
	`answers_id` text,
	`faults` integer DEFAULT 0 NOT NULL,
	`expires_at` integer NOT NULL,
	`sent_id` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`number_id`) REFERENCES `whatsapp_numbers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `whatsapp_outbox_by_user` ON `whatsapp_outbox` (`user_id`);--> statement-breakpoint
CREATE INDEX `whatsapp_outbox_by_number` ON `whatsapp_outbox` (`number_id`);--> statement-breakpoint
CREATE INDEX `whatsapp_outbox_by_expiry` ON `whatsapp_outbox` (`expires_at`);--> statement-breakpoint
CREATE INDEX `whatsapp_outbox_by_sent_id` ON `whatsapp_outbox` (`sent_id`,`queue`,`address`);--> statement-breakpoint
CREATE TABLE `whatsapp_tallies` (
	`key` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `whatsapp_tallies_by_expiry` ON `whatsapp_tallies` (`expires_at`);--> statement-breakpoint
CREATE TABLE `job_runs` (
	`job` text PRIMARY KEY NOT NULL,
	`ran_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `user_job_runs` (
	`user_id` text NOT NULL,
	`job` text NOT NULL,
	`ran_on` text NOT NULL,
	PRIMARY KEY(`user_id`, `job`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
