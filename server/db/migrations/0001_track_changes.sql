-- Phones download the rows whose change_xid was not visible at their previous refresh.
CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id()::text::bigint;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER set_change_xid BEFORE UPDATE ON zones
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();
--> statement-breakpoint
CREATE TRIGGER set_change_xid BEFORE UPDATE ON violation_codes
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();
--> statement-breakpoint
CREATE TRIGGER set_change_xid BEFORE UPDATE ON permits
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();
--> statement-breakpoint
CREATE TRIGGER set_change_xid BEFORE UPDATE ON whitelist_entries
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();
--> statement-breakpoint
CREATE TRIGGER set_change_xid BEFORE UPDATE ON payment_sessions
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();
--> statement-breakpoint
-- An officer's phone is told to remove a row only if the row was once in one of their zones.
CREATE FUNCTION add_former_zone_ids() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.former_zone_ids := ARRAY(
    SELECT unnest(OLD.former_zone_ids || OLD.zone_ids) EXCEPT SELECT unnest(NEW.zone_ids));
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER add_former_zone_ids BEFORE UPDATE ON permits
  FOR EACH ROW WHEN (OLD.zone_ids <> NEW.zone_ids) EXECUTE FUNCTION add_former_zone_ids();
--> statement-breakpoint
CREATE TRIGGER add_former_zone_ids BEFORE UPDATE ON whitelist_entries
  FOR EACH ROW WHEN (OLD.zone_ids <> NEW.zone_ids) EXECUTE FUNCTION add_former_zone_ids();
--> statement-breakpoint
CREATE FUNCTION add_former_zone_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.former_zone_ids := array_remove(OLD.former_zone_ids, NEW.zone_id) || OLD.zone_id;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER add_former_zone_id BEFORE UPDATE ON payment_sessions
  FOR EACH ROW WHEN (OLD.zone_id <> NEW.zone_id) EXECUTE FUNCTION add_former_zone_id();
