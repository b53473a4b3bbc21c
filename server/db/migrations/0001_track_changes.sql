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
