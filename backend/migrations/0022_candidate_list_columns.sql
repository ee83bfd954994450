ALTER TABLE "people" ADD COLUMN "turned_down" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "profile_search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE "people" SET "profile_search_text" = profile."search_text"
FROM "profiles" AS profile WHERE profile."person_id" = "people"."id" AND profile."search_text" <> '';--> statement-breakpoint
UPDATE "people" SET "turned_down" = true
WHERE "id" IN (SELECT "person_id" FROM "applications" GROUP BY 1 HAVING every("stage" = 'not_selected'));--> statement-breakpoint
CREATE INDEX "candidates_in_process" ON "people" USING btree ("company_id") WHERE (role = 'candidate' and active or reapplying) and not turned_down;--> statement-breakpoint
ALTER TABLE "profiles" DROP COLUMN "search_text";