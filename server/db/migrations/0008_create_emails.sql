CREATE TYPE "public"."email_status" AS ENUM('failed', 'retrying', 'pending', 'sent');--> statement-breakpoint
CREATE TABLE "emails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid,
	"charge_id" uuid,
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"body" jsonb NOT NULL,
	"status" "email_status" DEFAULT 'pending' NOT NULL,
	"last_error" text,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "emails" ADD CONSTRAINT "emails_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emails" ADD CONSTRAINT "emails_user_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("user_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emails" ADD CONSTRAINT "emails_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "emails_status_index" ON "emails" USING btree ("operator_id","status","created_at" DESC NULLS FIRST);--> statement-breakpoint
CREATE INDEX "emails_user_index" ON "emails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "emails_charge_index" ON "emails" USING btree ("charge_id");