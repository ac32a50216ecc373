CREATE TABLE "client_imports" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"file_name" text DEFAULT '' NOT NULL,
	"actor_name" text NOT NULL,
	"added_count" integer NOT NULL,
	"removed_count" integer,
	"imported_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "client_imports_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "client_imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "merged_into_id" uuid;--> statement-breakpoint
ALTER TABLE "client_imports" ADD CONSTRAINT "client_imports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_merged_into_fk" FOREIGN KEY ("company_id","merged_into_id") REFERENCES "public"."clients"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "appointments_phone_idx" ON "appointments" USING gin (regexp_replace(client_phone, '[^0-9]', '', 'g') gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "clients_merged_into_idx" ON "clients" USING btree ("merged_into_id") WHERE "clients"."merged_into_id" is not null;--> statement-breakpoint
CREATE VIEW "public"."phone_search" AS (select id, regexp_replace(client_phone, '[^0-9]', '', 'g') as search_text from "appointments" where company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "company_isolation" ON "client_imports" AS PERMISSIVE FOR ALL TO public USING ("client_imports"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
-- Search text now has no apostrophes, and plain dashes and quotation marks. The patterns use
-- alternatives, because in a SQL_ASCII database a bracket expression matches single bytes.
CREATE FUNCTION pg_temp.remove_typography(original text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
	SELECT regexp_replace(regexp_replace(regexp_replace(
		original, '''|’|‘|ʼ|`|´', '', 'g'), '‐|‑|‒|–|—|−', '-', 'g'), '“|”|„|«|»', '"', 'g')
$$;--> statement-breakpoint
UPDATE "clients" SET "search_text" = pg_temp.remove_typography("search_text"), "sort_name" = pg_temp.remove_typography("sort_name")
	WHERE "search_text" <> pg_temp.remove_typography("search_text");--> statement-breakpoint
UPDATE "projects" SET "search_text" = pg_temp.remove_typography("search_text")
	WHERE "search_text" <> pg_temp.remove_typography("search_text");--> statement-breakpoint
UPDATE "appointments" SET "search_text" = pg_temp.remove_typography("search_text")
	WHERE "search_text" <> pg_temp.remove_typography("search_text");--> statement-breakpoint
UPDATE "activities" SET "search_text" = pg_temp.remove_typography("search_text")
	WHERE "search_text" <> pg_temp.remove_typography("search_text");--> statement-breakpoint
UPDATE "reports" SET "search_text" = pg_temp.remove_typography("search_text")
	WHERE "search_text" <> pg_temp.remove_typography("search_text");--> statement-breakpoint
DROP FUNCTION pg_temp.remove_typography;
