CREATE TABLE "badges" (
	"digest" text PRIMARY KEY NOT NULL,
	"person_id" uuid NOT NULL,
	"encrypted_code" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "face_templates" ADD COLUMN "shared_clock_consent_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "face_templates" ADD COLUMN "misses" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "face_templates" ADD COLUMN "lookalike_id" uuid;--> statement-breakpoint
ALTER TABLE "face_templates" ADD COLUMN "lookalike_score" double precision;--> statement-breakpoint
ALTER TABLE "companions" ADD COLUMN "shared_clock" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "companions" ADD COLUMN "ever_shared_clock" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "companions" ADD COLUMN "waiting_punches" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_badge_a_person" ON "badges" USING btree ("person_id") WHERE revoked_at is null;--> statement-breakpoint
ALTER TABLE "face_templates" ADD CONSTRAINT "face_templates_lookalike_id_face_templates_person_id_fk" FOREIGN KEY ("lookalike_id") REFERENCES "public"."face_templates"("person_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "face_templates_by_lookalike" ON "face_templates" USING btree ("lookalike_id");