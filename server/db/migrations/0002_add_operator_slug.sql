ALTER TABLE "operators" ADD COLUMN "slug" text DEFAULT '' NOT NULL;--> statement-breakpoint
-- Returns the first words of operator_name in at most 30 characters of a-z, 0-9 and "-".
CREATE FUNCTION derive_slug(operator_name text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  slug text := normalize(operator_name, NFKD);
BEGIN
  -- NFKD separates accents from their letters, except for these letters.
  slug := replace(translate(slug, 'ĐđıŁłØø', 'ddilloo'), 'ß', 'ss');
  slug := regexp_replace(regexp_replace(slug, '[Ææ]', 'ae', 'g'), '[Œœ]', 'oe', 'g');
  slug := regexp_replace(lower(slug COLLATE "C"), '[\u0300-\u036f''’]', '', 'g');
  slug := trim(regexp_replace(slug, '[^a-z0-9]+', '-', 'g'), '-');
  IF slug !~ '[a-z]' THEN
    RETURN 'parking';
  END IF;
  RETURN coalesce(substring(slug || '-' FROM '^(.{1,30})-'), left(slug, 30));
END
$$;
--> statement-breakpoint
CREATE FUNCTION set_operator_slug() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  base_slug text := derive_slug(NEW.name);
  suffix integer := 1;
BEGIN
  -- Concurrent inserts would otherwise choose the same slug.
  PERFORM pg_advisory_xact_lock(hashtextextended('operator_slug', 0));
  NEW.slug := base_slug;
  -- /portal/assets serves the portal's static files.
  WHILE NEW.slug = 'assets' OR EXISTS (SELECT FROM operators WHERE slug = NEW.slug) LOOP
    suffix := suffix + 1;
    NEW.slug := base_slug || '-' || suffix;
  END LOOP;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER set_operator_slug BEFORE INSERT OR UPDATE ON operators
  FOR EACH ROW WHEN (NEW.slug = '') EXECUTE FUNCTION set_operator_slug();
--> statement-breakpoint
-- Fires the trigger for the existing operators.
UPDATE operators SET slug = '';
--> statement-breakpoint
ALTER TABLE "operators" ADD CONSTRAINT "operators_slug_unique" UNIQUE("slug");
