DROP INDEX "reports_site_idx";--> statement-breakpoint
CREATE INDEX "appointments_unlinked_idx" ON "appointments" USING btree ("company_id") WHERE (client_id is null and client_name <> '' and deleted_at is null);--> statement-breakpoint
CREATE INDEX "reports_void_idx" ON "reports" USING btree ("company_id","received_at","number") WHERE "reports"."voided_at" is not null;--> statement-breakpoint
CREATE INDEX "reports_site_idx" ON "reports" USING btree ("company_id","site_key","submitted_at","number") WHERE "reports"."site_key" is not null;