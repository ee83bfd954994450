ALTER TABLE "schedule_assignments" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "schedule_assignments" CASCADE;--> statement-breakpoint
ALTER TABLE "people" drop column "search_text";--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g')) || ' ' || coalesce(email, '') || ' ' || coalesce(pis, '') || ' ' || coalesce(cpf, '') || ' ' || lower(coalesce(employee_number, ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "pay_rule_versions" ADD COLUMN "changed" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "schedule_versions" ADD COLUMN "changed" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "people" DROP COLUMN "schedule_id";--> statement-breakpoint
ALTER TABLE "people" DROP COLUMN "site_ids";--> statement-breakpoint
ALTER TABLE "people" DROP COLUMN "former_sites";--> statement-breakpoint
ALTER TABLE "people" DROP COLUMN "hired_on";--> statement-breakpoint
ALTER TABLE "people" DROP COLUMN "inactive_periods";--> statement-breakpoint
-- A schedule and the start of its cycle change as one.
UPDATE employment_terms SET changed = changed || '{cycleStartsOn}' WHERE 'scheduleId' = ANY(changed);
--> statement-breakpoint
INSERT INTO pay_rule_versions (pay_rules_id, effective_on, rules)
SELECT id, '0001-01-01', '{"overtimePercent": 50, "restDayPercent": 100, "overtimeTier": null, "nightExtension": "most",
  "minBreakMin": 60, "tolerance": "per_punch", "bankMonths": null}'
FROM pay_rules;
--> statement-breakpoint
-- A list of weekdays becomes a cycle from Sunday to Saturday. Each version notes what it changed.
UPDATE schedule_versions AS version
SET hours = (version.hours - 'days') || jsonb_build_object(
    'regime', 'fixed', 'weekly', true, 'breakPreassigned', true, 'worksHolidays', false,
    'cycle', (
      SELECT jsonb_agg(shift - 'weekday' ORDER BY weekday)
      FROM generate_series(0, 6) AS weekday
      LEFT JOIN jsonb_array_elements(version.hours -> 'days') AS shift ON (shift ->> 'weekday')::int = weekday
    )),
  changed = CASE WHEN previous.hours - 'toleranceMin' - 'timezone' <> version.hours - 'toleranceMin' - 'timezone'
      THEN '{regime,cycle,weekly,breakMin,breakPreassigned,worksHolidays}' ELSE '{}'::text[] END
    || ARRAY(
      SELECT name FROM unnest('{toleranceMin,timezone}'::text[]) AS name
      WHERE previous.hours -> name <> version.hours -> name
    )
FROM (
  SELECT schedule_id, effective_on, lag(hours) OVER (PARTITION BY schedule_id ORDER BY effective_on) AS hours
  FROM schedule_versions
) AS previous
WHERE (previous.schedule_id, previous.effective_on) = (version.schedule_id, version.effective_on);
