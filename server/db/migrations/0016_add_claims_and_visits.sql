ALTER TYPE "public"."activity_type" ADD VALUE 'claim';--> statement-breakpoint
ALTER TYPE "public"."activity_type" ADD VALUE 'assign';--> statement-breakpoint
ALTER TYPE "public"."activity_type" ADD VALUE 'release';--> statement-breakpoint
CREATE TABLE "stale_visit_days" (
	"operator_id" uuid NOT NULL,
	"day" date NOT NULL,
	"agent_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zone_visits" (
	"operator_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"day" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"is_controlled" boolean NOT NULL,
	CONSTRAINT "zone_visits_agent_id_day_zone_id_started_at_pk" PRIMARY KEY("agent_id","day","zone_id","started_at")
);
--> statement-breakpoint
DROP INDEX "queue_items_open_plate_index";--> statement-breakpoint
ALTER TABLE "queue_items" ADD COLUMN "outcome_reason" text;--> statement-breakpoint
ALTER TABLE "queue_items" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "queue_items" ADD COLUMN "assigned_to" uuid;--> statement-breakpoint
ALTER TABLE "queue_items" ADD COLUMN "assigned_by" uuid;--> statement-breakpoint
ALTER TABLE "queue_items" ADD COLUMN "assigned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "queue_items" ADD COLUMN "checked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "queue_items" ADD COLUMN "charged_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "zone_visits" ADD CONSTRAINT "zone_visits_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zone_visits" ADD CONSTRAINT "zone_visits_zone_id_operator_id_zones_id_operator_id_fk" FOREIGN KEY ("zone_id","operator_id") REFERENCES "public"."zones"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stale_visit_days_day_index" ON "stale_visit_days" USING btree ("operator_id","day","agent_id");--> statement-breakpoint
CREATE INDEX "zone_visits_day_index" ON "zone_visits" USING btree ("operator_id","day","zone_id");--> statement-breakpoint
ALTER TABLE "queue_items" ADD CONSTRAINT "queue_items_assigned_to_operator_id_users_id_operator_id_fk" FOREIGN KEY ("assigned_to","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_items" ADD CONSTRAINT "queue_items_assigned_by_operator_id_users_id_operator_id_fk" FOREIGN KEY ("assigned_by","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "queue_items_open_plate_index" ON "queue_items" USING btree ("operator_id","plate") WHERE "queue_items"."status" = 'open';--> statement-breakpoint
CREATE FUNCTION mark_visit_day_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stale_visit_days (operator_id, day, agent_id)
  SELECT DISTINCT operator_id, (at AT TIME ZONE (SELECT time_zone FROM operators WHERE id = operator_id))::date, agent_id
  FROM new_rows;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER mark_visit_day_stale AFTER INSERT ON agent_locations REFERENCING NEW TABLE AS new_rows
  EXECUTE FUNCTION mark_visit_day_stale();--> statement-breakpoint
CREATE TRIGGER mark_visit_day_stale AFTER INSERT ON checks REFERENCING NEW TABLE AS new_rows
  EXECUTE FUNCTION mark_visit_day_stale();--> statement-breakpoint
CREATE TRIGGER mark_visit_day_stale AFTER INSERT ON activity_events REFERENCING NEW TABLE AS new_rows
  EXECUTE FUNCTION mark_visit_day_stale();--> statement-breakpoint
INSERT INTO stale_visit_days (operator_id, day, agent_id)
SELECT DISTINCT operator_id, (at AT TIME ZONE time_zone)::date, agent_id
FROM activity_events JOIN operators ON operators.id = operator_id;
