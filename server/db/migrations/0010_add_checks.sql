CREATE TYPE "public"."check_source" AS ENUM('scan', 'keyboard');--> statement-breakpoint
CREATE TYPE "public"."verdict" AS ENUM('authorised', 'not_authorised', 'unknown');--> statement-breakpoint
CREATE TABLE "checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"agent_id" uuid NOT NULL,
	"zone_id" uuid,
	"plate" text,
	"verdict" "verdict" NOT NULL,
	"source" "check_source" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	CONSTRAINT "checks_coordinates_check" CHECK (("checks"."lat" is null) = ("checks"."lng" is null) and abs("checks"."lat") <= 90 and abs("checks"."lng") <= 180)
);
--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_zone_id_operator_id_zones_id_operator_id_fk" FOREIGN KEY ("zone_id","operator_id") REFERENCES "public"."zones"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "checks_agent_index" ON "checks" USING btree ("agent_id","at");--> statement-breakpoint
CREATE INDEX "checks_plate_index" ON "checks" USING btree ("operator_id","plate","at") WHERE "checks"."plate" is not null;