CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"opening_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"stage_changed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "openings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"title" text NOT NULL,
	"places" integer DEFAULT 1 NOT NULL,
	"team_id" uuid,
	"site_id" uuid,
	"schedule_id" uuid,
	"checklist_id" uuid,
	"listed" boolean DEFAULT false NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "profiles_by_position";--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "social_name" text;--> statement-breakpoint
ALTER TABLE "people" drop column "sort_name";--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "sort_name" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(coalesce(social_name, name), NFD), '[\u0300-\u036f''’‘ʼ`´]', '', 'g'))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "people" drop column "search_text";--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name || coalesce(' ' || social_name, ''), NFD), '[\u0300-\u036f''’‘ʼ`´]', '', 'g')) || ' ' || coalesce(email, '') || ' ' || coalesce(pis, '') || ' ' || coalesce(cpf, '') || ' ' || lower(coalesce(employee_number, ''))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "checklist_assignments" ADD COLUMN "by_offer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "display_name" text GENERATED ALWAYS AS (coalesce(social_name, name)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "reapplying" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "last_applied_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_opening_id_openings_id_fk" FOREIGN KEY ("opening_id") REFERENCES "public"."openings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "openings" ADD CONSTRAINT "openings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "applications_by_person" ON "applications" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "applications_by_opening" ON "applications" USING btree ("opening_id","stage");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_once" ON "applications" USING btree ("person_id","opening_id") WHERE "applications"."stage" <> 'hired';--> statement-breakpoint
CREATE INDEX "openings_by_company" ON "openings" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "people_by_application_date" ON "people" USING btree ("company_id",coalesce(last_applied_at, created_at),"id");--> statement-breakpoint
-- Replacing sort_name dropped its index.
CREATE INDEX "people_by_name" ON "people" USING btree ("company_id","sort_name","id");--> statement-breakpoint
UPDATE "people" SET "social_name" = profile."social_name"
FROM "profiles" AS profile WHERE profile."person_id" = "people"."id" AND profile."social_name" IS NOT NULL;--> statement-breakpoint
UPDATE "profiles" SET "search_text" = translate("search_text", '''’‘ʼ`´', '');--> statement-breakpoint
UPDATE "checklist_items" SET "search_text" = translate("search_text", '''’‘ʼ`´', '');--> statement-breakpoint
-- Each position becomes an open opening, with a place for everyone hired for it and one more if anyone is still in process.
INSERT INTO "openings" ("company_id", "title", "places", "created_at")
SELECT "company_id", "position",
  greatest(1, count(*) FILTER (WHERE "role" <> 'candidate') + bool_or("role" = 'candidate' AND "active")::int), min("created_at")
FROM "profiles" JOIN "people" ON "id" = "person_id" WHERE "position" IS NOT NULL GROUP BY 1, 2;--> statement-breakpoint
INSERT INTO "applications" ("person_id", "opening_id", "stage", "created_at", "stage_changed_at")
SELECT "person_id", opening."id",
  CASE WHEN "role" <> 'candidate' THEN 'hired' WHEN "completed_at" IS NULL THEN 'invited' ELSE 'in_review' END,
  person."created_at", coalesce("completed_at", person."created_at")
FROM "profiles" JOIN "people" AS person ON person."id" = "person_id"
JOIN "openings" AS opening ON opening."company_id" = person."company_id" AND opening."title" = "position";--> statement-breakpoint
ALTER TABLE "profiles" DROP COLUMN "position";--> statement-breakpoint
ALTER TABLE "profiles" DROP COLUMN "social_name";