CREATE TABLE "report_corrections" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"heading" json NOT NULL,
	"values" json NOT NULL,
	"reason" text NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "report_corrections_company_id_report_id_id_pk" PRIMARY KEY("company_id","report_id","id")
);
--> statement-breakpoint
ALTER TABLE "report_corrections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "named_templates" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"duration_minutes" integer,
	"is_default" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "named_templates_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "named_templates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "templates" DROP CONSTRAINT "templates_version_key";--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "named_template_id" uuid;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "named_template_id" uuid;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "shares_earlier_reports" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "site_key" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "named_template_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "submitted_heading" json;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "corrected_values" json;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "flagged_labels" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "lost_photos" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "flag_cleared_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "corrected_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "voided_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "voided_by_name" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "void_reason" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "templates" ADD COLUMN "named_template_id" uuid;--> statement-breakpoint
-- Each company's versions become those of its default template.
INSERT INTO "named_templates" ("company_id", "name", "is_default") SELECT "id", 'Work report', true FROM "companies";--> statement-breakpoint
UPDATE "templates" SET "named_template_id" = "named"."id" FROM "named_templates" AS "named" WHERE "named"."company_id" = "templates"."company_id";--> statement-breakpoint
-- Building the search index again is faster than updating it for every row.
DROP INDEX "reports_search_idx";--> statement-breakpoint
-- Files each report under its appointment's current project, client and site.
UPDATE "reports" SET "named_template_id" = "named"."id", "project_id" = "appointments"."project_id", "client_id" = "client"."id",
	"site_key" = encode(sha256(convert_to(regexp_replace(
		lower(coalesce("client"."id"::text, nullif("client"."name", '')) || ' @ ' || "appointments"."address" || ' '), '[[:space:],.]+', ' ', 'g'
	), 'UTF8')), 'base64')
FROM "appointments"
	JOIN "named_templates" AS "named" ON "named"."company_id" = "appointments"."company_id"
	LEFT JOIN "projects" ON ("projects"."company_id", "projects"."id") = ("appointments"."company_id", "appointments"."project_id")
	CROSS JOIN LATERAL (SELECT
		coalesce("appointments"."client_id", CASE WHEN "appointments"."client_name" = '' THEN "projects"."client_id" END) AS "id",
		coalesce(nullif("appointments"."client_name", ''), "projects"."client") AS "name"
	) AS "client"
WHERE ("appointments"."company_id", "appointments"."id") = ("reports"."company_id", "reports"."appointment_id");--> statement-breakpoint
CREATE INDEX "reports_search_idx" ON "reports" USING gin ((number::text || ' ' || search_text) gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "named_template_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "templates" ALTER COLUMN "named_template_id" SET NOT NULL;--> statement-breakpoint
CREATE STATISTICS "reports_named_template_stats" (dependencies) ON "company_id", "named_template_id" FROM "reports";--> statement-breakpoint
ANALYZE "reports";--> statement-breakpoint
ALTER TABLE "report_corrections" ADD CONSTRAINT "report_corrections_report_fk" FOREIGN KEY ("company_id","report_id") REFERENCES "public"."reports"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "named_templates" ADD CONSTRAINT "named_templates_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "named_templates_default_key" ON "named_templates" USING btree ("company_id") WHERE "named_templates"."is_default";--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_named_template_fk" FOREIGN KEY ("company_id","named_template_id") REFERENCES "public"."named_templates"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_named_template_fk" FOREIGN KEY ("company_id","named_template_id") REFERENCES "public"."named_templates"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_named_template_fk" FOREIGN KEY ("company_id","named_template_id") REFERENCES "public"."named_templates"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_named_template_idx" ON "reports" USING btree ("named_template_id","received_at","number");--> statement-breakpoint
CREATE INDEX "reports_flagged_idx" ON "reports" USING btree ("company_id","received_at","number") WHERE (flagged_labels <> '{}' and flag_cleared_at is null and voided_at is null);--> statement-breakpoint
CREATE INDEX "reports_site_idx" ON "reports" USING btree ("company_id","site_key","submitted_at") WHERE "reports"."site_key" is not null;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_version_key" UNIQUE("company_id","named_template_id","version");--> statement-breakpoint
CREATE POLICY "company_isolation" ON "report_corrections" AS PERMISSIVE FOR ALL TO public USING ("report_corrections"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "named_templates" AS PERMISSIVE FOR ALL TO public USING ("named_templates"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));