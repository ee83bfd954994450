-- A schedule's break is now only for its shifts of over 6 hours. One of under 30 minutes is the break that the law
-- gives to a shift of 4 to 6 hours, so those shifts keep it as their own.
UPDATE schedule_versions
SET hours = jsonb_set(hours, '{cycle}', (
  SELECT jsonb_agg(
    CASE WHEN minutes > 240 AND minutes <= 360 THEN jsonb_build_object('breakMin', hours -> 'breakMin') || shift ELSE shift END
    ORDER BY position)
  FROM jsonb_array_elements(hours -> 'cycle') WITH ORDINALITY AS days (shift, position),
    mod(extract(epoch FROM (shift ->> 'end')::time - (shift ->> 'start')::time) / 60 + 1440, 1440) AS minutes
))
WHERE (hours ->> 'breakMin')::int BETWEEN 1 AND 29;
--> statement-breakpoint
-- Renaming a schedule used to store a version that changed nothing.
DELETE FROM schedule_versions WHERE changed = '{}' AND effective_on > '0001-01-01';
