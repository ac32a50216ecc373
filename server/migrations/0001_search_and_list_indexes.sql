CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
-- Locked together, because taking them one by one would deadlock with running requests.
LOCK TABLE "appointments", "participants", "activities", "reports";--> statement-breakpoint
DROP INDEX "participants_deleted_idx";--> statement-breakpoint
ALTER TABLE "participants" ADD COLUMN "deleted_at" timestamp(3) with time zone;--> statement-breakpoint
UPDATE "participants" SET "deleted_at" = "appointments"."deleted_at" FROM "appointments"
WHERE "participants"."state" = 'deleted'
	AND ("appointments"."company_id", "appointments"."id") = ("participants"."company_id", "participants"."appointment_id");--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_deletion_check" CHECK (("participants"."state" = 'deleted') = ("participants"."deleted_at" is not null));--> statement-breakpoint
CREATE INDEX "activities_search_idx" ON "activities" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "appointments_unfinished_start_idx" ON "appointments" USING btree ("company_id","starts_at") WHERE "appointments"."status" in ('planned', 'in_progress') and "appointments"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "appointments_cancelled_idx" ON "appointments" USING btree ("company_id","starts_at") WHERE "appointments"."status" = 'cancelled';--> statement-breakpoint
CREATE INDEX "appointments_search_idx" ON "appointments" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "reports_search_idx" ON "reports" USING gin ((number::text || ' ' || search_text) gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "participants_deleted_idx" ON "participants" USING btree ("user_id","deleted_at") WHERE "participants"."deleted_at" is not null;--> statement-breakpoint
CREATE VIEW "public"."activity_search" AS (select id, project_id, search_text from "activities" where company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE VIEW "public"."appointment_search" AS (select id, project_id, search_text from "appointments" where company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE VIEW "public"."report_search" AS (select id, (number::text || ' ' || search_text) as search_text from "reports" where company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
-- A user, project or client implies its company. Without these statistics the planner multiplies
-- both selectivities, expects too few rows, and sorts a company's history to fill one page.
CREATE STATISTICS "activities_company_stats" (dependencies) ON "company_id", "project_id" FROM "activities";--> statement-breakpoint
CREATE STATISTICS "activity_assignments_company_stats" (dependencies) ON "company_id", "user_id" FROM "activity_assignments";--> statement-breakpoint
CREATE STATISTICS "alerts_company_stats" (dependencies) ON "company_id", "user_id" FROM "alerts";--> statement-breakpoint
CREATE STATISTICS "appointments_company_stats" (dependencies) ON "company_id", "project_id", "client_id" FROM "appointments";--> statement-breakpoint
CREATE STATISTICS "participants_company_stats" (dependencies) ON "company_id", "user_id" FROM "participants";--> statement-breakpoint
CREATE STATISTICS "reports_company_stats" (dependencies) ON "company_id", "author_id", "project_id", "client_id" FROM "reports";--> statement-breakpoint
CREATE STATISTICS "time_entries_company_stats" (dependencies) ON "company_id", "user_id" FROM "time_entries";--> statement-breakpoint
ANALYZE "activities", "activity_assignments", "alerts", "appointments", "participants", "reports", "time_entries";
