-- Workers are paid from these rows, so the database itself refuses to change them.
CREATE FUNCTION refuse_punch_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Punches are never changed or deleted.';
END
$$;
--> statement-breakpoint
CREATE TRIGGER punches_are_append_only
BEFORE UPDATE OR DELETE OR TRUNCATE ON punches
FOR EACH STATEMENT EXECUTE FUNCTION refuse_punch_change();
