ALTER TYPE "public"."activity_type" ADD VALUE 'service';--> statement-breakpoint
ALTER TYPE "public"."review_reason" ADD VALUE 'correction';--> statement-breakpoint
CREATE SEQUENCE "public"."officer_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 101 CACHE 1;--> statement-breakpoint
CREATE TABLE "charge_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text,
	"charge_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice_terms" (
	"operator_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"terms" jsonb NOT NULL,
	CONSTRAINT "notice_terms_operator_id_hash_pk" PRIMARY KEY("operator_id","hash")
);
--> statement-breakpoint
CREATE TABLE "service_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text,
	"charge_id" uuid NOT NULL,
	"method" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"photo_ids" uuid[] NOT NULL
);
--> statement-breakpoint
DROP INDEX "charges_reference_index";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "officer_number" text DEFAULT nextval('officer_numbers')::text NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "kind" text DEFAULT 'charge' NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "is_suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "replaces_charge_id" uuid;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "replaced_by_charge_id" uuid;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "terms_hash" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "officer_number" text;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "location" text;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "registration_expiry" text;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "vin_suffix" text;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "notice_format" jsonb DEFAULT '{"title":"PARKING CHARGE NOTICE","issuerLabel":"Creditor","zoneLabel":"Zone","issueTimeLabel":"Issued","violationLabel":"Violation","amountLabel":"Amount due","paymentInstructions":"","paymentDays":null,"countsIssueDay":false,"hasRegistrationFields":false}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "charge_notes" ADD CONSTRAINT "charge_notes_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_notes" ADD CONSTRAINT "charge_notes_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_notes" ADD CONSTRAINT "charge_notes_user_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("user_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_terms" ADD CONSTRAINT "notice_terms_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "charge_notes_charge_index" ON "charge_notes" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "service_records_charge_index" ON "service_records" USING btree ("charge_id","at");--> statement-breakpoint
CREATE INDEX "charges_reference_prefix_index" ON "charges" USING btree ("reference" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "charges_plate_prefix_index" ON "charges" USING btree (translate(plate, 'OQÒÓÔÕÖØŐΟОILÌÍÎÏĪİŁΙІZŹŻŽΖЗSŚŞŠȘЅBΒВÀÁÂÃÄÅĀĂĄΑАÇĆČСÐĎĐÈÉÊËĒĖĘĚΕЕĞΗНЈΚКΜМÑŃŇΝΡРŘŤȚΤТÙÚÛÜŪŮŰΧХÝΥУ', '0000000000011111111111222223555555888AAAAAAAAAAACCCCDDDEEEEEEEEEEGHHJKKMMNNNNPPRTTTTUUUUUUUXXYYY') text_pattern_ops);--> statement-breakpoint
-- Existing charges keep today's wording.
INSERT INTO "notice_terms" ("operator_id", "hash", "terms")
SELECT "id", '', "notice_format" || jsonb_build_object('operatorName', "name",
	'postalAddress', "postal_address", 'wording', "notice_wording", 'portalUrl', null, 'homeRegion', null)
FROM "operators";--> statement-breakpoint
UPDATE "charges" SET "kind" = 'warning' WHERE "amount_minor" = 0;
