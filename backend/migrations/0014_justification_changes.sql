ALTER TABLE "justifications" ADD COLUMN "changes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "justifications" ADD COLUMN "annulled_by_id" uuid;--> statement-breakpoint
ALTER TABLE "justifications" ADD COLUMN "annulled_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "justifications" ADD COLUMN "annulment_comment" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "justifications" ADD COLUMN "batch_id" uuid;--> statement-breakpoint
ALTER TABLE "justifications" ADD CONSTRAINT "justifications_annulled_by_id_people_id_fk" FOREIGN KEY ("annulled_by_id") REFERENCES "public"."people"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "justifications_by_batch" ON "justifications" USING btree ("company_id","batch_id") WHERE batch_id is not null;--> statement-breakpoint
ALTER TABLE "leaves" DROP COLUMN "effect";--> statement-breakpoint
-- A justification used to hold one added time and one disregarded punch, and whether it excused was worked out from them.
UPDATE justifications SET changes = (
  SELECT coalesce(jsonb_agg(change), '[]') FROM (
    SELECT jsonb_build_object('type', 'add', 'minute', floor(date_part('epoch', added_at) / 60)::int,
      'date', CASE WHEN NOT imported THEN justifications.date END)
    WHERE added_at IS NOT NULL
    UNION ALL
    SELECT jsonb_build_object('type', 'disregard', 'punchId', punches.id, 'minute', floor(date_part('epoch', punches.at) / 60)::int)
    FROM punches WHERE punches.id = disregarded_punch_id
    UNION ALL
    SELECT jsonb_build_object('type', 'excuse', 'from', justifications.date, 'to', end_date, 'fromTime', NULL, 'toTime', NULL)
    WHERE (added_at IS NULL AND disregarded_punch_id IS NULL) OR end_date > justifications.date OR reason IN ('medical', 'work_outside')
  ) AS asked (change)
);
