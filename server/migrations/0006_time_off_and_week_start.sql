CREATE TABLE "time_off" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"start_time" text,
	"end_time" text,
	"note" text DEFAULT '' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "time_off_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "time_off" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "detail" text;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "detail_value" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "removed_item_ids" uuid[];--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "week_starts_on" smallint DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "time_off_date_idx" ON "time_off" USING btree ("company_id","first_date");--> statement-breakpoint
CREATE INDEX "alerts_unseen_removals_idx" ON "alerts" USING btree ("company_id") WHERE "alerts"."read_at" is null and "alerts"."removed_item_ids" is not null;--> statement-breakpoint
CREATE POLICY "company_isolation" ON "time_off" AS PERMISSIVE FOR ALL TO public USING ("time_off"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));