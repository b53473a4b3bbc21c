ALTER TYPE "public"."review_reason" ADD VALUE 'free_parking';--> statement-breakpoint
CREATE TABLE "suspensions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text,
	"zone_ids" uuid[] NOT NULL,
	"covers_all_zones" boolean NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "charge_photos" ALTER COLUMN "charge_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "observations" ALTER COLUMN "violation_code_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "violation_codes" ADD COLUMN "applies_at_all_times" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "violation_codes" ADD COLUMN "applies_when_authorised" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "controlled_hours" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "max_stay_minutes" integer;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "is_stay_free" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "locations" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "daily_visit_target" integer;--> statement-breakpoint
ALTER TABLE "charge_photos" ADD COLUMN "observation_id" uuid;--> statement-breakpoint
ALTER TABLE "observations" ADD COLUMN "accuracy_m" double precision;--> statement-breakpoint
ALTER TABLE "observations" ADD COLUMN "valves" jsonb;--> statement-breakpoint
ALTER TABLE "observations" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "observations" ADD COLUMN "closed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "observations" ADD CONSTRAINT "observations_operator_key" UNIQUE("id","operator_id");--> statement-breakpoint
-- Version 1.0 ended an observation at the plate's next charge.
UPDATE "observations" SET "closed_at" = coalesce("ended_at", (
	SELECT min("issued_at") FROM "charges"
	WHERE "charges"."operator_id" = "observations"."operator_id"
		AND "charges"."plate" = "observations"."plate" AND "issued_at" >= "started_at"
));--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "suspensions_end_index" ON "suspensions" USING btree ("operator_id","ends_at");--> statement-breakpoint
ALTER TABLE "charge_photos" ADD CONSTRAINT "charge_photos_observation_id_operator_id_observations_id_operator_id_fk" FOREIGN KEY ("observation_id","operator_id") REFERENCES "public"."observations"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "charge_photos_observation_index" ON "charge_photos" USING btree ("observation_id") WHERE "charge_photos"."observation_id" is not null;--> statement-breakpoint
ALTER TABLE "charge_photos" ADD CONSTRAINT "charge_photos_owner_check" CHECK (num_nonnulls("charge_photos"."charge_id", "charge_photos"."observation_id") = 1);