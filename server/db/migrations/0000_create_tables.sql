CREATE TYPE "public"."role" AS ENUM('officer', 'supervisor');--> statement-breakpoint
CREATE TYPE "public"."activity_type" AS ENUM('shift_start', 'shift_end', 'pin', 'charge', 'print', 'resolve');--> statement-breakpoint
CREATE TYPE "public"."charge_status" AS ENUM('issued', 'disputed', 'upheld', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."audience" AS ENUM('phone', 'console');--> statement-breakpoint
CREATE TYPE "public"."dispute_status" AS ENUM('open', 'upheld', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."review_reason" AS ENUM('late_authorisation', 'override', 'duplicate_charge', 'amount_mismatch', 'zone_unassigned', 'void_request');--> statement-breakpoint
CREATE TYPE "public"."review_status" AS ENUM('open', 'confirmed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."ingest_entity" AS ENUM('payment_session', 'permit', 'flag', 'dispute');--> statement-breakpoint
CREATE TYPE "public"."queue_outcome" AS ENUM('charged', 'gone', 'authorised');--> statement-breakpoint
CREATE TYPE "public"."queue_status" AS ENUM('open', 'resolved');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" "role",
	"is_administrator" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_operator_key" UNIQUE("operator_id","id"),
	CONSTRAINT "users_email_check" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "zone_assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"assigned_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"unassigned_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "activity_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text,
	"agent_id" uuid NOT NULL,
	"type" "activity_type" NOT NULL,
	"ref_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agent_locations" (
	"operator_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" real NOT NULL,
	CONSTRAINT "agent_locations_agent_id_at_pk" PRIMARY KEY("agent_id","at")
);
--> statement-breakpoint
CREATE TABLE "sweep_pins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"payload_hash" text,
	"agent_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sweep_pins_coordinates_check" CHECK (("sweep_pins"."lat" is null) = ("sweep_pins"."lng" is null) and abs("sweep_pins"."lat") <= 90 and abs("sweep_pins"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid,
	"action" text NOT NULL,
	"summary" text NOT NULL,
	"changed_fields" text[] DEFAULT '{}' NOT NULL,
	"at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"change_xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"plate" text NOT NULL,
	"folded_plate" text GENERATED ALWAYS AS (translate(plate, 'OILBSZ', '011852')) STORED NOT NULL,
	"former_zone_ids" uuid[] DEFAULT '{}' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"external_id" text,
	"zone_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"paid_until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payment_sessions_external_key" UNIQUE("operator_id","external_id"),
	CONSTRAINT "payment_sessions_period_check" CHECK ("payment_sessions"."started_at" <= "payment_sessions"."paid_until"),
	CONSTRAINT "payment_sessions_coordinates_check" CHECK (("payment_sessions"."lat" is null) = ("payment_sessions"."lng" is null) and abs("payment_sessions"."lat") <= 90 and abs("payment_sessions"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "permits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"change_xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"plate" text NOT NULL,
	"folded_plate" text GENERATED ALWAYS AS (translate(plate, 'OILBSZ', '011852')) STORED NOT NULL,
	"former_zone_ids" uuid[] DEFAULT '{}' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"external_id" text,
	"region" text NOT NULL,
	"zone_ids" uuid[] NOT NULL,
	"type" text NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_to" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "permits_external_key" UNIQUE("operator_id","external_id"),
	CONSTRAINT "permits_zones_check" CHECK (cardinality("permits"."zone_ids") > 0),
	CONSTRAINT "permits_period_check" CHECK ("permits"."valid_from" <= "permits"."valid_to"),
	CONSTRAINT "permits_coordinates_check" CHECK (("permits"."lat" is null) = ("permits"."lng" is null) and abs("permits"."lat") <= 90 and abs("permits"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "violation_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"change_xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"code" text NOT NULL,
	"description" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"observation_minutes" integer,
	CONSTRAINT "violation_codes_operator_key" UNIQUE("operator_id","id"),
	CONSTRAINT "violation_codes_amount_check" CHECK ("violation_codes"."amount_minor" >= 0)
);
--> statement-breakpoint
CREATE TABLE "whitelist_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"change_xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"plate" text NOT NULL,
	"folded_plate" text GENERATED ALWAYS AS (translate(plate, 'OILBSZ', '011852')) STORED NOT NULL,
	"former_zone_ids" uuid[] DEFAULT '{}' NOT NULL,
	"region" text NOT NULL,
	"zone_ids" uuid[] NOT NULL,
	"reason" text NOT NULL,
	"valid_to" timestamp (3) with time zone,
	CONSTRAINT "whitelist_entries_zones_check" CHECK (cardinality("whitelist_entries"."zone_ids") > 0)
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"change_xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"name" text NOT NULL,
	"polygon" jsonb NOT NULL,
	"violation_code_ids" uuid[] NOT NULL,
	"grace_period_minutes" integer DEFAULT 10 NOT NULL,
	CONSTRAINT "zones_operator_key" UNIQUE("operator_id","id")
);
--> statement-breakpoint
CREATE TABLE "charge_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text,
	"charge_id" uuid NOT NULL,
	"remote_key" text NOT NULL,
	"sha256" text NOT NULL,
	"media_type" text NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charge_prints" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text,
	"charge_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"printed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"payload_hash" text,
	"agent_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"status" charge_status DEFAULT 'issued' NOT NULL,
	"plate" text NOT NULL,
	"region" text NOT NULL,
	"make" text NOT NULL,
	"model" text,
	"colour" text NOT NULL,
	"body_type" text NOT NULL,
	"violation_code_id" uuid NOT NULL,
	"violation_code" text NOT NULL,
	"violation_description" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"discount_percent" integer,
	"discount_days" integer,
	"zone_id" uuid NOT NULL,
	"zone_name" text NOT NULL,
	"zone_source" text,
	"accuracy_m" double precision,
	"position_at" timestamp (3) with time zone,
	"observed_from" timestamp (3) with time zone,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"notes" text,
	"override_reason" text,
	"advisories" text[] NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	CONSTRAINT "charges_operator_key" UNIQUE("id","operator_id"),
	CONSTRAINT "charges_amount_check" CHECK ("charges"."amount_minor" >= 0),
	CONSTRAINT "charges_photos_check" CHECK (cardinality("charges"."photo_ids") between 1 and 6),
	CONSTRAINT "charges_coordinates_check" CHECK (("charges"."lat" is null) = ("charges"."lng" is null) and abs("charges"."lat") <= 90 and abs("charges"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_prefix" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_hash_key" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"audience" "audience" NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"user_id" uuid NOT NULL,
	"audience" "audience" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_user_id_audience_pk" PRIMARY KEY("user_id","audience")
);
--> statement-breakpoint
CREATE TABLE "dispute_statements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"dispute_id" uuid NOT NULL,
	"statement" text NOT NULL,
	"motorist_email" text,
	"submitted_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"decision_id" uuid,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"note" text,
	"charge_id" uuid NOT NULL,
	"status" "dispute_status" DEFAULT 'open' NOT NULL,
	"submitted_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	CONSTRAINT "disputes_charge_key" UNIQUE("charge_id"),
	CONSTRAINT "disputes_operator_key" UNIQUE("id","operator_id"),
	CONSTRAINT "disputes_decision_key" UNIQUE("operator_id","decision_id"),
	CONSTRAINT "disputes_decision_check" CHECK (("disputes"."status" = 'open') = ("disputes"."decided_at" is null))
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"decision_id" uuid,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"note" text,
	"payload_hash" text,
	"charge_id" uuid NOT NULL,
	"reason" "review_reason" NOT NULL,
	"detail" text,
	"status" "review_status" DEFAULT 'open' NOT NULL,
	"opened_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	CONSTRAINT "reviews_decision_key" UNIQUE("operator_id","decision_id"),
	CONSTRAINT "reviews_decision_check" CHECK (("reviews"."status" = 'open') = ("reviews"."decided_at" is null))
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"app_version" text,
	"registered_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diagnostic_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"payload_hash" text,
	"platform" text NOT NULL,
	"app_version" text NOT NULL,
	"error_name" text NOT NULL,
	"stack_frames" text[] NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ingest_receipts" (
	"operator_id" uuid NOT NULL,
	"entity" "ingest_entity" NOT NULL,
	"external_id" text NOT NULL,
	"payload_hash" text NOT NULL,
	CONSTRAINT "ingest_receipts_operator_id_entity_external_id_pk" PRIMARY KEY("operator_id","entity","external_id")
);
--> statement-breakpoint
CREATE TABLE "observations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"payload_hash" text,
	"agent_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"region" text NOT NULL,
	"zone_id" uuid NOT NULL,
	"violation_code_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "observations_coordinates_check" CHECK (("observations"."lat" is null) = ("observations"."lng" is null) and abs("observations"."lat") <= 90 and abs("observations"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"postal_address" text DEFAULT '' NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"default_region" text NOT NULL,
	"portal_url" text,
	"payment_url" text,
	"discount_percent" integer,
	"discount_days" integer,
	"notice_wording" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	CONSTRAINT "operators_discount_check" CHECK (("operators"."discount_percent" is null) = ("operators"."discount_days" is null))
);
--> statement-breakpoint
CREATE TABLE "queue_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"external_id" text,
	"plate" text NOT NULL,
	"zone_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"flagged_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"status" "queue_status" DEFAULT 'open' NOT NULL,
	"resolution_id" uuid,
	"resolved_by" uuid,
	"resolved_at" timestamp (3) with time zone,
	"outcome" "queue_outcome",
	"charge_id" uuid,
	CONSTRAINT "queue_items_resolution_key" UNIQUE("resolution_id"),
	CONSTRAINT "queue_items_external_key" UNIQUE("operator_id","external_id"),
	CONSTRAINT "queue_items_resolution_check" CHECK (("queue_items"."status" = 'open') = ("queue_items"."outcome" is null)),
	CONSTRAINT "queue_items_charge_check" CHECK (("queue_items"."outcome" = 'charged') = ("queue_items"."charge_id" is not null)),
	CONSTRAINT "queue_items_coordinates_check" CHECK (("queue_items"."lat" is null) = ("queue_items"."lng" is null) and abs("queue_items"."lat") <= 90 and abs("queue_items"."lng") <= 180)
);
--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zone_assignments" ADD CONSTRAINT "zone_assignments_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zone_assignments" ADD CONSTRAINT "zone_assignments_user_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("user_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zone_assignments" ADD CONSTRAINT "zone_assignments_zone_id_operator_id_zones_id_operator_id_fk" FOREIGN KEY ("zone_id","operator_id") REFERENCES "public"."zones"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_locations" ADD CONSTRAINT "agent_locations_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sweep_pins" ADD CONSTRAINT "sweep_pins_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sweep_pins" ADD CONSTRAINT "sweep_pins_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sweep_pins" ADD CONSTRAINT "sweep_pins_zone_id_operator_id_zones_id_operator_id_fk" FOREIGN KEY ("zone_id","operator_id") REFERENCES "public"."zones"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_user_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("user_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_sessions" ADD CONSTRAINT "payment_sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_sessions" ADD CONSTRAINT "payment_sessions_zone_id_operator_id_zones_id_operator_id_fk" FOREIGN KEY ("zone_id","operator_id") REFERENCES "public"."zones"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permits" ADD CONSTRAINT "permits_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violation_codes" ADD CONSTRAINT "violation_codes_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "whitelist_entries" ADD CONSTRAINT "whitelist_entries_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_photos" ADD CONSTRAINT "charge_photos_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_photos" ADD CONSTRAINT "charge_photos_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_prints" ADD CONSTRAINT "charge_prints_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_prints" ADD CONSTRAINT "charge_prints_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_prints" ADD CONSTRAINT "charge_prints_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_zone_id_operator_id_zones_id_operator_id_fk" FOREIGN KEY ("zone_id","operator_id") REFERENCES "public"."zones"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_violation_code_id_operator_id_violation_codes_id_operator_id_fk" FOREIGN KEY ("violation_code_id","operator_id") REFERENCES "public"."violation_codes"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_created_by_operator_id_users_id_operator_id_fk" FOREIGN KEY ("created_by","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("user_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_statements" ADD CONSTRAINT "dispute_statements_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_statements" ADD CONSTRAINT "dispute_statements_dispute_id_operator_id_disputes_id_operator_id_fk" FOREIGN KEY ("dispute_id","operator_id") REFERENCES "public"."disputes"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_decided_by_operator_id_users_id_operator_id_fk" FOREIGN KEY ("decided_by","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_decided_by_operator_id_users_id_operator_id_fk" FOREIGN KEY ("decided_by","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("user_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagnostic_reports" ADD CONSTRAINT "diagnostic_reports_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ingest_receipts" ADD CONSTRAINT "ingest_receipts_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "observations" ADD CONSTRAINT "observations_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "observations" ADD CONSTRAINT "observations_agent_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("agent_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "observations" ADD CONSTRAINT "observations_zone_id_operator_id_zones_id_operator_id_fk" FOREIGN KEY ("zone_id","operator_id") REFERENCES "public"."zones"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "observations" ADD CONSTRAINT "observations_violation_code_id_operator_id_violation_codes_id_operator_id_fk" FOREIGN KEY ("violation_code_id","operator_id") REFERENCES "public"."violation_codes"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_items" ADD CONSTRAINT "queue_items_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_items" ADD CONSTRAINT "queue_items_zone_id_operator_id_zones_id_operator_id_fk" FOREIGN KEY ("zone_id","operator_id") REFERENCES "public"."zones"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_items" ADD CONSTRAINT "queue_items_resolved_by_operator_id_users_id_operator_id_fk" FOREIGN KEY ("resolved_by","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_items" ADD CONSTRAINT "queue_items_charge_id_operator_id_charges_id_operator_id_fk" FOREIGN KEY ("charge_id","operator_id") REFERENCES "public"."charges"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "zone_assignments_user_index" ON "zone_assignments" USING btree ("user_id","zone_id");--> statement-breakpoint
CREATE UNIQUE INDEX "zone_assignments_current_key" ON "zone_assignments" USING btree ("user_id","zone_id") WHERE "zone_assignments"."unassigned_at" is null;--> statement-breakpoint
CREATE INDEX "activity_events_agent_index" ON "activity_events" USING btree ("agent_id","at");--> statement-breakpoint
CREATE INDEX "activity_events_shift_index" ON "activity_events" USING btree ("agent_id","at","received_at") WHERE "activity_events"."type" in ('shift_start', 'shift_end');--> statement-breakpoint
CREATE INDEX "sweep_pins_created_index" ON "sweep_pins" USING btree ("operator_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_time_index" ON "audit_entries" USING btree ("operator_id","at","id");--> statement-breakpoint
CREATE INDEX "payment_sessions_plate_index" ON "payment_sessions" USING btree ("operator_id","folded_plate","paid_until");--> statement-breakpoint
CREATE INDEX "payment_sessions_zone_index" ON "payment_sessions" USING btree ("zone_id","paid_until");--> statement-breakpoint
CREATE INDEX "payment_sessions_expiry_index" ON "payment_sessions" USING btree ("operator_id","paid_until");--> statement-breakpoint
CREATE INDEX "payment_sessions_change_index" ON "payment_sessions" USING btree ("operator_id","change_xid","id");--> statement-breakpoint
CREATE INDEX "permits_plate_index" ON "permits" USING btree ("operator_id","folded_plate");--> statement-breakpoint
CREATE INDEX "permits_change_index" ON "permits" USING btree ("operator_id","change_xid","id");--> statement-breakpoint
CREATE INDEX "permits_created_index" ON "permits" USING btree ("operator_id","created_at" DESC NULLS FIRST,"plate");--> statement-breakpoint
CREATE UNIQUE INDEX "violation_codes_code_key" ON "violation_codes" USING btree ("operator_id","code") WHERE "violation_codes"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "whitelist_entries_plate_index" ON "whitelist_entries" USING btree ("operator_id","folded_plate");--> statement-breakpoint
CREATE INDEX "whitelist_entries_change_index" ON "whitelist_entries" USING btree ("operator_id","change_xid","id");--> statement-breakpoint
CREATE UNIQUE INDEX "zones_name_key" ON "zones" USING btree ("operator_id",lower("name")) WHERE "zones"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "charge_photos_charge_index" ON "charge_photos" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "charge_prints_charge_index" ON "charge_prints" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "charges_agent_index" ON "charges" USING btree ("agent_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "charges_plate_index" ON "charges" USING btree ("operator_id","plate","issued_at");--> statement-breakpoint
CREATE INDEX "charges_issued_index" ON "charges" USING btree ("operator_id","issued_at");--> statement-breakpoint
CREATE INDEX "charges_received_index" ON "charges" USING btree ("operator_id","received_at");--> statement-breakpoint
CREATE INDEX "charges_reference_index" ON "charges" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dispute_statements_dispute_index" ON "dispute_statements" USING btree ("dispute_id","submitted_at");--> statement-breakpoint
CREATE INDEX "disputes_status_index" ON "disputes" USING btree ("operator_id","status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "disputes_decided_index" ON "disputes" USING btree ("operator_id","decided_at","id");--> statement-breakpoint
CREATE INDEX "reviews_charge_index" ON "reviews" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "reviews_status_index" ON "reviews" USING btree ("operator_id","status","opened_at","id");--> statement-breakpoint
CREATE INDEX "reviews_decided_index" ON "reviews" USING btree ("operator_id","decided_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_automatic_reason_key" ON "reviews" USING btree ("charge_id","reason") WHERE "reviews"."reason" <> 'void_request';--> statement-breakpoint
CREATE INDEX "devices_session_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "diagnostic_reports_received_index" ON "diagnostic_reports" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "observations_started_index" ON "observations" USING btree ("operator_id","started_at");--> statement-breakpoint
CREATE INDEX "observations_plate_index" ON "observations" USING btree ("operator_id","plate","started_at");--> statement-breakpoint
CREATE INDEX "queue_items_status_index" ON "queue_items" USING btree ("operator_id","status" DESC NULLS FIRST,"flagged_at","id");--> statement-breakpoint
CREATE INDEX "queue_items_resolved_index" ON "queue_items" USING btree ("operator_id","resolved_at");