CREATE TABLE "recovery_notices" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"user_ids" uuid[] NOT NULL,
	"report_count" integer DEFAULT 0 NOT NULL,
	"renumbered_count" integer DEFAULT 0 NOT NULL,
	"appointment_count" integer DEFAULT 0 NOT NULL,
	"template_count" integer DEFAULT 0 NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "recovery_notices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "templates" DROP CONSTRAINT "templates_version_key";--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "recovered_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "recovered_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "original_number" integer;--> statement-breakpoint
ALTER TABLE "templates" ADD COLUMN "recovered_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "recovery_notices" ADD CONSTRAINT "recovery_notices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_recovered_idx" ON "reports" USING btree ("company_id","original_number") WHERE "reports"."recovered_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "templates_saved_version_key" ON "templates" USING btree ("company_id","named_template_id","version") WHERE "templates"."recovered_at" is null;--> statement-breakpoint
CREATE INDEX "templates_current_idx" ON "templates" USING btree ("company_id","named_template_id","recovered_at" NULLS FIRST,"version" DESC NULLS FIRST);--> statement-breakpoint
CREATE POLICY "company_isolation" ON "recovery_notices" AS PERMISSIVE FOR ALL TO public USING ("recovery_notices"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));