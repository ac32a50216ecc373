CREATE TABLE "purged_accounts" (
	"user_id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "purged_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "processed_actions" ADD COLUMN "stored_at" timestamp(3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "storage_quota_bytes" bigint;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "suspended_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "delivery_ends_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pending_email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "invitation_code_hash" text;--> statement-breakpoint
CREATE INDEX "alerts_read_at_idx" ON "alerts" USING btree ("read_at") WHERE "alerts"."read_at" is not null;--> statement-breakpoint
CREATE INDEX "processed_actions_stored_at_idx" ON "processed_actions" USING btree ("stored_at");--> statement-breakpoint
CREATE INDEX "users_email_idx" ON "users" USING btree (lower("email"));--> statement-breakpoint
CREATE INDEX "users_deleted_idx" ON "users" USING btree ("id") WHERE "users"."deleted_at" is not null;