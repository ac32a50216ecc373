CREATE TYPE "public"."mail_status" AS ENUM('cancelled', 'sent', 'queued', 'held', 'failed');--> statement-breakpoint
CREATE TABLE "mails" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"report_id" uuid,
	"invitation_id" uuid,
	"sender_id" uuid,
	"locale" text,
	"recipient" text NOT NULL,
	"message" text DEFAULT '' NOT NULL,
	"status" "mail_status" DEFAULT 'queued' NOT NULL,
	"obstacle" text,
	"error" text DEFAULT '' NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"report_revision" integer,
	"original_table_oid" bigint DEFAULT 'mails'::regclass::oid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"next_attempt_at" timestamp(3) with time zone NOT NULL,
	"lease_expires_at" timestamp(3) with time zone,
	"sent_at" timestamp(3) with time zone,
	CONSTRAINT "mails_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "mails" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "invitations" ALTER COLUMN "code_hash" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "gets_automatic_mail" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_report_fk" FOREIGN KEY ("company_id","report_id") REFERENCES "public"."reports"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_invitation_fk" FOREIGN KEY ("company_id","invitation_id") REFERENCES "public"."invitations"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mails_report_idx" ON "mails" USING btree ("report_id") WHERE "mails"."report_id" is not null;--> statement-breakpoint
CREATE INDEX "mails_invitation_idx" ON "mails" USING btree ("invitation_id") WHERE "mails"."invitation_id" is not null;--> statement-breakpoint
CREATE INDEX "mails_pending_idx" ON "mails" USING btree ("company_id") WHERE "mails"."status" in ('queued', 'held');--> statement-breakpoint
CREATE INDEX "mails_problem_idx" ON "mails" USING btree ("company_id","created_at") WHERE "mails"."status" in ('held', 'failed');--> statement-breakpoint
CREATE POLICY "company_isolation" ON "mails" AS PERMISSIVE FOR ALL TO public USING ("mails"."company_id" = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
-- Earlier releases sent mail at once, and kept a history entry without the recipient.
INSERT INTO "mails" ("company_id", "kind", "report_id", "sender_id", "recipient", "status", "report_revision", "created_at", "next_attempt_at", "sent_at")
SELECT "company_id", 'typed', "record_id", "actor_id", '', 'sent', 1, "changed_at", "changed_at", "changed_at"
FROM "changes" WHERE "action" = 'mailed';--> statement-breakpoint
INSERT INTO "mails" ("company_id", "kind", "invitation_id", "sender_id", "recipient", "status", "created_at", "next_attempt_at", "sent_at")
SELECT "company_id", 'invitation', "id", "inviter_id", "email", 'sent', "created_at", "created_at", "created_at"
FROM "invitations";--> statement-breakpoint
ALTER TABLE "mails" ALTER CONSTRAINT "mails_report_fk" DEFERRABLE INITIALLY DEFERRED;
