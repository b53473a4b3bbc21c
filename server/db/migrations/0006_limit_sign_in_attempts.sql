ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_user_id_audience_pk";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_signed_in" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes"
  ADD COLUMN "operator_id" uuid,
  ADD COLUMN "address_hash" text DEFAULT '' NOT NULL,
  ADD COLUMN "code_length" integer DEFAULT 6 NOT NULL;--> statement-breakpoint
UPDATE "sign_in_codes" SET "operator_id" = "users"."operator_id" FROM "users" WHERE "users"."id" = "user_id";--> statement-breakpoint
ALTER TABLE "sign_in_codes"
  ALTER COLUMN "operator_id" SET NOT NULL,
  ALTER COLUMN "address_hash" DROP DEFAULT,
  ALTER COLUMN "code_length" DROP DEFAULT;--> statement-breakpoint
UPDATE "users" SET "has_signed_in" = true WHERE "id" IN (SELECT "user_id" FROM "sessions");--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("user_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_codes_user_index" ON "sign_in_codes" USING btree ("user_id");