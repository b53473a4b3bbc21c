ALTER TYPE "public"."review_reason" ADD VALUE 'flag_resolved';--> statement-breakpoint
ALTER TYPE "public"."review_reason" ADD VALUE 'observation_ended';--> statement-breakpoint
ALTER TYPE "public"."review_reason" ADD VALUE 'code_archived';--> statement-breakpoint
ALTER TYPE "public"."review_reason" ADD VALUE 'clock_changed';--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "queue_item_id" uuid;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "observation_id" uuid;--> statement-breakpoint
CREATE INDEX "queue_items_open_plate_index" ON "queue_items" USING btree ("zone_id","plate") WHERE "queue_items"."status" = 'open';