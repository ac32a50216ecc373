ALTER TYPE "public"."alert_kind" ADD VALUE 'completed';--> statement-breakpoint
CREATE TABLE "clock_taps" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"appointment_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"type" text NOT NULL,
	"entry_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"is_time_doubtful" boolean DEFAULT false NOT NULL,
	CONSTRAINT "clock_taps_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "clock_taps" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "time_corrections" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"appointment_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"origin" text NOT NULL,
	"state" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"stopped_at" timestamp(3) with time zone NOT NULL,
	"corrected_at" timestamp(3) with time zone,
	"replaced_tap_id" uuid,
	"replaced_from" timestamp(3) with time zone,
	"replaced_to" timestamp(3) with time zone,
	"seen_tap_ids" uuid[] NOT NULL,
	CONSTRAINT "time_corrections_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "time_corrections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "travel_rules" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"max_gap_minutes" integer NOT NULL,
	CONSTRAINT "travel_rules_company_id_starts_at_pk" PRIMARY KEY("company_id","starts_at")
);
--> statement-breakpoint
ALTER TABLE "travel_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "time_entries" ALTER COLUMN "appointment_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "kind" text DEFAULT 'work' NOT NULL;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "note" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "origin" text DEFAULT 'clock' NOT NULL;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "state" text DEFAULT 'counted' NOT NULL;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "flag" text;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "phone_times" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "payroll_name" text;--> statement-breakpoint
ALTER TABLE "clock_taps" ADD CONSTRAINT "clock_taps_user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_corrections" ADD CONSTRAINT "time_corrections_user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travel_rules" ADD CONSTRAINT "travel_rules_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "clock_taps_time_idx" ON "clock_taps" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "time_corrections_time_idx" ON "time_corrections" USING btree ("user_id","stopped_at");--> statement-breakpoint
CREATE INDEX "time_corrections_replaced_idx" ON "time_corrections" USING btree ("user_id","replaced_from") WHERE "time_corrections"."replaced_from" is not null;--> statement-breakpoint
CREATE INDEX "time_entries_flagged_idx" ON "time_entries" USING btree ("company_id","stopped_at") WHERE "time_entries"."flag" is not null;--> statement-breakpoint
CREATE POLICY "company_isolation" ON "clock_taps" AS PERMISSIVE FOR ALL TO public USING ("clock_taps"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "time_corrections" AS PERMISSIVE FOR ALL TO public USING ("time_corrections"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "travel_rules" AS PERMISSIVE FOR ALL TO public USING ("travel_rules"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
-- A stopped entry becomes a correction, which keeps its id and times and is counted as it was.
INSERT INTO "time_corrections" ("id", "company_id", "user_id", "kind", "appointment_id", "origin", "state", "started_at", "stopped_at", "corrected_at", "seen_tap_ids")
SELECT "id", "company_id", "user_id", 'work', "appointment_id", 'clock', 'counted', "started_at", "stopped_at", "corrected_at", '{}'
FROM "time_entries" WHERE "stopped_at" IS NOT NULL;--> statement-breakpoint
-- A running entry becomes a Start, which a Stop that is still queued on a phone will end.
INSERT INTO "clock_taps" ("id", "company_id", "user_id", "kind", "appointment_id", "type", "entry_id", "at")
SELECT gen_random_uuid(), "company_id", "user_id", 'work', "appointment_id", 'start', "id", "started_at"
FROM "time_entries" WHERE "stopped_at" IS NULL;--> statement-breakpoint
UPDATE "time_entries" SET "state" = 'running' WHERE "stopped_at" IS NULL;--> statement-breakpoint
UPDATE "time_entries" SET "flag" = 'overlong'
WHERE "corrected_at" IS NULL AND date_trunc('minute', "stopped_at") - date_trunc('minute', "started_at") > interval '12 hours';
