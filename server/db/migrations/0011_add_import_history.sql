CREATE TABLE "import_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"effect" text NOT NULL,
	"is_owned" boolean NOT NULL,
	"record_ids" uuid[] NOT NULL,
	"checksums" integer[],
	"previous_values" json
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"file_name" text,
	"payload_hash" text,
	"imported_at" timestamp (3) with time zone DEFAULT date_trunc('milliseconds', now()) NOT NULL,
	"replaces_import_id" uuid,
	"status" text DEFAULT 'current' NOT NULL,
	"added_count" integer NOT NULL,
	"changed_count" integer DEFAULT 0 NOT NULL,
	"unchanged_count" integer DEFAULT 0 NOT NULL,
	"archived_count" integer DEFAULT 0 NOT NULL,
	"skipped_count" integer DEFAULT 0 NOT NULL,
	"invalid_count" integer DEFAULT 0 NOT NULL,
	"undo_counts" jsonb,
	CONSTRAINT "imports_operator_key" UNIQUE("operator_id","id")
);
--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_import_id_operator_id_imports_id_operator_id_fk" FOREIGN KEY ("import_id","operator_id") REFERENCES "public"."imports"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_operator_id_users_id_operator_id_fk" FOREIGN KEY ("user_id","operator_id") REFERENCES "public"."users"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_replaces_import_id_operator_id_imports_id_operator_id_fk" FOREIGN KEY ("replaces_import_id","operator_id") REFERENCES "public"."imports"("id","operator_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "import_batches_import_index" ON "import_batches" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "imports_time_index" ON "imports" USING btree ("operator_id","imported_at");--> statement-breakpoint
CREATE UNIQUE INDEX "imports_replacement_key" ON "imports" USING btree ("replaces_import_id") WHERE "imports"."status" <> 'undone';--> statement-breakpoint
-- Version 1.0 kept only a change log entry for an import. The entry and the rows that the import
-- added have the same time, because they were written in one transaction.
WITH added_records AS (
  SELECT 'permit' AS logged_entity, 'permits' AS entity, operator_id, created_at, id
    FROM permits WHERE external_id IS NULL
  UNION ALL SELECT 'whitelist_entry', 'whitelist', operator_id, created_at, id FROM whitelist_entries
  UNION ALL SELECT 'zone', 'zones', operator_id, created_at, id FROM zones
  UNION ALL SELECT 'violation_code', 'violation-codes', operator_id, created_at, id FROM violation_codes
), logged_imports AS (
  SELECT entry.id, entry.operator_id, entry.user_id, entry.at, added.entity,
    array_agg(added.id) AS record_ids
  FROM audit_entries entry
  JOIN added_records added
    ON (added.operator_id, added.logged_entity, added.created_at) = (entry.operator_id, entry.entity, entry.at)
  WHERE entry.action = 'imported'
  GROUP BY entry.id, added.entity
), inserted_imports AS (
  INSERT INTO imports (id, operator_id, user_id, entity, imported_at, added_count)
  SELECT id, operator_id, user_id, entity, at, cardinality(record_ids) FROM logged_imports
)
INSERT INTO import_batches (operator_id, import_id, effect, is_owned, record_ids)
SELECT operator_id, id, 'added', true, record_ids FROM logged_imports;
