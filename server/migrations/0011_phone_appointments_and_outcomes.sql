ALTER TABLE "appointments" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "awaits_review" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "outcome" text;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "outcome_note" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "client" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_author_fk" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."users"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "appointments_review_idx" ON "appointments" USING btree ("company_id","starts_at") WHERE "appointments"."awaits_review" and "appointments"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "appointments_author_idx" ON "appointments" USING btree ("author_id") WHERE "appointments"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "alerts_unread_idx" ON "alerts" USING btree ("user_id","created_at") WHERE "alerts"."read_at" is null;--> statement-breakpoint
UPDATE "alerts" SET "client" = coalesce(nullif("appointments"."client_name", ''), "projects"."client", '')
FROM "appointments"
LEFT JOIN "projects" ON ("projects"."company_id", "projects"."id") = ("appointments"."company_id", "appointments"."project_id")
WHERE ("appointments"."company_id", "appointments"."id") = ("alerts"."company_id", "alerts"."item_id")
	AND "alerts"."read_at" IS NULL;
