CREATE TYPE "public"."shift_end_reason" AS ENUM('user', 'idle', 'continued', 'replaced', 'timeout');--> statement-breakpoint
ALTER TYPE "public"."activity_type" ADD VALUE 'break_start';--> statement-breakpoint
ALTER TYPE "public"."activity_type" ADD VALUE 'break_end';--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"on_duty_since" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"last_record_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"end_reason" "shift_end_reason",
	"breaks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "shifts_end_check" CHECK (("shifts"."ended_at" is null) = ("shifts"."end_reason" is null))
);
--> statement-breakpoint
DROP INDEX "activity_events_shift_index";--> statement-breakpoint
ALTER TABLE "activity_events" ADD COLUMN "is_automatic" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shifts_agent_index" ON "shifts" USING btree ("agent_id","started_at","received_at","id");--> statement-breakpoint
CREATE INDEX "shifts_open_index" ON "shifts" USING btree ("operator_id","agent_id") WHERE "shifts"."ended_at" is null;--> statement-breakpoint
-- Each stored start becomes a shift. The agent's next shift event ends it, unless 12 hours without a
-- record come first. The server applies the timeout to a shift that has no later event.
INSERT INTO shifts (id, operator_id, agent_id, started_at, on_duty_since, received_at, last_record_at, ended_at, end_reason)
SELECT event.id, event.operator_id, event.agent_id, event.at, event.at, event.received_at, last_record.at,
	CASE WHEN outcome.end_reason = 'user' THEN event.next_at WHEN outcome.end_reason IS NOT NULL THEN last_record.at END,
	outcome.end_reason
FROM (
	SELECT *, lead(type) OVER agent_events AS next_type, lead(at) OVER agent_events AS next_at
	FROM activity_events
	WHERE type IN ('shift_start', 'shift_end') AND at <= now() + interval '1 minute'
	WINDOW agent_events AS (PARTITION BY agent_id ORDER BY at, received_at, id)
) event
CROSS JOIN LATERAL (
	SELECT at FROM (
		SELECT at, lead(at, 1, 'infinity') OVER (ORDER BY at) AS next_at
		FROM (
			SELECT event.at
			UNION ALL
			SELECT at FROM agent_locations
			WHERE agent_id = event.agent_id AND at > event.at AND at < coalesce(event.next_at, now())
			UNION ALL
			SELECT at FROM activity_events
			WHERE agent_id = event.agent_id AND at > event.at AND at < coalesce(event.next_at, now())
		) record_times
	) records
	WHERE next_at >= at + interval '12 hours'
	ORDER BY at LIMIT 1
) last_record
CROSS JOIN LATERAL (
	SELECT CASE
		WHEN event.next_at >= last_record.at + interval '12 hours' THEN 'timeout'
		WHEN event.next_type = 'shift_end' THEN 'user'
		WHEN event.next_type = 'shift_start' THEN 'replaced'
	END::shift_end_reason AS end_reason
) outcome
WHERE event.type = 'shift_start';
