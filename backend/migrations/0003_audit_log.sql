CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"author_id" uuid,
	"action" text NOT NULL,
	"person_id" uuid,
	"subject" text,
	"before" jsonb,
	"after" jsonb
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_by_date" ON "audit_entries" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_by_person" ON "audit_entries" USING btree ("person_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_by_author" ON "audit_entries" USING btree ("author_id","at","id");--> statement-breakpoint
-- The only change allowed is the one that the foreign key makes when a person is erased.
CREATE FUNCTION guard_audit_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND OLD.person_id IS NOT NULL AND NOT EXISTS (SELECT FROM people WHERE id = OLD.person_id) THEN
    NEW := OLD;
    NEW.person_id := NULL;
    NEW.subject := NULL;
    NEW.before := NULL;
    NEW.after := NULL;
    RETURN NEW;
  END IF;
  RAISE EXCEPTION 'Audit entries are never changed or deleted.';
END
$$;
--> statement-breakpoint
CREATE TRIGGER audit_entries_are_append_only
BEFORE UPDATE OR DELETE ON audit_entries
FOR EACH ROW EXECUTE FUNCTION guard_audit_entry();
