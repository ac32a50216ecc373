CREATE TYPE "public"."work_request_reason" AS ENUM('new', 'return_visit', 'no_access', 'waiting_for_parts', 'postponed');--> statement-breakpoint
CREATE TYPE "public"."work_request_status" AS ENUM('open', 'booked', 'deleted');--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"appointment_id" uuid,
	"series_id" uuid,
	"work_request_id" uuid,
	"client_id" uuid,
	"name" text NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"hash" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "attachments_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "attachments_owner_check" CHECK (num_nonnulls(appointment_id, series_id, work_request_id, client_id) = 1)
);
--> statement-breakpoint
ALTER TABLE "attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "follow_up_notes" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"work_request_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"reason" "work_request_reason" NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "follow_up_notes_company_id_work_request_id_id_pk" PRIMARY KEY("company_id","work_request_id","id")
);
--> statement-breakpoint
ALTER TABLE "follow_up_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "work_requests" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"status" "work_request_status" DEFAULT 'open' NOT NULL,
	"reason" "work_request_reason" DEFAULT 'new' NOT NULL,
	"source_appointment_id" uuid,
	"appointment_id" uuid,
	"booking_id" uuid,
	"title" text NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"duration_minutes" integer NOT NULL,
	"due_date" date,
	"named_template_id" uuid,
	"project_id" uuid,
	"client_id" uuid,
	"client_name" text DEFAULT '' NOT NULL,
	"client_phone" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"opened_at" timestamp(3) with time zone NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "work_requests_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "work_requests_source_key" UNIQUE("source_appointment_id","company_id"),
	CONSTRAINT "work_requests_appointment_key" UNIQUE("appointment_id","company_id")
);
--> statement-breakpoint
ALTER TABLE "work_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_appointment_fk" FOREIGN KEY ("company_id","appointment_id") REFERENCES "public"."appointments"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_series_fk" FOREIGN KEY ("company_id","series_id") REFERENCES "public"."series"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_request_fk" FOREIGN KEY ("company_id","work_request_id") REFERENCES "public"."work_requests"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_client_fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_notes" ADD CONSTRAINT "follow_up_notes_request_fk" FOREIGN KEY ("company_id","work_request_id") REFERENCES "public"."work_requests"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_notes" ADD CONSTRAINT "follow_up_notes_author_fk" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."users"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_requests" ADD CONSTRAINT "work_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_requests" ADD CONSTRAINT "work_requests_source_fk" FOREIGN KEY ("company_id","source_appointment_id") REFERENCES "public"."appointments"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_requests" ADD CONSTRAINT "work_requests_appointment_fk" FOREIGN KEY ("company_id","appointment_id") REFERENCES "public"."appointments"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_requests" ADD CONSTRAINT "work_requests_project_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_requests" ADD CONSTRAINT "work_requests_client_fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_requests" ADD CONSTRAINT "work_requests_named_template_fk" FOREIGN KEY ("company_id","named_template_id") REFERENCES "public"."named_templates"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_appointment_idx" ON "attachments" USING btree ("appointment_id") WHERE "attachments"."appointment_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_series_idx" ON "attachments" USING btree ("series_id") WHERE "attachments"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_request_idx" ON "attachments" USING btree ("work_request_id") WHERE "attachments"."work_request_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_client_idx" ON "attachments" USING btree ("client_id") WHERE "attachments"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "work_requests_open_idx" ON "work_requests" USING btree ("company_id","opened_at","id") WHERE "work_requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "work_requests_client_idx" ON "work_requests" USING btree ("client_id") WHERE "work_requests"."client_id" is not null;--> statement-breakpoint
CREATE POLICY "company_isolation" ON "attachments" AS PERMISSIVE FOR ALL TO public USING ("attachments"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "follow_up_notes" AS PERMISSIVE FOR ALL TO public USING ("follow_up_notes"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "work_requests" AS PERMISSIVE FOR ALL TO public USING ("work_requests"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
ALTER TABLE "attachments" ALTER COLUMN "content" SET STORAGE EXTERNAL;
