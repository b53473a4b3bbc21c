ALTER TYPE "public"."ingest_entity" ADD VALUE 'charge_payment';--> statement-breakpoint
CREATE TABLE "charge_payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text,
	"charge_id" uuid NOT NULL,
	"amount_minor" integer NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"external_id" text,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "change_xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "cancellation_id" uuid;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "cancelled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "cancelled_by" uuid;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "cancellation_note" text;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "paid_minor" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "refund_due_minor" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "paid_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "overdue_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "erased_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "api_keys" ADD COLUMN "scopes" text[] DEFAULT '{"records"}' NOT NULL;--> statement-breakpoint
ALTER TABLE "dispute_statements" ADD COLUMN "photo_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "disputes" ADD COLUMN "holds_discount" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "disputes" ADD COLUMN "reply" text;--> statement-breakpoint
ALTER TABLE "disputes" ADD COLUMN "appeal_code" text;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "contact_phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "contact_email" text;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "appeal_instructions" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "holds_discount_in_dispute" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "payments_recorded_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "overdue_threshold" integer DEFAULT 3 NOT NULL;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "overdue_instruction" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "location_retention_days" integer;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "charge_retention_days" integer;--> statement-breakpoint
ALTER TABLE "charge_payments" ADD CONSTRAINT "charge_payments_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_payments" ADD CONSTRAINT "charge_payments_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "charge_payments_charge_index" ON "charge_payments" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "charge_payments_external_index" ON "charge_payments" USING btree ("operator_id","external_id");--> statement-breakpoint
CREATE INDEX "charges_change_index" ON "charges" USING btree ("operator_id","change_xid","id");--> statement-breakpoint
-- An existing operator's disputes work as before until it changes the setting.
UPDATE "operators" SET "holds_discount_in_dispute" = false;--> statement-breakpoint
UPDATE "charges" SET "overdue_at" = "issued_at" + make_interval(days => greatest(28, "discount_days" + 1));--> statement-breakpoint
ALTER TABLE "charges" ALTER COLUMN "overdue_at" SET NOT NULL;--> statement-breakpoint
UPDATE "charges" SET "cancelled_at" = "decided_at", "cancelled_by" = "decided_by", "cancellation_note" = "note"
FROM (
  SELECT DISTINCT ON ("charge_id") * FROM (
    SELECT "charge_id", "decided_at", "decided_by", "note" FROM "disputes" WHERE "status" = 'cancelled'
    UNION ALL
    SELECT "charge_id", "decided_at", "decided_by", "note" FROM "reviews" WHERE "status" = 'cancelled'
  ) "cases" ORDER BY "charge_id", "decided_at"
) "cancellations"
WHERE "charge_id" = "charges"."id";
