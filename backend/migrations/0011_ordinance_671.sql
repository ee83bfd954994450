CREATE TABLE "ledger_events" (
	"company_id" uuid NOT NULL,
	"establishment_id" uuid NOT NULL,
	"nsr" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"offset_min" integer NOT NULL,
	"change" jsonb NOT NULL,
	"seal" text NOT NULL,
	CONSTRAINT "ledger_events_establishment_id_nsr_pk" PRIMARY KEY("establishment_id","nsr")
);
--> statement-breakpoint
CREATE TABLE "server_processes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	"stopped" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "establishment_ids" uuid[];--> statement-breakpoint
CREATE INDEX "employer_events" ON "ledger_events" USING btree ("company_id") WHERE change->>'type' = 'employer';--> statement-breakpoint
CREATE INDEX "employee_events" ON "ledger_events" USING btree ("company_id",(change->>'personId')) WHERE change->>'type' = 'employee';--> statement-breakpoint
CREATE TRIGGER ledger_events_are_append_only
BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_events
FOR EACH STATEMENT EXECUTE FUNCTION refuse_punch_change();
