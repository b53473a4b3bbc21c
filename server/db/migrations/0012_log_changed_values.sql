CREATE TABLE "creation_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD COLUMN "old_values" json;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD COLUMN "new_values" json;--> statement-breakpoint
ALTER TABLE "creation_requests" ADD CONSTRAINT "creation_requests_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- Archiving a zone now withdraws its open flags.
UPDATE "queue_items" SET "status" = 'resolved', "outcome" = 'gone', "resolved_at" = "zones"."archived_at",
  "resolved_by" = (SELECT "user_id" FROM "audit_entries" WHERE "entity_id" = "zones"."id" AND "action" = 'archived' LIMIT 1)
FROM "zones"
WHERE "zones"."id" = "zone_id" AND "zones"."archived_at" IS NOT NULL AND "status" = 'open';
