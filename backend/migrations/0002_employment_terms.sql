CREATE TABLE "establishments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"legal_name" text NOT NULL,
	"cnpj" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	CONSTRAINT "cnpj_taken" UNIQUE("company_id","cnpj")
);
--> statement-breakpoint
CREATE TABLE "employment_terms" (
	"company_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"effective_on" date NOT NULL,
	"until" date DEFAULT 'infinity' NOT NULL,
	"changed" text[] DEFAULT '{}' NOT NULL,
	"hired_on" date,
	"last_day" date,
	"deactivated" boolean DEFAULT false NOT NULL,
	"kind" text DEFAULT 'regular' NOT NULL,
	"establishment_id" uuid NOT NULL,
	"team_id" uuid,
	"site_ids" uuid[] DEFAULT '{}' NOT NULL,
	"schedule_id" uuid,
	"cycle_starts_on" date,
	"pay_rules_id" uuid NOT NULL,
	CONSTRAINT "employment_terms_person_id_effective_on_pk" PRIMARY KEY("person_id","effective_on")
);
--> statement-breakpoint
CREATE TABLE "shift_overrides" (
	"person_id" uuid NOT NULL,
	"date" date NOT NULL,
	"shift" jsonb,
	CONSTRAINT "shift_overrides_person_id_date_pk" PRIMARY KEY("person_id","date")
);
--> statement-breakpoint
CREATE TABLE "leaves" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"author_id" uuid,
	"kind" text NOT NULL,
	"effect" text NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"from_time" text,
	"to_time" text,
	"note" text DEFAULT '' NOT NULL,
	"attachments" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"cancelled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "pay_rule_versions" (
	"pay_rules_id" uuid NOT NULL,
	"effective_on" date NOT NULL,
	"rules" jsonb NOT NULL,
	CONSTRAINT "pay_rule_versions_pay_rules_id_effective_on_pk" PRIMARY KEY("pay_rules_id","effective_on")
);
--> statement-breakpoint
CREATE TABLE "pay_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"supervisor_ids" uuid[] DEFAULT '{}' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "former_zones" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "employee_number" text;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "job_title" text;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "establishments" ADD CONSTRAINT "establishments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_establishment_id_establishments_id_fk" FOREIGN KEY ("establishment_id") REFERENCES "public"."establishments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employment_terms" ADD CONSTRAINT "employment_terms_pay_rules_id_pay_rules_id_fk" FOREIGN KEY ("pay_rules_id") REFERENCES "public"."pay_rules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_overrides" ADD CONSTRAINT "shift_overrides_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaves" ADD CONSTRAINT "leaves_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaves" ADD CONSTRAINT "leaves_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaves" ADD CONSTRAINT "leaves_author_id_people_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_rule_versions" ADD CONSTRAINT "pay_rule_versions_pay_rules_id_pay_rules_id_fk" FOREIGN KEY ("pay_rules_id") REFERENCES "public"."pay_rules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_rules" ADD CONSTRAINT "pay_rules_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "employment_terms_by_company" ON "employment_terms" USING btree ("company_id","until");--> statement-breakpoint
CREATE INDEX "employment_terms_by_team" ON "employment_terms" USING btree ("team_id","until") WHERE team_id is not null;--> statement-breakpoint
CREATE INDEX "leaves_by_person" ON "leaves" USING btree ("person_id","to_date");--> statement-breakpoint
CREATE INDEX "leaves_by_company" ON "leaves" USING btree ("company_id","to_date");--> statement-breakpoint
CREATE INDEX "pay_rules_by_company" ON "pay_rules" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "teams_by_company" ON "teams" USING btree ("company_id");--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "employee_number_taken" UNIQUE("company_id","employee_number");--> statement-breakpoint
-- A company is its own first establishment, under its own id, so its punches and NSR counter stay as they are.
INSERT INTO establishments (id, company_id, legal_name, cnpj) SELECT id, id, legal_name, cnpj FROM companies;
--> statement-breakpoint
INSERT INTO pay_rules (id, company_id, name) SELECT id, id, 'CLT' FROM companies;
--> statement-breakpoint
-- One row for each date on which a person's schedule or sites changed, or they were deactivated or let back in.
INSERT INTO employment_terms (company_id, person_id, effective_on, until, changed, hired_on, deactivated,
  establishment_id, site_ids, schedule_id, pay_rules_id)
SELECT company_id, id, effective_on, coalesce(lead(effective_on) OVER history, 'infinity'),
  array_remove(ARRAY[
    CASE WHEN deactivated <> lag(deactivated) OVER history THEN 'deactivated' END,
    CASE WHEN site_ids <> lag(site_ids) OVER history THEN 'siteIds' END,
    CASE WHEN schedule_id IS DISTINCT FROM lag(schedule_id, 1, schedule_id) OVER history THEN 'scheduleId' END
  ], NULL),
  hired_on, deactivated, company_id, site_ids, schedule_id, company_id
FROM (
  SELECT people.id, company_id, hired_on, dates.effective_on,
    EXISTS (
      SELECT FROM jsonb_to_recordset(inactive_periods) AS inactive ("from" date, until date)
      WHERE inactive."from" <= dates.effective_on AND dates.effective_on < coalesce(inactive.until, 'infinity')
    ) AS deactivated,
    coalesce((
      SELECT ARRAY(SELECT jsonb_array_elements_text(former -> 'siteIds')::uuid)
      FROM jsonb_array_elements(former_sites) WITH ORDINALITY AS formers (former, position)
      WHERE dates.effective_on < (former ->> 'until')::date ORDER BY position LIMIT 1
    ), site_ids) AS site_ids,
    (
      SELECT assignment.schedule_id FROM schedule_assignments AS assignment
      WHERE person_id = people.id AND assignment.effective_on <= dates.effective_on
      ORDER BY assignment.effective_on DESC LIMIT 1
    ) AS schedule_id
  FROM people, LATERAL (
    SELECT date '0001-01-01'
    UNION SELECT effective_on FROM schedule_assignments WHERE person_id = people.id
    UNION SELECT until FROM jsonb_to_recordset(former_sites) AS former (until date)
    UNION SELECT unnest(ARRAY["from", until]) FROM jsonb_to_recordset(inactive_periods) AS inactive ("from" date, until date)
  ) AS dates (effective_on)
  WHERE role <> 'candidate' AND company_id IS NOT NULL AND dates.effective_on IS NOT NULL
) AS periods
WINDOW history AS (PARTITION BY id ORDER BY effective_on);
