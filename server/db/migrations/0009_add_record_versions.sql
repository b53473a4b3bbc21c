CREATE TABLE "ingest_rejected_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"api_key_id" uuid NOT NULL,
	"entity" "ingest_entity" NOT NULL,
	"external_id" text,
	"plate" text,
	"field" text NOT NULL,
	"message" text NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorisation_versions" (
	"operator_id" uuid NOT NULL,
	"list" text NOT NULL,
	"record_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"plate" text NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	"stored_row" jsonb NOT NULL,
	CONSTRAINT "authorisation_versions_record_id_version_pk" PRIMARY KEY("record_id","version")
);
--> statement-breakpoint
ALTER TABLE "permits" DROP CONSTRAINT "permits_zones_check";--> statement-breakpoint
ALTER TABLE "whitelist_entries" DROP CONSTRAINT "whitelist_entries_zones_check";--> statement-breakpoint
ALTER TABLE "payment_sessions" ALTER COLUMN "paid_until" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" ALTER COLUMN "zone_ids" SET DEFAULT '{}';--> statement-breakpoint
ALTER TABLE "whitelist_entries" ALTER COLUMN "zone_ids" SET DEFAULT '{}';--> statement-breakpoint
ALTER TABLE "zones" ALTER COLUMN "violation_code_ids" SET DEFAULT '{}';--> statement-breakpoint
ALTER TABLE "payment_sessions" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "payment_sessions" ADD COLUMN "updated_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payment_sessions" ADD COLUMN "source" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "updated_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "source" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "covers_all_zones" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "was_in_all_zones" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "permits" ADD COLUMN "number" text;--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD COLUMN "updated_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD COLUMN "source" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD COLUMN "covers_all_zones" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD COLUMN "was_in_all_zones" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD COLUMN "valid_from" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "allows_all_codes" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "provider_codes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "api_keys" ADD COLUMN "last_delivery" jsonb;--> statement-breakpoint
ALTER TABLE "ingest_receipts" ADD COLUMN "other_hashes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "ingest_receipts" ADD COLUMN "updated_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "ingest_rejected_items" ADD CONSTRAINT "ingest_rejected_items_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ingest_rejected_items" ADD CONSTRAINT "ingest_rejected_items_api_key_id_api_keys_id_fk" FOREIGN KEY ("api_key_id") REFERENCES "public"."api_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorisation_versions" ADD CONSTRAINT "authorisation_versions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ingest_rejected_items_key_index" ON "ingest_rejected_items" USING btree ("api_key_id","received_at");--> statement-breakpoint
CREATE INDEX "authorisation_versions_plate_index" ON "authorisation_versions" USING btree ("operator_id","plate","replaced_at");--> statement-breakpoint
CREATE INDEX "permits_number_index" ON "permits" USING btree ("operator_id","number") WHERE "permits"."number" is not null;--> statement-breakpoint
ALTER TABLE "permits" ADD CONSTRAINT "permits_zones_check" CHECK ("permits"."covers_all_zones" = (cardinality("permits"."zone_ids") = 0));--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD CONSTRAINT "whitelist_entries_zones_check" CHECK ("whitelist_entries"."covers_all_zones" = (cardinality("whitelist_entries"."zone_ids") = 0));--> statement-breakpoint
-- A zone that listed every current code also received new ones, so it allows all codes.
UPDATE zones SET allows_all_codes = violation_code_ids @> ARRAY(
  SELECT id FROM violation_codes WHERE operator_id = zones.operator_id AND archived_at IS NULL);
--> statement-breakpoint
UPDATE zones SET violation_code_ids = '{}' WHERE allows_all_codes;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_codes_check" CHECK (not "zones"."allows_all_codes" or cardinality("zones"."violation_code_ids") = 0);--> statement-breakpoint
CREATE OR REPLACE FUNCTION add_former_zone_ids() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.former_zone_ids := ARRAY(
    SELECT unnest(OLD.former_zone_ids || OLD.zone_ids) EXCEPT SELECT unnest(NEW.zone_ids));
  NEW.was_in_all_zones := OLD.was_in_all_zones OR OLD.covers_all_zones;
  RETURN NEW;
END
$$;
--> statement-breakpoint
-- An existing whitelist entry starts when it was added.
UPDATE whitelist_entries SET valid_from = least(created_at, valid_to);
