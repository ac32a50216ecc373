CREATE TABLE "occurrences" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"series_id" uuid NOT NULL,
	"appointment_id" uuid,
	"position" integer NOT NULL,
	"date" date NOT NULL,
	"pattern" jsonb NOT NULL,
	"is_in_pattern" boolean NOT NULL,
	"is_skipped" boolean NOT NULL,
	"series_values" jsonb NOT NULL,
	CONSTRAINT "occurrences_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "occurrences_appointment_key" UNIQUE("appointment_id","company_id")
);
--> statement-breakpoint
ALTER TABLE "occurrences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "series" ALTER COLUMN "unit" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ALTER COLUMN "interval" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "until" date;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "next_date" date;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "skip_closed_days" boolean;--> statement-breakpoint
ALTER TABLE "occurrences" ADD CONSTRAINT "occurrences_series_fk" FOREIGN KEY ("company_id","series_id") REFERENCES "public"."series"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrences" ADD CONSTRAINT "occurrences_appointment_fk" FOREIGN KEY ("company_id","appointment_id") REFERENCES "public"."appointments"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "occurrences_position_idx" ON "occurrences" USING btree ("series_id","position");--> statement-breakpoint
CREATE INDEX "occurrences_date_idx" ON "occurrences" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "series_next_date_idx" ON "series" USING btree ("next_date") WHERE "series"."next_date" is not null;--> statement-breakpoint
CREATE POLICY "company_isolation" ON "occurrences" AS PERMISSIVE FOR ALL TO public USING ("occurrences"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));